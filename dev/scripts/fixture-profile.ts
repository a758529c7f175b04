import {
  DUEL_CARDS,
  HOUR,
  saveCards,
  startFocus,
  takePass,
  type CardContent,
  type Duel,
} from '@earnstile/core';
import {
  openRound,
  saveAnswer,
} from '@earnstile/mobile/src/features/round/open-round';
import { saveSettings } from '@earnstile/mobile/src/features/settings/actions';
import type { Store } from '@earnstile/mobile/src/store';
import {
  FIXTURE_TIME,
  PICTURE,
  PICTURE_NAME,
} from '@earnstile/mobile/test/format-fixtures';
import type { TestClock } from '@earnstile/mobile/test/test-services';
import { generateProfile } from '../profiles/generate-profile';
import { APP_IDS } from '../stand-ins/app-ids';

const DECK = {
  id: 'six-modes',
  title: 'Français',
  language: 'fr',
  source: 'own',
} as const;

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

const DUEL: Duel = {
  id: 'duel',
  title: 'Sums',
  role: 'receiver',
  deckSnapshot: Array.from({ length: DUEL_CARDS }, (_, index) => ({
    mode: 'typed',
    prompt: `${index} + 1`,
    answer: `${index + 1}`,
  })),
  ownerTimeMs: 41_000,
  receiverTimeMs: 38_500,
  state: 'played',
  createdAt: FIXTURE_TIME,
};

function assertSaved(outcome: string): void {
  if (outcome !== 'saved') {
    throw new Error(`The store returned "${outcome}"; expected "saved"`);
  }
}

/** Leaves a round unfinished, and its answers in the journal. */
async function answerTwoCards(store: Store): Promise<void> {
  const source = { owner: `deck:${DECK.id}`, deckIds: [DECK.id] };
  for (const isCorrect of [true, false]) {
    const round = await openRound(store, source, 'en');
    if (!round) throw new Error(`openRound returned null for ${source.owner}`);
    await saveAnswer(store, round, isCorrect);
  }
}

/** A short generated history, plus each kind of record that it does not have. */
export async function saveFixtureProfile(
  store: Store,
  clock: TestClock
): Promise<void> {
  clock.at = FIXTURE_TIME - HOUR;
  const history = await generateProfile({
    now: clock.at,
    dayCount: 3,
    roundsPerDay: 2,
  });
  assertSaved(await store.replaceAll(() => history));

  await store.services.pictures.write(PICTURE_NAME, PICTURE);
  assertSaved(
    await store.change((state) => saveCards(state, DECK, CARDS, store.newId))
  );
  assertSaved(await store.change(() => ({ append: { duels: [DUEL] } })));
  assertSaved(await saveSettings(store, { appearance: 'dark' }));
  assertSaved(
    await store.change((state) =>
      takePass(state, { type: 'app', value: APP_IDS.Clips })
    )
  );
  assertSaved(
    await store.change(({ profile }) =>
      startFocus(profile, { id: 'focus', lengthMin: 25 })
    )
  );

  clock.at = FIXTURE_TIME;
  await answerTwoCards(store);
}
