import { readSettings } from './settings';

const NEEDED = {
  MODEL_URL: 'https://model.example/v1',
  MODEL_NAME: 'a-model',
  MODEL_KEY: 'a-key',
};

test('a blank setting counts as not set', () => {
  expect(readSettings({ ...NEEDED, HOST: '', PORT: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8787,
  });
  expect(() => readSettings({ ...NEEDED, MODEL_KEY: ' ' })).toThrow(
    'MODEL_KEY is not set.'
  );
});

test('a key read from a file loses its line ending', () => {
  expect(readSettings({ ...NEEDED, MODEL_KEY: 'k\r\n' }).MODEL_KEY).toBe('k');
});

test.each([
  ['MODEL_URL', 'model.example', 'must be an http or https address'],
  ['ALLOWED_ORIGINS', '*', 'must be an http or https address'],
  ['PORT', '70000', 'must be a whole number from 0 to 65535'],
  ['TRUSTED_PROXIES', 'true', 'must be a whole number from 0 to 10'],
  ['MODEL_FORMAT', 'xml', 'must be json_schema or json_object'],
])('%s=%s is refused', (name, value, problem) => {
  expect(() => readSettings({ ...NEEDED, [name]: value })).toThrow(
    new Error(`${name} ${problem}.`)
  );
});
