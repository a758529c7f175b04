import { loadBundledCards, loadClip } from '..';
import { PACK_LANGUAGES, packId } from './pack-languages';

it.each(PACK_LANGUAGES.map(packId))(
  'has an asset for every card of %s',
  async (deckId) => {
    const cards = await loadBundledCards(deckId, 'sv');
    const clips = await Promise.all(cards.map(({ id }) => loadClip(id)));
    expect(clips.filter(Boolean)).toHaveLength(120);
  }
);

it('has none for any other card', async () => {
  expect(await loadClip('essentials-pacific')).toBeNull();
  expect(await loadClip('pack-es-unheard-of')).toBeNull();
});
