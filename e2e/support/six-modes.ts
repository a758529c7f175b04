import type { CardContent } from '@earnstile/core';

export const SIX_MODES = {
  choice: {
    mode: 'choice',
    prompt: 'Which part of a cell builds proteins?',
    answer: 'Ribosome',
    choices: ['Lysosome', 'Vacuole', 'Centriole'],
    explanation: 'Ribosomes join amino acids in the order that RNA spells out.',
  },
  typed: { mode: 'typed', prompt: 'the window', answer: 'la ventana' },
  truefalse: {
    mode: 'truefalse',
    prompt: 'Sound travels faster than light.',
    answer: 'false',
  },
  gap: {
    mode: 'gap',
    prompt: 'Je bois un ___ au lait.',
    answer: 'café',
    hint: 'coffee',
  },
  match: {
    mode: 'match',
    prompt: 'Elements and their symbols',
    answer: '',
    pairs: [
      { left: 'Iron', right: 'Fe' },
      { left: 'Gold', right: 'Au' },
      { left: 'Sodium', right: 'Na' },
    ],
  },
  picture: {
    mode: 'picture',
    prompt: 'Which animal has a trunk?',
    answer: 'Elephant',
    choices: ['Giraffe', 'Rhino'],
    imageUri: 'missing.png',
  },
} satisfies Record<CardContent['mode'], CardContent>;
