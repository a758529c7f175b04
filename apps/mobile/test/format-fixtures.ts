import { progressByDeck, reviewsByCard, type Snapshot } from '@earnstile/core';
import { join } from 'node:path';

export function fixturePaths(format: number) {
  const folder = join(__dirname, 'fixtures', `format-${format}`);
  return {
    keys: join(folder, 'stored-keys.json'),
    backup: join(folder, 'backup.earnstile-backup'),
    facts: join(folder, 'facts.json'),
  };
}

/** What a learner would miss, in a shape that outlasts changes of format. */
export function factsOf({ profile, collections }: Snapshot) {
  const { decks = [], tallies = [], ledger = [], days = [] } = collections;
  const progress = progressByDeck(tallies, profile.clock.date);
  return {
    wallet: profile.wallet,
    streak: profile.streak.current,
    appearance: profile.settings.appearance,
    examDates: profile.examDates,
    tickets: profile.tickets.length,
    passes: profile.passes.length,
    openRounds: profile.rounds.map(({ results }) => results.join()),
    ledger: ledger.map(({ delta }) => delta).join(),
    stubs: collections.stubs?.map((stub) => stub.minutesEarned).join(),
    days: [...days, profile.today].map(
      ({ date, earned, bonus, spent, focusMinutes }) =>
        [date, earned, bonus, spent, focusMinutes].join()
    ),
    locks: collections.locks?.map(({ name, dailyCap, targets }) =>
      [name, dailyCap, ...targets.map(({ value }) => value)].join()
    ),
    duels: collections.duels?.map((duel) => duel.receiverTimeMs).join(),
    decks: decks.map(({ id, title }) => {
      const reviews = reviewsByCard(collections[`reviews/${id}`] ?? []);
      return {
        title,
        seen: progress.get(id)?.seen,
        cards: collections[`cards/${id}`]?.map((card) =>
          [
            card.mode,
            card.prompt,
            card.answer,
            reviews.get(card.id)?.due,
          ].join()
        ),
      };
    }),
  };
}
