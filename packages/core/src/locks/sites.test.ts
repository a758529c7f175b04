import fc from 'fast-check';
import { createSiteMatcher, readSite, readSites, siteLabel } from './sites';

describe('readSite', () => {
  it.each([
    ['x.com', 'x.com'],
    ['  WWW.X.COM  ', 'x.com'],
    ['https://www.x.com/home?ref=a.org#top', 'x.com'],
    ['x.com/home', 'x.com'],
    ['x.com:8080', 'x.com'],
    ['x.com.', 'x.com'],
    ['*.x.com', 'x.com'],
    ['https://*.x.com/*', 'x.com'],
    ['//x.com', 'x.com'],
    ['m.x.com', 'm.x.com'],
    ['www.com', 'www.com'],
    ['https://me:secret@x.com', 'x.com'],
    ['\u200ex.com\u200b\u00a0', 'x.com'],
    ['Ｘ．ｃｏｍ', 'x.com'],
    ['MÜNCHEN.de', 'xn--mnchen-3ya.de'],
    ['mu\u0308nchen.de', 'xn--mnchen-3ya.de'],
    ['https://m%C3%BCnchen.de/', 'xn--mnchen-3ya.de'],
    ['пример.рф', 'xn--e1afmkfd.xn--p1ai'],
    ['例え。テスト', 'xn--r8jz45g.xn--zckzah'],
    ['192.0.2.7', '192.0.2.7'],
  ])('reads %j as %s', (typed, site) => {
    expect(readSite(typed)).toBe(site);
  });

  it.each([
    '',
    'com',
    '.com',
    'youtube',
    'https://',
    'two words.com',
    'x..com',
    'x,com',
    '<b>x</b>.com',
    'about:blank',
    `${'a'.repeat(64)}.com`,
    'é'.repeat(100_000),
  ])('refuses case %#', (typed) => {
    expect(readSite(typed)).toBeNull();
  });

  it('is unchanged by reading again, from the host or from its label', () => {
    const name = fc.string({
      unit: fc.constantFrom(...'aZ9éÜßж例ا'),
      minLength: 1,
    });
    fc.assert(
      fc.property(name, name, (first, second) => {
        const site = readSite(`${first}.${second}.org`)!;
        expect([readSite(site), readSite(siteLabel(site))]).toEqual([
          site,
          site,
        ]);
      })
    );
  });
});

describe('readSites', () => {
  it.each([
    [' ', []],
    ['x.com, y.org;z.de\nw.net,', ['x.com', 'y.org', 'z.de', 'w.net']],
    ['https://x.com/,https://y.org', ['x.com', 'y.org']],
    ['https://x.com/map/@48.1,11.5 y.org', ['x.com', 'y.org']],
    ['x.com/a,https://y.org/b', ['x.com', 'y.org']],
    ['“x.com”, <https://y.org>', ['x.com', 'y.org']],
    ['you tube.com', null],
    ['x,com', null],
    [',', null],
  ])('reads %j as %j', (text, sites) => {
    expect(readSites(text)).toEqual(sites);
  });
});

describe('siteLabel', () => {
  it('shows a name in its own script, or as it is when it has none', () => {
    expect(siteLabel('xn--mnchen-3ya.de')).toBe('münchen.de');
    expect(siteLabel('xn--_.de')).toBe('xn--_.de');
  });
});

describe('createSiteMatcher', () => {
  const match = createSiteMatcher(['x.com']);

  it.each([
    'x.com',
    'm.x.com',
    'https://WWW.X.com:443/a',
    'http://a.b.x.com./',
    'https://other.org@x.com/',
    'https://x.com\\@other.org/',
    'https://art-.x.com/',
    'x.com/search?q=two words&from=https://other.org',
  ])('covers %s', (address) => {
    expect(match(address)).toEqual(['x.com']);
  });

  it.each([
    'netflix.com',
    'x.company.org',
    'x.com.other.org',
    'https://x.com@other.org/',
    'https://other.org/x.com',
    'other.org?next=https://x.com',
    'what is x.com',
    'about:blank',
    '',
  ])('leaves %j alone', (address) => {
    expect(match(address)).toEqual([]);
  });

  it('returns every covering site as it was given', () => {
    const sites = ['https://www.X.com/', 'm.x.com', 'y.com', 'München.de', '?'];
    const among = createSiteMatcher(sites);
    expect(among('m.x.com/a')).toEqual(['m.x.com', 'https://www.X.com/']);
    expect(among('x.com')).toEqual(['https://www.X.com/']);
    expect(among('https://www.xn--mnchen-3ya.de')).toEqual(['München.de']);
  });

  it('finds the host that a browser would go to', () => {
    const url = fc.webUrl({
      authoritySettings: { withPort: true, withUserInfo: true },
      withQueryParameters: true,
      withFragments: true,
    });
    fc.assert(
      fc.property(url, (address) => {
        const { hostname } = new URL(address);
        const sites = [hostname, `x${hostname}`, `${hostname}x`];
        expect(createSiteMatcher(sites)(address)).toEqual([hostname]);
      }),
      { numRuns: 500 }
    );
  });

  it('takes any text from an address bar', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(match(text)).toEqual([]);
      })
    );
  });
});
