/** How a word's one card asks for it, where the two languages allow. */
export type Question =
  /** The word is shown and spoken; pick its meaning. */
  | 'recognise'
  /** The meaning is shown, with its picture; pick the word. */
  | 'recall'
  /** The meaning is shown; type the word. Only for words with one translation. */
  | 'spell'
  /** The article and the meaning are shown; type the noun. */
  | 'complete'
  /** True or false: the word beside its own meaning. */
  | 'confirm'
  /** True or false: the word beside another's meaning. */
  | 'deny'
  | 'match';

type Row = readonly [id: string, question: Question, picture?: string];

/** Reviews are saved under these ids, so they never change. */
const TOPICS = {
  greetings: [
    ['hello', 'recall', 'waving-hand'],
    ['thanks', 'recognise', 'folded-hands'],
    ['yes', 'spell', 'check-mark-button'],
    ['no', 'confirm', 'cross-mark'],
    ['please', 'recognise'],
    ['sorry', 'recall'],
    ['good-night', 'recall', 'sleeping-face'],
    ['goodbye', 'match'],
  ],
  people: [
    ['mother', 'recognise', 'woman-feeding-baby'],
    ['father', 'recall', 'man-feeding-baby'],
    ['child', 'recognise', 'child'],
    ['man', 'deny', 'man'],
    ['woman', 'recall', 'woman'],
    ['friend', 'recognise', 'handshake'],
    ['family', 'complete'],
    ['teacher', 'recognise', 'man-teacher'],
    ['doctor', 'recall', 'health-worker'],
    ['name', 'recall', 'identification-card'],
    ['hand', 'match', 'raised-hand'],
    ['eye', 'spell', 'eye'],
  ],
  food: [
    ['water', 'spell', 'droplet'],
    ['bread', 'complete', 'bread'],
    ['milk', 'recognise', 'glass-of-milk'],
    ['apple', 'recall', 'red-apple'],
    ['egg', 'recognise', 'egg'],
    ['fish', 'recall', 'fish'],
    ['rice', 'confirm', 'cooked-rice'],
    ['cheese', 'complete', 'cheese-wedge'],
    ['meat', 'recognise', 'cut-of-meat'],
    ['salt', 'spell', 'salt'],
    ['coffee', 'match', 'hot-beverage'],
    ['tea', 'recall', 'teacup-without-handle'],
    ['breakfast', 'recognise', 'cooking'],
    ['spoon', 'recall', 'spoon'],
  ],
  home: [
    ['house', 'recall', 'house'],
    ['door', 'deny', 'door'],
    ['window', 'complete', 'window'],
    ['bed', 'recognise', 'bed'],
    ['chair', 'recall', 'chair'],
    ['table', 'recognise'],
    ['key', 'recall', 'key'],
    ['book', 'spell', 'closed-book'],
    ['kitchen', 'confirm'],
    ['telephone', 'match', 'telephone'],
    ['shoe', 'recognise', 'mans-shoe'],
    ['mirror', 'recall', 'mirror'],
  ],
  travel: [
    ['car', 'recall', 'automobile'],
    ['train', 'complete', 'high-speed-train'],
    ['plane', 'recognise', 'airplane'],
    ['bicycle', 'recall', 'bicycle'],
    ['ship', 'deny', 'ship'],
    ['ticket', 'recall', 'ticket'],
    ['suitcase', 'recall', 'luggage'],
    ['money', 'recognise', 'coin'],
    ['city', 'confirm', 'cityscape'],
    ['street', 'recognise', 'motorway'],
    ['shop', 'recognise', 'department-store'],
    ['hospital', 'match', 'hospital'],
  ],
  nature: [
    ['sun', 'spell', 'sun'],
    ['moon', 'recall', 'crescent-moon'],
    ['star', 'recognise', 'star'],
    ['rain', 'spell', 'cloud-with-rain'],
    ['tree', 'recall', 'deciduous-tree'],
    ['flower', 'complete', 'tulip'],
    ['mountain', 'match', 'mountain'],
    ['river', 'deny'],
    ['fire', 'recognise', 'fire'],
    ['dog', 'recall', 'dog'],
    ['cat', 'recognise', 'cat'],
    ['bird', 'recall', 'bird'],
  ],
  time: [
    ['today', 'spell'],
    ['tomorrow', 'recognise'],
    ['now', 'recall'],
    ['always', 'confirm'],
    ['night', 'recall', 'night-with-stars'],
    ['summer', 'recognise', 'beach-with-umbrella'],
    ['winter', 'match', 'snowman'],
    ['birthday', 'recognise', 'birthday-cake'],
  ],
  numbers: [
    ['one', 'recognise', 'keycap-1'],
    ['two', 'recall', 'keycap-2'],
    ['three', 'spell', 'keycap-3'],
    ['four', 'deny', 'keycap-4'],
    ['five', 'recall', 'keycap-5'],
    ['six', 'recognise', 'keycap-6'],
    ['seven', 'recall', 'keycap-7'],
    ['eight', 'spell', 'keycap-8'],
    ['nine', 'recognise', 'keycap-9'],
    ['ten', 'match', 'keycap-10'],
  ],
  colours: [
    ['red', 'recall', 'red-circle'],
    ['blue', 'recognise', 'blue-circle'],
    ['green', 'recall', 'green-circle'],
    ['yellow', 'recall', 'yellow-circle'],
    ['black', 'recognise', 'black-circle'],
    ['white', 'match', 'white-circle'],
  ],
  verbs: [
    ['eat', 'recall', 'fork-and-knife-with-plate'],
    ['drink', 'recognise', 'cup-with-straw'],
    ['sleep', 'recall', 'person-in-bed'],
    ['go', 'recognise', 'person-walking'],
    ['come', 'confirm'],
    ['see', 'recognise', 'eyes'],
    ['speak', 'recall', 'speech-balloon'],
    ['read', 'recall', 'open-book'],
    ['write', 'recognise', 'writing-hand'],
    ['buy', 'recall', 'shopping-cart'],
    ['work', 'recognise', 'briefcase'],
    ['run', 'match', 'person-running'],
    ['sing', 'recall', 'microphone'],
    ['swim', 'recognise', 'person-swimming'],
    ['wait', 'recall', 'hourglass-not-done'],
    ['open', 'match', 'unlocked'],
  ],
  adjectives: [
    ['big', 'recognise'],
    ['small', 'recall'],
    ['good', 'recognise', 'thumbs-up'],
    ['bad', 'recall', 'thumbs-down'],
    ['hot', 'recognise', 'thermometer'],
    ['cold', 'recall', 'ice'],
    ['new', 'deny'],
    ['beautiful', 'recognise'],
    ['fast', 'match', 'racing-car'],
    ['happy', 'recall', 'smiling-face-with-smiling-eyes'],
  ],
} as const satisfies Record<string, readonly Row[]>;

export type Topic = keyof typeof TOPICS;
export type ConceptId = (typeof TOPICS)[Topic][number][0];

interface Concept {
  id: ConceptId;
  topic: Topic;
  question: Question;
  picture?: string;
}

/** What every pack teaches, in the order it is first dealt. */
export const CONCEPTS: readonly Concept[] = (
  Object.keys(TOPICS) as Topic[]
).flatMap((topic) =>
  TOPICS[topic].map(([id, question, picture]) => ({
    id,
    topic,
    question,
    picture,
  }))
);
