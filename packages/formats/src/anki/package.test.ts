import { strToU8 } from 'fflate';
import {
  buildAnkiPackage,
  CLOZE,
  GENERATIONS,
  PNG,
  REVERSED,
  type TestNoteType,
  type TestPackage,
} from '../../test/anki-package';
import {
  cardsOf,
  draftsOf,
  file,
  pairsOf,
  refusalOf,
  sourceOf,
} from '../../test/read';

const CAT = { fields: ['cat', 'gato'] };
const open = async (content: TestPackage) =>
  file(await buildAnkiPackage(content), 'deck.apkg');

describe.each(GENERATIONS)('an %s package', (generation) => {
  const read = (content: TestPackage) => open({ generation, ...content });

  it('gives plain, reversed and cloze cards as text', async () => {
    const notes = [
      { fields: ['<b>cat</b>&nbsp;', 'gato<br>gata'] },
      { type: REVERSED, fields: ['dog', 'perro'] },
      {
        type: CLOZE,
        fields: ['{{c1::<i>Rome</i>::city}} is in {{c2::Italy}}', 'Old.'],
      },
    ];
    expect(await cardsOf(read({ notes }))).toEqual([
      { mode: 'choice', prompt: 'cat', answer: 'gato\ngata' },
      { mode: 'typed', prompt: 'dog', answer: 'perro' },
      { mode: 'typed', prompt: 'perro', answer: 'dog' },
      {
        mode: 'gap',
        prompt: '___ is in Italy',
        answer: 'Rome',
        hint: 'city',
        explanation: 'Old.',
      },
      {
        mode: 'gap',
        prompt: 'Rome is in ___',
        answer: 'Italy',
        explanation: 'Old.',
      },
    ]);
  });

  it('names its subdecks, and gives the chosen ones', async () => {
    const notes = [
      { ...CAT, deck: 'Spanish::Pets' },
      { fields: ['red', 'rojo'], deck: 'Spanish::Colours', type: REVERSED },
    ];
    expect(await sourceOf(read({ notes }))).toMatchObject({
      title: 'Spanish',
      subdecks: [
        { name: 'Spanish::Colours', cardCount: 2 },
        { name: 'Spanish::Pets', cardCount: 1 },
      ],
    });
    expect(
      await pairsOf(read({ notes }), { subdecks: ['Spanish::Pets'] })
    ).toEqual(['cat → gato']);
  });

  it('brings pictures under new names, and only its own', async () => {
    const sources = [
      '../my%20cat.png',
      'gone.png',
      'https://example.com/a.png',
      'page.png',
    ];
    const notes = sources.map((src) => ({
      fields: [`Pet?<img src="${src}">`, 'cat'],
    }));
    const opened = read({
      notes,
      media: { 'page.png': strToU8('<svg/>'), '../my cat.png': PNG },
    });
    const [kept, ...others] = await draftsOf(opened);
    const name = kept?.card.imageUri;

    expect(kept?.card.mode).toBe('picture');
    expect(name).toMatch(/^[a-z\d]+-0\.png$/);
    expect([...(await sourceOf(opened)).pictures]).toEqual([[name, PNG]]);
    expect(others.map(({ card, notices }) => [card.imageUri, notices])).toEqual(
      Array(3).fill([undefined, ['picture-left-out']])
    );
  });

  it('is refused when empty, whatever its placeholder holds', async () => {
    expect(await refusalOf(read({ notes: [] }))).toBe('empty');
  });

  it('is refused when cut off', async () => {
    const bytes = await buildAnkiPackage({ generation, notes: [CAT] });
    expect(await refusalOf(file(bytes.slice(0, -200), 'deck.apkg'))).toBe(
      'cut-off'
    );
  });
});

describe('templates', () => {
  const fields = ['Word', 'Meaning', 'Extra'];
  const through = async (
    front: string,
    back: string,
    values = ['cat', 'gato', '']
  ) =>
    (
      await cardsOf(
        open({
          notes: [
            { type: { fields, templates: [[front, back]] }, fields: values },
          ],
        })
      )
    )[0];

  it.each([
    ['{{Word}} {{type:Meaning}}', '{{FrontSide}}'],
    [
      '<style>b{}</style>{{Word}}<script>"{{Meaning}}"</script>',
      '{{Word}}<hr>{{Meaning}}',
    ],
    [
      '{{Deck}}{{text:Word}}{{tts es:Meaning}}',
      'Asked<hr id="answer">{{ Meaning }}{{Tags}}',
    ],
    [
      '{{Word}}{{#Extra}} ({{Extra}}){{/Extra}}',
      '{{^Extra}}{{Meaning}}{{/Extra}}',
    ],
  ])('reads %s', async (front, back) => {
    expect(await through(front, back)).toEqual({
      mode: 'typed',
      prompt: 'cat',
      answer: 'gato',
    });
  });

  it('keeps a hint and a reading out of the prompt', async () => {
    expect(
      await through('{{kanji:Word}}{{hint:Extra}}', '{{kana:Word}}', [
        '猫[ねこ]',
        '',
        'pet',
      ])
    ).toMatchObject({ prompt: '猫', answer: 'ねこ', hint: 'pet' });
  });

  it('gives way to two fields that the learner chooses', async () => {
    const type: TestNoteType = {
      fields,
      templates: [
        ['Translate: {{Word}}', '{{Meaning}} {{Extra}}'],
        ['Spell: {{Word}}', '{{Extra}}'],
        ['Say: {{Meaning}}', '{{Word}}'],
      ],
    };
    const opened = open({
      notes: [{ type, fields: ['<b>dog</b>', 'perro', 'noun'] }, CAT],
    });
    expect((await sourceOf(opened)).columns[0]).toEqual({
      name: 'Word',
      sample: 'dog',
    });
    expect(
      await pairsOf(opened, { columns: { prompt: 0, answer: 1 } })
    ).toEqual(['dog → perro', 'perro → dog', 'cat → gato']);
  });
});

it('asks a card from its picture when the picture is all of one side', async () => {
  const notes = [
    { fields: ['<img src=a.png>', 'cat'] },
    { fields: ['cat[sound:a.mp3]', '<img src=a.png>'] },
  ];
  const stockPrompts = { picture: 'What is this?', match: 'Match' };
  const drafts = await draftsOf(open({ notes, media: { 'a.png': PNG } }), {
    stockPrompts,
  });
  const card = { mode: 'picture', prompt: 'What is this?', answer: 'cat' };
  expect(drafts).toMatchObject([
    { card, notices: [] },
    { card, notices: ['sound-left-out'] },
  ]);
});

it('flags occlusions, lost gaps and cards that have lost their note', async () => {
  const notes = [
    { type: CLOZE, fields: ['{{c1::image-occlusion:rect:left=.1}}', ''] },
    { type: CLOZE, fields: ['{{c1::a}} ___', ''], cards: [1] },
    CAT,
  ];
  const drafts = await draftsOf(
    open({ notes, sql: "DELETE FROM notes WHERE sfld = 'cat'" })
  );
  expect(drafts.map(({ problems }) => problems)).toEqual([
    ['image-occlusion'],
    ['gap-gone'],
    ['no-prompt', 'no-answer'],
  ]);
});

it('prefers the newer collection when there is no meta', async () => {
  const opened = open({
    generation: 'anki21',
    notes: [CAT],
    entries: { meta: null },
  });
  expect(await pairsOf(opened)).toEqual(['cat → gato']);
});

it('needs Pro under any name, and opens no database without it', async () => {
  const openDatabase = jest.fn();
  const bytes = await buildAnkiPackage({ notes: [CAT] });
  const read = file(bytes, 'deck.csv', {
    allowAnkiPackages: false,
    openDatabase,
  });
  expect(await refusalOf(read)).toBe('needs-pro');
  expect(openDatabase).not.toHaveBeenCalled();
});
