import { attempt, type Work } from './work';

/** Each item takes 1 ms of a clock that only the job moves. */
function slowJob(work: Work, onItem: (index: number) => void = () => {}) {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  return attempt(work, async (pacer) => {
    await pacer.each(Array(200), 1, (_, index) => {
      now += 1;
      onItem(index);
    });
    return {};
  });
}

afterEach(() => jest.restoreAllMocks());

it('lets timers run, and reports progress that only rises', async () => {
  const progress: number[] = [];
  let visited = 0;
  let visitedAtTimer = 0;
  setTimeout(() => (visitedAtTimer = visited));
  await slowJob({ onProgress: (done) => progress.push(done) }, () => visited++);
  expect(visitedAtTimer).toBe(16);
  expect(progress.length).toBeGreaterThan(10);
  expect(progress).toEqual([...progress].sort());
  expect(progress.at(-1)).toBe(1);
});

it('stops within a slice of being cancelled', async () => {
  const controller = new AbortController();
  let last = 0;
  const outcome = await slowJob({ signal: controller.signal }, (index) => {
    last = index;
    if (index === 20) controller.abort();
  });
  expect(outcome).toEqual({ ok: false, reason: 'cancelled' });
  expect(last).toBe(31);
});
