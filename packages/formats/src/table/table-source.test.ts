import { cardsOf, file, pairsOf, sourceOf } from '../../test/read';

const WORDS =
  'expression,reading,meaning,notes,deck\n青,あお,blue,a noun,Colours\n秋,あき,autumn,,Seasons';

it('uses each column for what its header says', async () => {
  expect((await cardsOf(file(WORDS)))[0]).toEqual({
    mode: 'typed',
    prompt: '青',
    answer: 'blue',
    hint: 'あお',
    explanation: 'a noun',
  });
});

it('lets the learner choose columns, and never hints the chosen answer', async () => {
  const { columns, defaults } = await sourceOf(file(WORDS));
  expect(columns[1]).toEqual({ name: 'reading', sample: 'あお' });
  expect(defaults.columns).toEqual({ prompt: 0, answer: 2 });
  const [, card] = await cardsOf(file(WORDS), {
    columns: { prompt: 0, answer: 1 },
  });
  expect(card).toEqual({ mode: 'typed', prompt: '秋', answer: 'あき' });
});

it('offers a deck column as subdecks', async () => {
  expect(await pairsOf(file(WORDS), { subdecks: ['Seasons'] })).toEqual([
    '秋 → autumn',
  ]);
});

it.each([
  'Question,Option A,Option B,Option C,Answer\nCapital?,Oslo,Rome,Bern,B',
  'Question,A,B,C,Correct answer\nCapital?,Oslo,Rome,Bern,Rome',
  'question,choices,answer\nCapital?,Oslo|Rome|Bern,Rome',
  'question\tchoices\tanswer\nCapital?\ta) Oslo; b) Rome; c) Bern\tb) Rome',
])('reads the quiz %j', async (text) => {
  expect(await cardsOf(file(text))).toEqual([
    {
      mode: 'choice',
      prompt: 'Capital?',
      answer: 'Rome',
      choices: ['Oslo', 'Rome', 'Bern'],
    },
  ]);
});

it('reads a numbered answer only if the quiz shows where it counts from', async () => {
  const quiz = (...answers: number[]) =>
    pairsOf(
      file(
        ['q,options,a', ...answers.map((n) => `x,red|green|blue,${n}`)].join(
          '\n'
        )
      )
    );
  expect(await quiz(1, 0)).toEqual(['x → green', 'x → red']);
  expect(await quiz(1, 3)).toEqual(['x → red', 'x → blue']);
  expect(await quiz(1)).toEqual(['x → !no-answer']);
  expect(await pairsOf(file('q,options,a\n1+1,3|4|5,2'))).toEqual(['1+1 → 2']);
});
