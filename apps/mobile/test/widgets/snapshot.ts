import {
  buildWidgetSnapshot,
  HOUR,
  newProfile,
  type HourlyCard,
  type Profile,
} from '@earnstile/core';
import { createTranslator } from '@earnstile/i18n';
import { createWidgetStrings } from '../../src/features/widgets/widget-strings';

/** A Thursday. */
export const NOON = new Date(2027, 0, 7, 12).getTime();

export const RIGHT_INDEX = 1;
export const WRONG_INDEX = 0;

function createCard(
  at: number,
  cardId: string,
  prompt: string,
  answer: string
): HourlyCard {
  return {
    key: `${at}:${cardId}`,
    at,
    sourceId: 'capitals',
    deckId: 'capitals',
    cardId,
    prompt,
    caption: 'Capitals',
    choices: ['Oslo', answer, 'Rome'],
    answerIndex: RIGHT_INDEX,
  };
}

export const NOON_CARD = createCard(NOON, 'peru', 'Capital of Peru?', 'Lima');
export const NEXT_CARD = createCard(
  NOON + HOUR,
  'ghana',
  'Capital of Ghana?',
  'Accra'
);

export async function createSnapshot(
  profileFields: Partial<Profile> = {},
  cards = [NOON_CARD, NEXT_CARD]
) {
  const profile = {
    ...newProfile({ at: NOON }),
    wallet: 20,
    streak: { current: 6, best: 6, lastDay: '2027-01-07', graceUsedWeek: null },
    ...profileFields,
  };
  const strings = createWidgetStrings(await createTranslator('en', ['en-GB']));
  return buildWidgetSnapshot({ profile, days: [], cards }, strings);
}
