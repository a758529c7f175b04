import { GAP, type CardContent } from '@earnstile/core';

const createTypedCard = (prompt: string, answer: string): CardContent => ({
  mode: 'typed',
  prompt,
  answer,
});

const createGapCard = (prompt: string, answer: string): CardContent => ({
  mode: 'gap',
  prompt,
  answer,
});

const createChoiceCard = (
  prompt: string,
  answer: string,
  ...distractors: string[]
): CardContent => ({
  mode: 'choice',
  prompt,
  answer,
  choices: [answer, ...distractors],
});

const createTrueFalseCard = (
  prompt: string,
  isTrue: boolean,
  explanation: string
): CardContent => ({
  mode: 'truefalse',
  prompt,
  answer: String(isTrue),
  explanation,
});

const createMatchCard = (
  prompt: string,
  pairs: Record<string, string>
): CardContent => ({
  mode: 'match',
  prompt,
  answer: '',
  pairs: Object.entries(pairs).map(([left, right]) => ({ left, right })),
});

export const BIOLOGY_CARDS = [
  createChoiceCard(
    'Which part of a cell builds proteins?',
    'Ribosome',
    'Lysosome',
    'Vacuole',
    'Centriole'
  ),
  createChoiceCard(
    'Where does photosynthesis happen?',
    'Chloroplast',
    'Nucleus',
    'Mitochondrion',
    'Cell wall'
  ),
  createTrueFalseCard(
    'Bacteria have a nucleus.',
    false,
    'Their DNA lies free in the cytoplasm.'
  ),
  createGapCard(`Water crosses a membrane by ${GAP}.`, 'osmosis'),
  createChoiceCard(
    'Which organelle packages proteins for export?',
    'Golgi apparatus',
    'Nucleolus',
    'Peroxisome',
    'Centrosome'
  ),
  createMatchCard('Match each organelle to its job', {
    Nucleus: 'Holds the DNA',
    Mitochondrion: 'Makes ATP',
    Lysosome: 'Digests waste',
    Vacuole: 'Stores sap',
  }),
  createTypedCard('What is a plant cell wall mostly made of?', 'cellulose'),
  createChoiceCard(
    'In which phase do chromosomes line up in the middle?',
    'Metaphase',
    'Prophase',
    'Anaphase',
    'Telophase'
  ),
  createTrueFalseCard(
    'Mitochondria have DNA of their own.',
    true,
    'They descend from free-living bacteria.'
  ),
  createGapCard(`Sex cells are made by ${GAP}.`, 'meiosis'),
  createChoiceCard(
    'Which base does RNA have in place of thymine?',
    'Uracil',
    'Adenine',
    'Guanine',
    'Cytosine'
  ),
  createChoiceCard(
    'How many chromosomes are in a human body cell?',
    '46',
    '23',
    '44',
    '48'
  ),
  createTrueFalseCard(
    'Diffusion needs energy from the cell.',
    false,
    'Only active transport does.'
  ),
  createTypedCard(
    'What is a protein that speeds up a reaction called?',
    '(an) enzyme'
  ),
  createChoiceCard(
    'Where does glycolysis take place?',
    'Cytoplasm',
    'Nucleus',
    'Mitochondrion',
    'Ribosome'
  ),
  createGapCard(`Copying a gene into RNA is called ${GAP}.`, 'transcription'),
  createChoiceCard(
    'What are proteins built from?',
    'Amino acids',
    'Fatty acids',
    'Nucleotides',
    'Simple sugars'
  ),
  createChoiceCard('How many bases make one codon?', '3', '2', '4', '6'),
  createTrueFalseCard(
    'Mature human red blood cells have no nucleus.',
    true,
    'Losing it leaves more room for haemoglobin.'
  ),
  createChoiceCard(
    'What is programmed cell death called?',
    'Apoptosis',
    'Necrosis',
    'Mitosis',
    'Cytokinesis'
  ),
];

export const FRENCH_CARDS = Object.entries({
  'the station': 'la gare',
  'the ticket': 'le billet',
  'the platform': 'le quai',
  'a return trip': 'un aller-retour',
  'to be late': 'être en retard',
  'the suitcase': 'la valise',
  'the timetable': 'l’horaire',
  'the ticket office': 'le guichet',
  'the departure': 'le départ',
  'the arrival': 'l’arrivée',
  'to book': 'réserver',
  'to travel': 'voyager',
  'the exit': 'la sortie',
  'on the left': 'à gauche',
  'on the right': 'à droite',
  'straight on': 'tout droit',
  'the bridge': 'le pont',
  'the street': 'la rue',
  'the bedroom': 'la chambre',
  'the beach': 'la plage',
  'the flight': 'le vol',
  'to wait': 'attendre',
  'the bicycle': 'le vélo',
  'the car': 'la voiture',
  'the passport': 'le passeport',
  'the border': 'la frontière',
  'the window': 'la fenêtre',
}).map(([prompt, answer]) => createTypedCard(prompt, answer));
