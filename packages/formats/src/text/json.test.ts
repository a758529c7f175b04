import { cardsOf, file, pairsOf, sourceOf } from '../../test/read';
import { readChatbotReply } from '../read-pasted';

const CAT = '{"prompt": "cat", "answer": "gato"}';
const DOG = '{"prompt": "dog", "answer": "perro"}';
const FENCE = '```';

describe.each([
  ['a file', file],
  ['a reply', readChatbotReply],
])('JSON in %s', (_, read) => {
  it.each([
    `[${CAT}, ${DOG}]`,
    `${CAT}\n${DOG}`,
    `{"title": "Pets", "tags": ["a"], "flashcards": [${CAT}, ${DOG}]}`,
    `{"decks": [{"name": "A", "cards": [${CAT}]}, {"name": "B", "cards": [${DOG}]}]}`,
    `{"Cats": [${CAT}], "Dogs": [${DOG}]}`,
    `{"c1": ${CAT}, "c2": ${DOG}}`,
    '{"cat": "gato", "dog": "perro"}',
    '{"name": "Pets", "cards": {"cat": "gato", "dog": "perro"}}',
    '{"cat": {"meaning": "gato"}, "dog": {"meaning": "perro"}}',
    '[{"cat": "gato"}, {"dog": "perro"}]',
    '[["back", "front"], ["gato", "cat"], ["perro", "dog"]]',
    '[{"id": 4, "here": "cat", "there": "gato"}, {"id": 9, "here": "dog", "there": "perro"}]',
    '[{"Question": "cat", "Answer": "gato"}, {"back": "perro", "front": "dog"}]',
    '{"notes": [{"fields": {"Front": "cat", "Back": "gato"}}, {"fields": ["dog", "perro"]}]}',
    "[\n  {prompt: 'cat', answer: 'gato',}, // one\n  {“prompt”: “dog”, “answer”: “perro”},\n]",
    `Sure, here are [2] cards:\n\n${FENCE}json\n[${CAT}, ${DOG}]\n${FENCE}\n\nGood luck, {friend}!`,
    `Here you go: [${CAT}, ${DOG}] Enjoy!`,
    `Sure! [${CAT}, ${DOG}]`,
    `One:\n${FENCE}\n[${CAT}]\n${FENCE}\nAnd two:\n${FENCE}\n[${DOG}]\n${FENCE}`,
    `[${CAT}, ${DOG},`,
  ])('reads %j', async (text) => {
    expect(await pairsOf(read(text))).toEqual(['cat → gato', 'dog → perro']);
  });

  it.each([
    `Here:\n${FENCE}json\n[${CAT}, {"prompt": "dog", "answer": "per`,
    `{"cards": [${CAT}, {"prompt": "dog", "answer": "per`,
    '{"cat": "gato", "dog": "per',
  ])('flags the card that is cut off in %j', async (text) => {
    expect(await pairsOf(read(text))).toEqual([
      'cat → gato',
      'dog → per !cut-off',
    ]);
  });

  it('keeps the whole cards and passes no part of one, wherever it is cut', async () => {
    const last = {
      prompt: 'a "b"\nc',
      choices: ['d', 'é'],
      answer: 'long answer',
    };
    const text = `[${CAT},\n${JSON.stringify(last, null, 1)}`;
    for (let end = CAT.length + 4; end < text.length; end += 1) {
      expect(await pairsOf(read(text.slice(0, end)))).toEqual([
        'cat → gato',
        expect.stringContaining('!cut-off'),
      ]);
    }
  });

  it.each([
    [
      String.raw`\frac{1}{2} \times \sqrt{x}`,
      String.raw`\frac{1}{2} \times \sqrt{x}`,
    ],
    [String.raw`\\frac{1}{2}\nnext`, '\\frac{1}{2}\nnext'],
    [String.raw`C:\Users\new`, String.raw`C:\Users\new`],
    ['say "hi" twice', 'say "hi" twice'],
    ['} and ] <b>', '} and ] <b>'],
  ])('reads the answer %s', async (written, answer) => {
    const [card] = await cardsOf(
      read(`[{"prompt": "x", "answer": "${written}"}]`)
    );
    expect(card?.answer).toBe(answer);
  });
});

it('reads every mode that the chatbot prompt asks for', async () => {
  const cards = [
    {
      mode: 'choice',
      prompt: 'Capital?',
      answer: 'Rome',
      choices: ['Oslo, Norway'],
      explanation: 'Since 1871.',
    },
    { mode: 'typed', prompt: 'cat', answer: 'gato' },
    { mode: 'truefalse', prompt: 'Ice is hot', answer: 'false' },
    { mode: 'gap', prompt: 'A ___ purrs', answer: 'cat' },
    {
      mode: 'match',
      prompt: 'Match',
      answer: '',
      pairs: [
        { left: 'a', right: 'b' },
        { left: 'c', right: 'd' },
      ],
    },
  ];
  const loose = JSON.stringify(cards)
    .replace('"false"', 'false')
    .replace('___', '_______')
    .replace('"choice"', '"multiple_choice"');
  expect(await cardsOf(readChatbotReply(loose))).toEqual(cards);
});

it.each([
  { options: ['Oslo', 'Rome'], correctIndex: 1 },
  { options: { A: 'Oslo', B: 'Rome' }, answer: 'B' },
  { answers: [{ text: 'Oslo' }, { text: 'Rome', correct: true }] },
  { correct_answer: 'Rome', incorrect_answers: ['Oslo'] },
])('finds the right option in %j', async (rest) => {
  const [card] = await cardsOf(
    file(JSON.stringify([{ question: 'Capital?', ...rest }]))
  );
  expect(card).toMatchObject({ mode: 'choice', answer: 'Rome' });
  expect(card?.choices).toContain('Oslo');
});

it('takes the title and subdecks from the wrappers', async () => {
  const text = `{"title": "Pets", "decks": [{"name": "A", "cards": [${CAT}]}, {"name": "B", "cards": [${DOG}]}]}`;
  expect(await sourceOf(file(text))).toMatchObject({
    title: 'Pets',
    subdecks: [{ name: 'A' }, { name: 'B' }],
  });
});

it('flags items that are no card', async () => {
  expect(
    await pairsOf(file(`[${CAT}, "dog", {"prompt": "ox"}, null]`))
  ).toEqual([
    'cat → gato',
    'dog → !no-answer',
    'ox → !no-answer',
    '→ !no-prompt !no-answer',
  ]);
});
