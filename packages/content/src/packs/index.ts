import type { DeckEntry } from '../bundled-deck';
import type { PackEntry } from './entries';
import { meaningLanguage } from './meaning-language';
import { PACK_LANGUAGES, packId } from './pack-languages';

export { getPackCover, type PackCover } from './covers';
export type { PackEntry } from './entries';
export { loadClip } from './load-clip';
export { meaningLanguage } from './meaning-language';

const WORD_COUNT = 120;

/** A language pack's word list, in the order of its cards, or none. */
export async function loadPackEntries(
  deckId: string,
  uiLanguage: string
): Promise<readonly PackEntry[]> {
  const language = PACK_LANGUAGES.find((code) => packId(code) === deckId);
  if (!language) return [];
  const { loadEntries } = await import('./entries');
  return loadEntries(language, uiLanguage);
}

export const packs: readonly DeckEntry[] = PACK_LANGUAGES.map((language) => {
  const id = packId(language);
  return {
    id,
    describe: (uiLanguage) => ({
      source: 'pack',
      language,
      cardCount: meaningLanguage(language, uiLanguage) ? WORD_COUNT : 0,
    }),
    load: async (uiLanguage) => {
      const [{ buildCards }, entries] = await Promise.all([
        import('./build-cards'),
        loadPackEntries(id, uiLanguage),
      ]);
      return buildCards(id, entries);
    },
  };
});
