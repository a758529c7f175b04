import type { CardContent } from '@earnstile/core';
import { accepted, cardsOf, draftsOf, file } from '../../test/read';
import { draftCards, editDraft, findDuplicates, sourceFromCards } from '.';

const PARAGRAPH = 'The process by which plants turn light into sugar.';

it.each([
  ['cat', 'gato', 'typed'],
  ['ir', 'to go; to leave', 'typed'],
  ['ir', 'to go, to leave', 'choice'],
  ['Photosynthesis', PARAGRAPH, 'choice'],
  ['光合成', '植物が光を使って糖を作る働きのこと', 'choice'],
  ['Ice is hot', 'FALSE', 'truefalse'],
  ['wahr', 'true', 'typed'],
  ['A _____ purrs', 'cat', 'gap'],
  ['It is ___', PARAGRAPH + PARAGRAPH, 'choice'],
])('asks %s → %s as %s', async (prompt, answer, mode) => {
  expect(await draftsOf(file(`${prompt}\t${answer}`))).toMatchObject([
    { card: { mode }, problems: [] },
  ]);
});

it('chooses the mode for the swapped answer', async () => {
  expect(
    await cardsOf(file(`Photosynthesis\t${PARAGRAPH}`), { swap: true })
  ).toEqual([{ mode: 'typed', prompt: PARAGRAPH, answer: 'Photosynthesis' }]);
});

it('swaps and sets the mode of plain pairs only', async () => {
  const text =
    'q,a,options\ncat,gato,\nA ___ purrs,cat,\nIce is hot,false,\nCapital?,Rome,Oslo|Bern';
  const [, ...others] = await cardsOf(file(text));
  expect(await cardsOf(file(text), { swap: true, ask: 'choice' })).toEqual([
    { mode: 'choice', prompt: 'gato', answer: 'cat' },
    ...others,
  ]);
});

it('judges an edited draft by its card alone', async () => {
  const [draft] = await draftsOf(file('[{"q": "dog", "a": "per'));
  const edit = (answer: string) =>
    editDraft(draft!, { ...draft!.card, answer }).problems;
  expect([draft?.problems, edit(''), edit('perro')]).toEqual([
    ['cut-off'],
    ['no-answer'],
    [],
  ]);
});

it('notes what each duplicate repeats', async () => {
  const drafts = await draftsOf(
    file('big cat,gato\nBig  Cat,GATO\nbig cat,león\ndog,perro')
  );
  const found = findDuplicates(drafts, [
    { mode: 'choice', prompt: 'dog', answer: 'perro' },
  ]);
  expect(drafts.map(({ key }) => found.get(key))).toEqual([
    undefined,
    { of: 'row', row: 1 },
    undefined,
    { of: 'deck' },
  ]);
});

it('takes finished cards as they are, less pictures that did not come', async () => {
  const card: CardContent = { mode: 'picture', prompt: 'Pet?', answer: 'cat' };
  const source = sourceFromCards([
    { ...card, imageUri: 'https://example.com/a.png' },
  ]);
  expect(accepted(await draftCards(source)).drafts[0]?.card).toEqual(card);
});
