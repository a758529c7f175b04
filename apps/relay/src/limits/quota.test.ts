import { createQuota, MAX_CLIENTS } from './quota';

test('a spent quota comes back when its period ends', () => {
  const quota = createQuota(2, 60_000);
  quota.use('a', 5_000);
  expect(quota.secondsToWait('a', 5_000)).toBe(0);
  quota.use('a', 20_000);

  expect(quota.secondsToWait('a', 20_000)).toBe(45);
  expect(quota.secondsToWait('b', 20_000)).toBe(0);
  expect(quota.secondsToWait('a', 64_999)).toBe(1);
  expect(quota.secondsToWait('a', 65_000)).toBe(0);
});

test('a crowd pushes out an idle client, not one that keeps asking', () => {
  const quota = createQuota(1, 60_000);
  quota.use('persistent', 0);
  quota.use('idle', 0);
  for (let client = 0; client < MAX_CLIENTS; client += 1) {
    quota.secondsToWait('persistent', 0);
    quota.use(`${client}`, 0);
  }
  expect(quota.secondsToWait('idle', 0)).toBe(0);
  expect(quota.secondsToWait('persistent', 0)).toBe(60);
});
