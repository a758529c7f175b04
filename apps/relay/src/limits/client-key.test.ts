import { clientKey } from './client-key';

const PEER = '203.0.113.9';
const keyOf = (peer: string) => clientKey(peer, undefined, 0);

test.each([
  [0, '192.0.2.1', PEER],
  [1, '192.0.2.1', '192.0.2.1'],
  [1, '198.51.100.7, 192.0.2.1', '192.0.2.1'],
  [2, '198.51.100.7, 192.0.2.1, 192.0.2.200', '192.0.2.1'],
  [1, '192.0.2.1:51234', '192.0.2.1'],
  [1, '[2001:db8::1]:443', '2001:db8::1'],
  [1, undefined, PEER],
  [1, 'unknown', PEER],
  [2, '192.0.2.1', PEER],
])('behind %i proxies, "%s" is %s', (proxies, header, client) => {
  expect(clientKey(PEER, header, proxies)).toBe(keyOf(client));
});

test('an IPv6 network is one client', () => {
  expect(keyOf('2001:db8:0:1::1')).toBe(keyOf('2001:DB8:0:1:a:b:c:d'));
  expect(keyOf('2001:db8:0:1::1')).not.toBe(keyOf('2001:db8:0:2::1'));
});

test('IPv4 clients of a dual-stack socket stay apart', () => {
  expect(keyOf('::ffff:192.0.2.1')).toBe(keyOf('192.0.2.1'));
  expect(keyOf('::ffff:192.0.2.1')).not.toBe(keyOf('::ffff:192.0.2.2'));
});
