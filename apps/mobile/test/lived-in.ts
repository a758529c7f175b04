import {
  answerCard,
  buyTicket,
  DAY,
  DUEL_CARDS,
  MINUTE,
  newLock,
  reviewsByCard,
  saveCards,
  saveLock,
  startFocus,
  startRound,
  takePass,
  walkAway,
  type CardContent,
  type Duel,
  type Target,
} from '@earnstile/core';
import type { Rule, Store } from '../src/store';
import { openStore, testServices, type TestServices } from './test-services';

export const PICTURE_NAME = 'dot.png';

/** One orange pixel. */
export const PICTURE = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGN4680AAANhATmkktzkAAAAAElFTkSuQmCC',
    'base64'
  )
);

const CLIPS: Target = { type: 'app', value: 'app.clips' };

const CARDS: CardContent[] = [
  { mode: 'typed', prompt: 'the station', answer: 'la gare', hint: 'f.' },
  {
    mode: 'choice',
    prompt: 'the ticket',
    answer: 'le billet',
    choices: ['le quai', 'le siège'],
    explanation: 'Also a banknote.',
  },
  { mode: 'truefalse', prompt: '« Déjà » means already', answer: 'true' },
  { mode: 'gap', prompt: 'Je ___ en retard', answer: 'suis' },
  {
    mode: 'match',
    prompt: 'Match the trains',
    answer: '',
    pairs: [
      { left: '電車', right: 'Japanese' },
      { left: 'قطار', right: 'Arabic' },
    ],
  },
  {
    mode: 'picture',
    prompt: 'Which colour?',
    answer: 'orange',
    imageUri: PICTURE_NAME,
  },
];

async function apply(store: Store, rule: Rule<string>) {
  const outcome = await store.change(rule);
  if (outcome !== 'saved') throw new Error(`A step was ${outcome}.`);
}

async function setUp(store: Store) {
  await store.services.pictures.write(PICTURE_NAME, PICTURE);
  const deck = { id: 'french', title: 'Français', language: 'fr' };
  await apply(store, (state) =>
    saveCards(state, { ...deck, source: 'own' }, CARDS, store.newId)
  );
  const createdAt = store.services.clock.read().at;
  const targets: Target[] = [CLIPS, { type: 'site', value: 'example.com' }];
  const lock = newLock({ id: 'social', name: 'Social', targets, createdAt });
  const ranges = [
    { days: [1, 2, 3, 4, 5, 6, 7], start: '08:00', end: '22:00' },
  ];
  await apply(store, (state) =>
    saveLock(state, { ...lock, dailyCap: 3, schedule: { ranges } })
  );
  const duel: Duel = {
    id: 'duel',
    title: deck.title,
    role: 'receiver',
    deckSnapshot: Array.from({ length: DUEL_CARDS }, (_, index) => ({
      mode: 'typed',
      prompt: `${index} + 1`,
      answer: `${index + 1}`,
    })),
    ownerTimeMs: 41_000,
    receiverTimeMs: 38_500,
    state: 'played',
    createdAt,
  };
  await apply(store, ({ profile }) => ({
    profile: {
      ...profile,
      onboarded: true,
      settings: { ...profile.settings, appearance: 'dark' },
      examDates: { french: '2027-02-01' },
    },
    append: { duels: [duel] },
  }));
}

async function play(store: Store, answers: boolean[]) {
  const roundId = store.newId();
  const cards = await store.read('cards/french');
  await apply(store, ({ profile }) =>
    startRound(profile, { id: roundId, owner: 'deck:french', cards })
  );
  for (const [showing, right] of answers.entries()) {
    await apply(store, async ({ profile, read }) => {
      const cardId = profile.rounds[0]?.cardQueue[showing]?.cardId ?? '';
      const review = reviewsByCard(await read('reviews/french')).get(cardId);
      return answerCard(profile, { roundId, showing, right, review });
    });
  }
}

/** Three days of use through the real rules, with something in every list. */
export async function livedIn(services: TestServices = testServices()) {
  const store = await openStore(services);
  const clean = CARDS.map(() => true);
  await setUp(store);
  for (let day = 0; day < 3; day += 1) {
    if (day > 0) services.clock.at += DAY;
    await play(store, clean);
    await play(store, [false, ...clean]);
    await apply(store, (state) => buyTicket(state, CLIPS, store.newId()));
    services.clock.at += 10 * MINUTE;
    await apply(store, ({ profile }) => walkAway(profile));
  }
  await apply(store, (state) => takePass(state, CLIPS));
  await apply(store, ({ profile }) =>
    startFocus(profile, { id: 'focus', lengthMin: 25 })
  );
  services.clock.at += 30 * MINUTE;
  await play(store, [true, false]);
  return store;
}
