import { clozeCards } from './cloze';

it.each([
  ['{{c2::a}} {{c1::b}}', ['a ___ → b', '___ b → a']],
  ['{{c1::a}} and {{c1::b}}', ['___ and ___ → a, b']],
  ['{{c1::a}} and {{c1::a}}', ['___ and ___ → a']],
  ['x {{c1::a {{c2::b::hint}}}}', ['x ___ → a b', 'x a ___ → b']],
  ['{{c1,2::a}} {{c2::b}}', ['___ b → a', '___ ___ → a, b']],
  ['{{c1::a}} }} {{c2::b', ['___ }} b → a']],
])('reads %j', (text, pairs) => {
  expect(
    clozeCards(text, '').map(({ prompt, answer }) => `${prompt} → ${answer}`)
  ).toEqual(pairs);
});
