import { cardsOf, file, pairsOf } from '../../test/read';

it.each([
  '#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#tags column:5\n"E2#?"\tBasic\t<b>cat</b>\tgato&nbsp;\tpet',
  '#separator:Semicolon\n#columns:Tags;Back;Front\n#tags column:1\npet;gato;cat',
  '#separator:,\n#html:false\ncat,gato',
  '#separator:space\n"cat"   "gato"',
  '#separator:tab;;\n#html:true;;\n#guid column:1;;\nx7;cat;gato',
  'Pets\n\n#separator:tab\n<i>cat</i>\tgato',
])('reads %j', async (text) => {
  expect(await pairsOf(file(text))).toEqual(['cat → gato']);
});

it('leaves markup alone where the export says it has none', async () => {
  expect(await pairsOf(file('#html:false\n<b>\tbold'))).toEqual(['<b> → bold']);
});

it('reads a cloze export of one column', async () => {
  expect(
    await cardsOf(file('#separator:tab\n#html:true\nWell, {{c1::Rome}} is old'))
  ).toEqual([{ mode: 'gap', prompt: 'Well, ___ is old', answer: 'Rome' }]);
});

it('offers the deck column as subdecks', async () => {
  const text = '#deck column:1\nEs::Pets\tcat\tgato\nEs::Colours\tred\trojo';
  expect(await pairsOf(file(text), { subdecks: ['Es::Colours'] })).toEqual([
    'red → rojo',
  ]);
});
