import fc from 'fast-check';
import Papa from 'papaparse';
import { cardsOf, draftsOf, file, pairsOf, sourceOf } from '../../test/read';
import { readWordList } from '../read-pasted';

const PETS = ['cat → gato', 'dog → perro'];

describe('tables', () => {
  it.each([
    ['Excel with its separator line', 'sep=;\r\ncat;gato\r\ndog;perro\r\n'],
    [
      'a padded sheet',
      ',Pets,,\n,,,\n,TERM,DEFINITION,\n,cat,gato,\n,,,\n,dog,perro,',
    ],
    [
      'a title with a comma',
      'Pets, week 1\nQuestion,Answer\ncat,gato\ndog,perro',
    ],
    [
      'a title with a comma and no header',
      'Pets, week 1\n\ncat,gato\ndog,perro',
    ],
    ['a title and no header', 'Pets\n\ncat\tgato\ndog\tperro'],
    ['a comment above a title', '// Export\n\nPets\n\ncat,gato\ndog,perro'],
    ['pipes with a third column', 'cat | gato|x\ndog | perro|y'],
    ['remarks', '# Pets\ncat,gato\n// more\ndog,perro'],
    ['two files joined', 'front,back\ncat,gato\nfront,back\ndog,perro'],
    ['numbered rows', '1,cat,gato\n2,dog,perro'],
    [
      'columns around the pair',
      'id,tags,Back,Front\n7,x,gato,cat\n9,y,perro,dog',
    ],
    ['spaces around quotes', '"cat" , "gato"\n "dog", "perro" '],
    ['closing separators', 'cat;gato;\ndog;perro;;'],
    ['pipes', 'cat | gato\ndog | perro'],
    ['Quizlet on one line', 'cat,gato;dog,perro;'],
    ['Quizlet on one line with tabs', 'cat\tgato;dog\tperro;'],
    ['two lines a card', 'cat\ngato\n\ndog\nperro\n'],
  ])('reads %s', async (_, text) => {
    expect(await pairsOf(file(text))).toEqual(PETS);
  });

  it.each([
    'Frage;Antwort',
    'PREGUNTA;RESPUESTA',
    'Recto;Verso',
    'Вопрос;Ответ',
    '質問;答え',
    '问题;答案',
    '단어;뜻',
    'سؤال;جواب',
    'English;Español',
    'Word (English);Spanish translation',
    'Side 1;Side 2',
  ])('knows the header %s', async (header) => {
    expect(await pairsOf(file(`${header}\ncat;gato\ndog;perro`))).toEqual(PETS);
  });

  it.each([
    'question,pregunta',
    'back,espalda',
    'German,Deutsch',
    'hot,cold\nfront,back',
    'Question 1,Answer 1\nQuestion 2,Answer 2',
    'q0,a0\nq1,a1',
  ])('takes %j for cards', async (text) => {
    expect(await pairsOf(file(text))).toEqual(
      text.replace(/,/g, ' → ').split('\n')
    );
  });

  it.each([
    [
      'cat,a feline; pet\ndog,a canine; pet',
      ['cat → a feline; pet', 'dog → a canine; pet'],
    ],
    [
      'go,gehen;laufen\nsee,sehen;schauen',
      ['go → gehen;laufen', 'see → sehen;schauen'],
    ],
    [
      '1,5;one and a half\n2,5;two and a half',
      ['1,5 → one and a half', '2,5 → two and a half'],
    ],
    ['5 - 3,2\n7 - 4,3', ['5 - 3 → 2', '7 - 4 → 3']],
    ['ir,to go,\u00A0to leave', ['ir → to go,\u00A0to leave']],
    ['ir,to go, to leave', ['ir → to go, to leave']],
    ['q,a\nYes, please,Sí, por favor', ['Yes, please → Sí, por favor']],
    ['nail,5" long\nbolt,2" long', ['nail → 5" long', 'bolt → 2" long']],
    [
      'cat,\n,perro\nox,buey',
      ['cat → !no-answer', '→ perro !no-prompt', 'ox → buey'],
    ],
    ['cat\ndog,perro', ['cat → !no-answer', 'dog → perro']],
    ['cat,gato\ndog,"el per', ['cat → gato', 'dog → "el per !cut-off']],
    [
      '{{c1::Rome}}, a city, is {{c1,2::old}}',
      ['___, a city, is ___ → Rome, old', 'Rome, a city, is ___ → old'],
    ],
  ])('reads %j', async (text, pairs) => {
    expect(await pairsOf(file(text, 'deck.csv'))).toEqual(pairs);
  });

  it('numbers each card by its line, and lists the lines that are no card', async () => {
    const text = 'Pets\n\nq,a\n"big\ncat",gato\n\ndog,';
    expect((await draftsOf(file(text))).map(({ row }) => row)).toEqual([4, 7]);
    expect((await sourceOf(file(text))).setAside).toEqual([
      { row: 1, text: 'Pets' },
      { row: 3, text: 'q, a' },
    ]);
  });

  it('keeps tall cells whole in a long file', async () => {
    const cells = Array.from({ length: 3000 }, (_, n) => [
      `"a" ${n}\nb,\nc`,
      `d\n${n}`,
    ]);
    const cards = await cardsOf(file(Papa.unparse(cells)));
    expect(cards.map(({ prompt, answer }) => [prompt, answer])).toEqual(cells);
  });

  it('gives the same cards however the table was saved', async () => {
    const word = fc.stringMatching(/^[bcdfgkлж猫é]{3,8}$/);
    const cell = fc
      .tuple(
        word,
        fc.constantFrom('', ' ', ', ', '; ', ': ', ' - ', '\n', ' "q" '),
        word
      )
      .map((parts) => parts.join(''));
    const saved = fc.record({
      pairs: fc.array(fc.tuple(cell, cell), { minLength: 1, maxLength: 8 }),
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      header: fc.constantFrom(
        [],
        [['front', 'back']],
        [['QUESTION', 'Answer']]
      ),
      title: fc.constantFrom(
        [],
        [['Week 1'], []],
        [
          ['Week 1', ''],
          ['', ''],
        ]
      ),
      tail: fc.constantFrom([], [['', ''], []]),
      encoding: fc.constantFrom<BufferEncoding>('utf8', 'utf16le'),
    });
    await fc.assert(
      fc.asyncProperty(
        saved,
        async ({ pairs, header, title, tail, encoding, ...form }) => {
          const text = Papa.unparse(
            [...title, ...header, ...pairs, ...tail],
            form
          );
          const bytes = new Uint8Array(Buffer.from(`\uFEFF${text}`, encoding));
          expect(await pairsOf(file(bytes))).toEqual(
            pairs.map((pair) => pair.join(' → '))
          );
        }
      ),
      { numRuns: 500 }
    );
  });
});

describe('word lists', () => {
  it.each([
    'cat - gato\ndog - perro',
    '1) cat – gato\n2) dog — perro',
    '• cat: gato\n• dog = perro',
    '- **cat** → gato\n- **dog** -> perro',
    '1.\tcat\tgato\n2.\tdog\tperro',
    '1.\u00A0cat\u00A0-\u00A0gato\n2.\u00A0dog\u00A0->\u00A0perro',
    'cat, gato\ndog; perro',
    'cat=gato\ndog：perro',
    'cat     gato\ndog     perro',
    'cat gato\ndog perro',
    'cat-gato\ndog-perro',
    'Lesson 1: Pets\n\ncat - gato\ndog - perro',
    'Pets:\nEnglish - Spanish\ncat - gato\n\ndog - perro',
  ])('reads %j', async (text) => {
    expect(await pairsOf(readWordList(text))).toEqual(PETS);
  });

  it.each([
    ['1. well-known - bekannt', ['well-known → bekannt']],
    ['to go, to leave - gehen', ['to go, to leave → gehen']],
    [
      'go (went - gone) - gehen - laufen',
      ['go (went - gone) → gehen - laufen'],
    ],
    ['3.14 - pi\n-5 - minus five', ['3.14 → pi', '-5 → minus five']],
    ['1. - erste\n2. - zweite', ['1. → erste', '2. → zweite']],
    ['10:30 - half past ten', ['10:30 → half past ten']],
    [
      'cat - gato\ndog -\nice cream',
      ['cat → gato', 'dog → !no-answer', 'ice cream → !no-answer'],
    ],
    [
      'question: pregunta\nanswer: respuesta\ncat: gato',
      ['question → pregunta', 'answer → respuesta', 'cat → gato'],
    ],
  ])('reads %j', async (text, pairs) => {
    expect(await pairsOf(readWordList(text))).toEqual(pairs);
  });

  it('loses no word, however the lines are separated', async () => {
    const marks = fc.array(
      fc.constantFrom(
        ' - ',
        ': ',
        ' = ',
        ', ',
        ',',
        ';',
        '\t',
        ' ',
        '\n',
        '\n\n'
      ),
      { minLength: 1, maxLength: 10 }
    );
    await fc.assert(
      fc.asyncProperty(
        marks,
        fc.constantFrom(readWordList, file),
        async (used, read) => {
          const text = used.map((mark, n) => `x${n}x${mark}y${n}y`).join('\n');
          const { setAside } = await sourceOf(read(text));
          const kept = JSON.stringify([await pairsOf(read(text)), setAside]);
          for (const word of text.match(/\w+/g) ?? [])
            expect(kept).toContain(word);
        }
      )
    );
  });
});
