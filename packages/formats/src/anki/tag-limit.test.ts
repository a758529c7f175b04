import { file, refusalOf, sourceOf } from '../../test/read';
import { draftCards } from '../drafts';
import { MAX_FIELD_TAGS } from '../limits';

const makeAnkiText = (tagCount: number) =>
  `#html:true\ncat\t${'<br>'.repeat(tagCount)}gato`;

it('accepts a field with MAX_FIELD_TAGS HTML tags', async () => {
  expect(await refusalOf(file(makeAnkiText(MAX_FIELD_TAGS)))).toBeNull();
});

it('refuses a field with more HTML tags', async () => {
  expect(await refusalOf(file(makeAnkiText(MAX_FIELD_TAGS + 1)))).toBe(
    'unpacks-too-big'
  );
});

it('refuses a field with more than MAX_FIELD_TAGS cloze markers', async () => {
  const source = await sourceOf(file('{{c1::a}} '.repeat(MAX_FIELD_TAGS + 1)));
  expect(await draftCards(source)).toEqual({
    ok: false,
    reason: 'unpacks-too-big',
  });
});
