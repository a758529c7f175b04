import { migrateSnapshot, newProfile, type Migration } from '..';

const profile = newProfile({ at: 0 });
const add =
  (minutes: number): Migration =>
  (older) => {
    const { wallet } = older.profile as { wallet: number };
    return { ...older, profile: { ...profile, wallet: wallet * 10 + minutes } };
  };

it.each([
  [1, 12],
  [2, 2],
  [3, 0],
])('runs the steps from format %i on, in order', (version, wallet) => {
  const snapshot = migrateSnapshot({ version, profile, collections: {} }, [
    add(1),
    add(2),
  ]);
  expect(snapshot.profile.wallet).toBe(wallet);
});

it.each([{ stubs: [{ id: 'half a stub' }] }, { unknown: [1] }])(
  'refuses %j',
  (collections) => {
    expect(() =>
      migrateSnapshot({ version: 1, profile, collections })
    ).toThrow();
  }
);
