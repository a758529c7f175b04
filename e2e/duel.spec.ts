import type { CardContent, Duel, Snapshot } from '@earnstile/core';
import { expect, type Phone } from './support';
import {
  encodeLink,
  extractLink,
  pasteLink,
  shareMessage,
  test,
} from './support/friend';
import { getButton, getVisibleText } from './support/locators';
import { Player } from './support/round';
import { SIX_MODES } from './support/six-modes';

const { picture, ...TEXT_CARDS } = SIX_MODES;
const CARDS: CardContent[] = [
  ...Object.values(TEXT_CARDS),
  ...[1, 2, 3, 4, 5].map((value): CardContent => ({
    mode: 'typed',
    prompt: `${value} × 11`,
    answer: String(value * 11),
  })),
];
const HEADER = { id: 'duel-1', title: 'Mixed bag', ownerTimeMs: 41_200 };
const CHALLENGE_LINK = encodeLink('duel', {
  kind: 'duel',
  ...HEADER,
  deckSnapshot: CARDS,
});
const SENT_DUEL: Duel = {
  ...HEADER,
  deckSnapshot: CARDS,
  role: 'owner',
  state: 'sent',
  createdAt: 0,
};

function createResultLink(receiverTimeMs: number): string {
  return encodeLink('duel', { kind: 'duel-result', ...HEADER, receiverTimeMs });
}

async function startDuel({ page }: Phone): Promise<Player> {
  await getButton(page, 'Start the duel').click();
  const player = new Player(page, CARDS);
  await player.round.waitFor();
  return player;
}

async function readTimes({ page }: Phone) {
  return {
    own: await page.getByTestId('own-time').textContent(),
    opponent: await page.getByTestId('opponent-time').textContent(),
  };
}

function omitDuelsAndClock({ profile, collections }: Snapshot) {
  return { ...profile, ...collections, clock: undefined, duels: undefined };
}

test('a duel and its result travel between two profiles', async ({
  page,
  phone,
  friend,
}) => {
  const decks = [{ title: 'Mixed bag', cards: CARDS }];
  await phone.start({ pro: true, decks, path: '/duels' });
  await getButton(page, 'New duel').click();
  await page.getByRole('button', { name: 'Mixed bag' }).click();
  const owner = await startDuel(phone);
  await phone.passTime({ minutes: 10 });
  const ownerCards = await owner.finishRound();
  const challenge = await shareMessage(phone, 'Send the challenge');

  await friend.start({ path: extractLink(challenge) });
  const receiver = await startDuel(friend);
  expect(await receiver.finishRound()).toEqual(ownerCards);
  await expect(getVisibleText(friend.page, 'You won')).toBeVisible();
  const friendTimes = await readTimes(friend);
  const reply = await shareMessage(friend, 'Send your result');

  await phone.openLink('/receive');
  await pasteLink(phone, reply);
  await expect(getVisibleText(page, 'Your friend won')).toBeVisible();
  expect(await readTimes(phone)).toEqual({
    own: friendTimes.opponent,
    opponent: friendTimes.own,
  });
});

test('a missed card returns and adds 3 s', async ({ page, phone }) => {
  await phone.start({ path: CHALLENGE_LINK });
  const player = await startDuel(phone);
  const missedCard = await player.answer(false);
  expect(await player.finishRound()).toEqual([...CARDS.slice(1), missedCard]);
  await expect(getVisibleText(page, '1 miss · +3 s')).toBeVisible();
});

test('playing changes no wallet, review, streak or deck', async ({ phone }) => {
  await phone.start({ path: CHALLENGE_LINK, wallet: 7, decks: [{ cards: 3 }] });
  const expected = omitDuelsAndClock(await phone.snapshot());
  await (await startDuel(phone)).finishRound();
  expect(omitDuelsAndClock(await phone.snapshot())).toEqual(expected);
});

test('a restart resumes the attempt with its misses and elapsed time', async ({
  page,
  phone,
}) => {
  await phone.start({ fresh: true, path: CHALLENGE_LINK });
  const player = await startDuel(phone);
  await player.answer(false);
  await phone.passTime({ hours: 1 });

  await phone.openLink(CHALLENGE_LINK);
  await expect(player.round).toContainText('2 of 11');
  await expect(page.getByTestId('stopwatch')).toHaveText('59:59.9');
});

test('a duel that was left resumes from the list', async ({ page, phone }) => {
  await phone.start({ path: CHALLENGE_LINK });
  const player = await startDuel(phone);
  await player.answer();
  await getButton(page, 'Close').click();
  await getButton(page, 'Leave').click();

  await page.getByRole('button', { name: 'Unfinished' }).click();
  expect(await player.card()).toEqual(CARDS[1]);
});

test('no card is shown if the attempt cannot be saved', async ({
  page,
  phone,
}) => {
  await phone.start({ path: CHALLENGE_LINK });
  await phone.setStorageFull(true);
  await getButton(page, 'Start the duel').click();
  await expect(getVisibleText(page, 'That could not be saved')).toBeVisible();
  await expect(page.getByTestId('duel-challenge')).toBeAttached();
});

test('a second result link does not replace the first', async ({
  page,
  phone,
}) => {
  await phone.start({
    collections: { duels: [SENT_DUEL] },
    path: createResultLink(50_000),
  });
  await getVisibleText(page, 'You won').waitFor();

  await phone.openLink(createResultLink(9000));
  await expect(getVisibleText(page, 'the first result stands')).toBeVisible();
  expect(await readTimes(phone)).toEqual({ own: '0:41.2', opponent: '0:50.0' });
});

test('the owner cannot play their own challenge again', async ({
  page,
  phone,
}) => {
  await phone.start({
    collections: { duels: [SENT_DUEL] },
    path: CHALLENGE_LINK,
  });
  await expect(getVisibleText(page, 'Your time is set')).toBeVisible();
});

test('New duel opens the paywall without Pro', async ({ page, phone }) => {
  await phone.start({ path: '/duels' });
  await page.getByRole('button', { name: 'New duel' }).click();
  await expect(page.getByTestId('paywall')).toBeVisible();
});

test('the direct route makes no duel without Pro', async ({ page, phone }) => {
  await phone.start({ path: '/duels/new?deck=essentials' });
  await expect(getVisibleText(page, 'Making a duel needs Pro')).toBeVisible();
  await expect(getButton(page, 'Start the duel')).toBeHidden();
});
