import { DAY, HOUR, MINUTE, ofDeck, type Card } from '@earnstile/core';
import fc from 'fast-check';
import { Learner } from '../../../test/learner';
import { openRound, saveAnswer } from './open-round';

const OWN: Card[] = ['a', 'b'].map((id) => ({
  id,
  deckId: 'own',
  mode: 'typed',
  prompt: id,
  answer: id,
}));

it('resumes after a kill with its misses, so quitting rescues no bonus', async () => {
  const learner = await Learner.withLock();
  await learner.answer(true);
  await learner.answer(false);
  await learner.restart();
  await learner.finishRound();
  expect(learner.open?.round.results).toEqual([
    true,
    false,
    true,
    true,
    true,
    true,
  ]);
  expect(learner.profile.wallet).toBe(4);
});

it('fills a small deck from Essentials, and deals anew once its cards are deleted', async () => {
  const learner = await Learner.withLock();
  await learner.store.change(() => ({ replace: ofDeck('cards', 'own', OWN) }));
  await learner.answer(true, ['own']);
  const first = learner.open!.round;
  expect(first.cardQueue.map(({ deckId }) => deckId)).toEqual([
    'own',
    'own',
    'essentials',
    'essentials',
    'essentials',
  ]);

  await learner.store.change(() => ({ replace: ofDeck('cards', 'own', []) }));
  await learner.restart();
  await learner.answer(true, ['own']);
  expect(learner.open?.round.id).not.toBe(first.id);
  expect(learner.profile).toMatchObject({ wallet: 2, stubCount: 0 });
});

it('counts a double tap once, on an answer and on a ticket', async () => {
  const learner = await Learner.withLock();
  await learner.finishRound();
  for (let card = 0; card < 4; card += 1) await learner.answer(true);
  const tap = () => saveAnswer(learner.store, learner.open!, true);
  expect((await Promise.all([tap(), tap()]))[1]).toBe('stale');
  expect(learner.profile.wallet).toBe(16);

  expect(await Promise.all([learner.spend(), learner.spend()])).toEqual([
    'saved',
    'unchanged',
  ]);
  expect(learner.profile.wallet).toBe(11);
});

it('loses no minute and sells no ticket twice, wherever storage is cut', async () => {
  /** Long enough for the journal to be folded into chunks more than once. */
  const journey = async (learner: Learner) => {
    while (learner.profile.stubCount < 5) {
      const showing = learner.profile.rounds[0]?.results.length ?? 0;
      if (
        !(await learner.answer(
          learner.profile.stubCount !== 1 || showing !== 2
        ))
      )
        return false;
    }
    return (await learner.spend()) !== 'failed';
  };

  let cuts = 0;
  for (let finished = false; !finished; cuts += 1) {
    const learner = await Learner.withLock();
    learner.services.keyValue.cutAt = learner.services.keyValue.writes + cuts;
    finished = await journey(learner);
    const { wallet, tickets, rounds } = learner.profile;
    expect(learner.store.state.getState().trouble).toBe(
      finished ? null : 'save'
    );

    await learner.restart();
    expect(learner.profile).toMatchObject({ wallet, tickets, rounds });
    expect(await learner.ledgerSum()).toBe(wallet);

    await journey(learner);
    expect(learner.profile.wallet).toBe(4 * 8 + 4 - 5);
    expect(await learner.ledgerSum()).toBe(31);
    expect(learner.profile.tickets).toHaveLength(1);
    expect(await learner.store.read('stubs')).toHaveLength(5);
  }
  expect(cuts).toBeGreaterThan(40);
});

it('keeps the wallet equal to its ledger, with one bonus for each clean round', async () => {
  const step = fc.oneof(
    { weight: 24, arbitrary: fc.constant('right') },
    { weight: 2, arbitrary: fc.constant('wrong') },
    { weight: 6, arbitrary: fc.constantFrom('spend', 'quit', 'restart') },
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        6 * MINUTE,
        13 * HOUR,
        2 * DAY,
        -HOUR,
        -3 * DAY
      ),
    }
  );
  let bonuses = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 30, maxLength: 90 }),
      async (steps) => {
        const learner = await Learner.withLock();
        const given = new Map<string, boolean[]>();
        let tickets = 0;
        for (const next of steps) {
          if (typeof next === 'number') learner.services.clock.at += next;
          else if (next === 'quit') learner.open = null;
          else if (next === 'restart') await learner.restart();
          else if (next === 'spend')
            tickets += Number((await learner.spend()) === 'saved');
          else if (await learner.answer(next === 'right')) {
            const { id } = learner.open!.round;
            given.set(id, [...(given.get(id) ?? []), next === 'right']);
          }
          expect(learner.profile.wallet).toBeGreaterThanOrEqual(0);
          expect(await learner.ledgerSum()).toBe(learner.profile.wallet);
        }

        const clean = [...given].filter(
          ([, answers]) => answers.length === 5 && answers.every(Boolean)
        );
        const firstTries = [...given.values()]
          .flatMap((answers) => answers.slice(0, 5))
          .filter(Boolean);
        const paid = (await learner.store.read('ledger')).filter(
          ({ reason }) => reason === 'bonus'
        );
        expect(paid.map(({ ref }) => ref)).toEqual(clean.map(([id]) => id));
        expect(learner.profile.wallet).toBe(
          firstTries.length + 3 * clean.length - 5 * tickets
        );
        bonuses += paid.length;
      }
    ),
    { numRuns: 60 }
  );
  expect(bonuses).toBeGreaterThan(50);
});

it('resumes a round after the interface language changes', async () => {
  const { store } = await Learner.withLock();
  const source = { owner: 'study', deckIds: ['essentials'], size: 20 };
  const englishRound = await openRound(store, source, 'en');

  const germanRound = await openRound(store, source, 'de');

  expect(germanRound!.round).toEqual(englishRound!.round);
});

describe('a themed deck without Pro', () => {
  const source = { owner: 'study', deckIds: ['theme-space'] };

  function setPro({ store }: Learner, pro: boolean) {
    return store.change(({ profile }) => ({
      profile: { ...profile, entitlement: { pro, token: '' } },
    }));
  }

  it('is replaced by Essentials if it was never started', async () => {
    const { store } = await Learner.withLock();
    const dealtRound = await openRound(store, source, 'en');
    expect([...dealtRound!.decks.keys()]).toEqual(['essentials']);
  });

  it('is still dealt if it was started before the lapse', async () => {
    const learner = await Learner.withLock();
    await setPro(learner, true);
    await learner.answer(true, source.deckIds);
    await setPro(learner, false);

    const dealtRound = await openRound(learner.store, source, 'en');

    expect([...dealtRound!.decks.keys()]).toEqual(['theme-space']);
  });
});
