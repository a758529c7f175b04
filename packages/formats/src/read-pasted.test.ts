import { pairsOf, refusalOf } from '../test/read';
import { MAX_FILE_BYTES } from './limits';
import { readChatbotReply, readWordList } from './read-pasted';

it('refuses a reply that holds no cards', async () => {
  const reply =
    "I'm sorry, but I can't help with that.\nPlease, try another topic.";
  expect(await refusalOf(readChatbotReply(reply))).toBe('empty');
});

it('reads CSV that a chatbot put in a fence', async () => {
  const reply =
    'Sure, here:\n```csv\nfront,back\ncat,gato\n```\nEnjoy, friend!';
  expect(await pairsOf(readChatbotReply(reply))).toEqual(['cat → gato']);
});

it('reads a list from a chatbot, and flags a stray sentence', async () => {
  const reply =
    'Sure, here:\n\n1. cat - gato\n2. dog - perro\n\nEnjoy, friend!';
  expect(await pairsOf(readChatbotReply(reply))).toEqual([
    'cat → gato',
    'dog → perro',
    'Enjoy, friend! → !no-answer',
  ]);
});

it('refuses nothing, and too much', async () => {
  expect(await refusalOf(readWordList(' \n'))).toBe('empty');
  expect(await refusalOf(readWordList('x'.repeat(MAX_FILE_BYTES + 1)))).toBe(
    'too-big'
  );
});
