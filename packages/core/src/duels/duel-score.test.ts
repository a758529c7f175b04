import { getDuelScore } from '..';
import { OWN_DUEL, RECEIVED_DUEL } from './test/fixtures';

it.each([OWN_DUEL, RECEIVED_DUEL])(
  'has no score before the $role finishes',
  (duel) => {
    expect(getDuelScore(duel)).toBeNull();
  }
);

it('is waiting until the owner receives a result', () => {
  expect(getDuelScore({ ...OWN_DUEL, ownerTimeMs: 20_000 })).toMatchObject({
    outcome: 'waiting',
    ownTimeMs: 20_000,
  });
});

it.each([
  ['owner', 17_300, 'lost', 2700],
  ['receiver', 17_300, 'won', 2700],
  ['owner', 20_100, 'won', 100],
  ['receiver', 20_100, 'lost', 100],
  ['owner', 20_000, 'tied', 0],
  ['receiver', 20_000, 'tied', 0],
] as const)(
  'scores the %s with ownerTimeMs 20000 and receiverTimeMs %i as %s',
  (role, receiverTimeMs, outcome, marginMs) => {
    const duel = { ...RECEIVED_DUEL, role, receiverTimeMs };
    expect(getDuelScore(duel)).toMatchObject({ outcome, marginMs });
  }
);
