import { toASCII, toUnicode } from 'punycode/';
import { getEmptyResult, parseImpl, type FLAG } from 'tldts-core';

const UP_TO_HOSTNAME: FLAG = 0;
const MAX_HOST_LENGTH = 253;

/** Soft hyphens, zero-width and direction marks, which come along in a paste. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ANY_SUBDOMAIN = /^(\w+:\/\/)?\*?\./;
const WWW = /^www\.(?=.+\.)/;
const BETWEEN_ADDRESSES = /\s+|[,;](?=https?:|www\.)/i;
const LIST_MARK = /[,;，、،]/;
const HAS_PATH = /[^:/][/?#][^,;]/;
const WRAPPING = /^["'“‘«(<]|["'”’»)>]$/g;
const DOTTED_NAME = /^[\w-]+(\.[\w-]+)+$/;

/** Lower-case ASCII, so that `München.de` and `xn--mnchen-3ya.de` are equal. */
function hostOf(address: string, validateHostname: boolean): string | null {
  const text = address
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/。/g, '.')
    .trim()
    .replace(ANY_SUBDOMAIN, '')
    .toLowerCase();
  // Hosts need no public suffixes, so the parser is given no list of them.
  const { hostname } = parseImpl(
    text,
    UP_TO_HOSTNAME,
    () => undefined,
    { validateHostname },
    getEmptyResult()
  );
  if (!hostname || hostname.length > MAX_HOST_LENGTH) return null;
  return toASCII(hostname);
}

/** The site that a person means by what they typed or pasted, if any. */
export function readSite(text: string): string | null {
  const host = hostOf(text, true);
  return host && DOTTED_NAME.test(host) ? host.replace(WWW, '') : null;
}

/** The sites of a typed or pasted list, or null if any entry is not one. */
export function readSites(text: string): string[] | null {
  if (text.trim() === '') return [];
  const sites = text
    .split(BETWEEN_ADDRESSES)
    // After a host, a comma belongs to the address.
    .flatMap((word) => (HAS_PATH.test(word) ? word : word.split(LIST_MARK)))
    .filter((entry) => entry !== '')
    .map((entry) => readSite(entry.replace(WRAPPING, '')));
  return sites.length > 0 && sites.every((site) => site !== null)
    ? sites
    : null;
}

/** A site in its own script. */
export function siteLabel(site: string): string {
  try {
    return toUnicode(site);
  } catch {
    // `xn--` followed by something that is not Punycode is still a host.
    return site;
  }
}

/** Every site that would cover an address: its host, then each parent. */
export function sitesOver(address: string): string[] {
  // Browsers open hosts that are not valid names, such as `art-.example.com`.
  const host = hostOf(address, true) ?? hostOf(address, false);
  const labels = host?.split('.') ?? [];
  return labels.map((_, first) => labels.slice(first).join('.'));
}

/** Finds the sites, as they were given, that cover an address. */
export function createSiteMatcher(
  sites: readonly string[]
): (address: string) => string[] {
  const byHost = new Map<string, string[]>();
  for (const site of new Set(sites)) {
    const host = readSite(site);
    if (host) byHost.set(host, [...(byHost.get(host) ?? []), site]);
  }
  return (address) =>
    sitesOver(address).flatMap((host) => byHost.get(host) ?? []);
}
