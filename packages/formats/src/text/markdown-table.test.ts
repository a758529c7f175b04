import { file, pairsOf, sourceOf } from '../../test/read';
import { readChatbotReply } from '../read-pasted';

const HEAD = '| Question | Answer |\n|:--|--:|\n';

it.each([
  `Sure, here you go:\n\n${HEAD}| cat | gato |\n| dog | perro |\n\nGood luck!`,
  '| # | **Back** | **Front** |\n|---|---|---|\n| 1 | `gato` | **cat** |\n| 2 | perro | dog |',
  'Pet | Mascota\n--- | ---\ncat | gato\ndog | perro',
  '| | |\n|-|-|\n| cat | gato |\n| | |\n| dog | perro |',
  `## Cats\n${HEAD}| cat | gato |\n\n## Dogs\n${HEAD}| dog | perro |`,
  'Cat | Gato\n--|--\ncat | gato\n\nDog | Perro\n--|--\ndog | perro',
])('reads %j', async (text) => {
  expect(await pairsOf(readChatbotReply(text))).toEqual([
    'cat → gato',
    'dog → perro',
  ]);
});

it('keeps pipes and line breaks within a cell', async () => {
  expect(
    await pairsOf(
      file(`${HEAD}| a \\| b | c<br>d |\n| abs | a|b |\n| <br> | break |`)
    )
  ).toEqual(['a | b → c\nd', 'abs → a|b', '<br> → break']);
});

it('flags a last row that is cut off', async () => {
  expect(
    await pairsOf(readChatbotReply(`${HEAD}| cat | gato |\n| dog | per`))
  ).toEqual(['cat → gato', 'dog → per !cut-off']);
});

it('lists the prose that it set aside', async () => {
  expect(
    await sourceOf(readChatbotReply(`# Pets\n${HEAD}| cat | gato |\n\nEnjoy!`))
  ).toMatchObject({
    title: 'Pets',
    setAside: [
      { row: 1, text: '# Pets' },
      { row: 2, text: '| Question | Answer |' },
      { row: 6, text: 'Enjoy!' },
    ],
  });
});
