import ipaddr from 'ipaddr.js';

/** Some proxies write `192.0.2.1:443` or `[2001:db8::1]:443`. */
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/;

/**
 * Whom a request is counted against. Each trusted proxy appends the address it
 * saw to X-Forwarded-For, so entries further left are the client's own claim.
 */
export function clientKey(
  peer: string,
  forwardedFor: string | undefined,
  trustedProxies: number
): string {
  const hops = [...(forwardedFor?.split(',') ?? []), peer];
  const reported = hops.at(-1 - trustedProxies) ?? '';
  const text = [reported.trim().replace(WITH_PORT, '$1$2'), peer].find(
    (candidate) => ipaddr.isValid(candidate)
  );
  if (!text) return peer;

  // One IPv6 subscriber holds a whole /64, and can use any address in it.
  return ipaddr.process(text).toByteArray().slice(0, 8).join('.');
}
