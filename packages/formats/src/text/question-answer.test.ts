import { cardsOf, file, pairsOf } from '../../test/read';
import { readChatbotReply } from '../read-pasted';

describe.each([
  ['a file', file],
  ['a reply', readChatbotReply],
])('Q:/A: in %s', (_, read) => {
  it.each([
    'Q: cat\nA: gato\nQ: dog\nA: perro',
    'Pets\n\nq:cat\n\na:gato\n\n\nq:dog\n\na:perro\n',
    'Question 1: cat\nAnswer 1: gato\n---\nQuestion 2: dog\nAnswer 2: perro',
    'Q1. cat\nA1. gato\nQ2. dog\nA2. perro',
    'Frage: cat\nAntwort: gato\n\nFrage: dog\nAntwort: perro',
    '问：cat\n答：gato\n问：dog\n答：perro',
    'Q: cat A: gato\nQ: dog | A: perro',
    'Sure, here they are:\n\n1. **Q:** cat\n   **A:** gato\n2. **Q: dog**\n   **A**: perro\n\nWant more?',
    '### Card 1\nFront: cat\nBack: gato\n\n### Card 2\nFront: dog\nBack: perro',
    'Here:\n```text\nQ: cat\nA: gato\nQ: dog\nA: perro\n```\nGood luck!',
  ])('reads %j', async (text) => {
    expect(await pairsOf(read(text))).toEqual(['cat → gato', 'dog → perro']);
  });

  it.each([
    [
      'Q: cat\nQ: dog\nA: perro\n\nA: buey',
      ['cat → !no-answer', 'dog → perro', '→ buey !no-prompt'],
    ],
    ['Q: a\nb\nA: c\n\nNote: d\nQ: e\nA: f', ['a\nb → c\n\nNote: d', 'e → f']],
    [
      'Q: JSON?\nA: Like\n```\n{"a": 1}\n```\nQ: e\nA: f',
      ['JSON? → Like\n```\n{"a": 1}\n```', 'e → f'],
    ],
    [
      'Here:\n```\nQ: cat\nA: gato\nQ: dog\nA: per',
      ['cat → gato', 'dog → per !cut-off'],
    ],
    [
      'Here:\nQ: a\nA: One.\nQ: b\nA: Two.\nQ: c\nA: It is thr',
      ['a → One.', 'b → Two.', 'c → It is thr !cut-off'],
    ],
  ])('reads %j', async (text, pairs) => {
    expect(await pairsOf(read(text))).toEqual(pairs);
  });

  it('reads lettered options and an explanation', async () => {
    const text =
      'Q: Capital?\nA) Oslo\nB) Rome\nCorrect answer: B\nExplanation: Since 1871.';
    expect(await cardsOf(read(text))).toEqual([
      {
        mode: 'choice',
        prompt: 'Capital?',
        answer: 'Rome',
        choices: ['Oslo', 'Rome'],
        explanation: 'Since 1871.',
      },
    ]);
  });
});

it("keeps every paragraph of a file's last answer", async () => {
  expect(await pairsOf(file('Q: a\nA: b\n\nc'))).toEqual(['a → b\n\nc']);
});
