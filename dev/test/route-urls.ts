import { readdirSync } from 'node:fs';
import path from 'node:path';

export const ROUTE_DIRECTORY = path.join(__dirname, '../../apps/mobile/app');

/** URLs for routes that take parameters. The ids exist in a generated profile. */
const URLS_BY_ROUTE: Record<string, string[]> = {
  '/+not-found': ['/unknown-route'],
  '/decks/[id]': ['/decks/deck-1', '/decks/essentials'],
  '/decks/[id]/card/[cardId]': [
    '/decks/deck-1/card/deck-1-card-1',
    '/decks/deck-1/card/new',
  ],
  '/duels/[id]': ['/duels/new?deck=deck-1'],
  '/lock/[id]': ['/lock/lock-2', '/lock/new'],
  '/packs/[id]': ['/packs/pack-ja'],
};

/** Paths relative to `ROUTE_DIRECTORY`, with forward slashes. */
export function listRouteFiles(): string[] {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => fileName.replaceAll(path.sep, '/'));
}

function getRoutePath(fileName: string): string {
  const segments = fileName
    .replace(/\.tsx$/, '')
    .split('/')
    .filter((segment) => segment !== 'index' && segment !== '(tabs)');
  return `/${segments.join('/')}`;
}

/** Returns at least one URL for every route file. */
export function listRouteUrls(): string[] {
  return listRouteFiles()
    .filter((fileName) => /(?<!_layout)\.tsx$/.test(fileName))
    .map(getRoutePath)
    .flatMap((routePath) => {
      if (routePath.includes('[') && !URLS_BY_ROUTE[routePath]) {
        throw new Error(`URLS_BY_ROUTE has no entry for "${routePath}".`);
      }
      return URLS_BY_ROUTE[routePath] ?? [routePath];
    });
}
