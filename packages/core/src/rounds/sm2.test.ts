import fc from 'fast-check';
import { reviewSchema, type Review } from '..';
import { reviewAfter, type Attempt } from './sm2';
import { noon } from './test/table';

const TODAY = '2027-01-07';

const after = (
  review: Review | undefined,
  date: string,
  attempt: Partial<Attempt> = {}
) =>
  reviewAfter(
    review,
    { cardId: 'c', right: true, firstTry: true, examComing: false, ...attempt },
    { at: noon(date), date }
  );

function answerWhenDue(times: number) {
  const reviews: Review[] = [];
  while (reviews.length < times)
    reviews.push(after(reviews.at(-1), reviews.at(-1)?.due ?? TODAY));
  return reviews;
}

it('gives 1, 6, 17, 48, 140 for five due, right answers', () => {
  expect(answerWhenDue(5).map(({ interval }) => interval)).toEqual([
    1, 6, 17, 48, 140,
  ]);
});

it('stops at 36,500 days, with a valid date', () => {
  const last = answerWhenDue(20).at(-1);
  expect(reviewSchema.parse(last).interval).toBe(36_500);
});

it('never adds a day through floating-point error', () => {
  const base = { ...after(undefined, '2027-01-06'), repetitions: 3 };
  expect(after({ ...base, interval: 25, easiness: 2.2 }, TODAY).interval).toBe(
    55
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 50 }),
      fc.integer({ min: 130, max: 400 }),
      (hundreds, easiness) => {
        const review = {
          ...base,
          interval: hundreds * 100,
          easiness: easiness / 100,
        };
        expect(after(review, TODAY).interval).toBe(hundreds * easiness);
      }
    )
  );
});

it('leaves the schedule alone when a card is not up for review', () => {
  const [first, second] = answerWhenDue(2);
  expect(after(first, TODAY)).toEqual(first);
  expect(after(second, '2027-01-10')).toEqual({
    ...second,
    seenAt: noon('2027-01-10'),
  });
});

it('advances an unmastered exam card early, once a day', () => {
  const exam = { examComing: true };
  const second = answerWhenDue(2)[1];
  expect(after(second, '2027-01-08', exam).repetitions).toBe(2);
  const third = after(second, '2027-01-09', exam);
  expect(third.repetitions).toBe(3);
  expect(after(third, '2027-01-10', exam).repetitions).toBe(3);
});

describe('a miss', () => {
  const missed = after(undefined, TODAY, { right: false });
  const corrected = after(missed, TODAY, { firstTry: false });

  it('is quality 1, and its correction quality 3', () => {
    expect(missed).toMatchObject({
      easiness: 1.96,
      repetitions: 0,
      lapses: 1,
      lastResult: false,
    });
    expect(corrected).toMatchObject({
      easiness: 1.82,
      repetitions: 1,
      due: '2027-01-08',
      lastResult: true,
    });
  });

  it('counts once a day', () => {
    const again = after(corrected, TODAY, { right: false });
    expect(again).toEqual({ ...corrected, lastResult: false });
    expect(after(again, TODAY, { firstTry: false })).toEqual(corrected);
  });

  it('is corrected at quality 3 in another round, or after midnight', () => {
    expect(after(missed, TODAY).easiness).toBe(1.82);
    expect(after(missed, '2027-01-08', { firstTry: false }).easiness).toBe(
      1.82
    );
  });

  it('never takes easiness below 1.3', () => {
    expect(after(corrected, '2027-01-08', { right: false })).toMatchObject({
      easiness: 1.3,
      lapses: 2,
    });
  });
});
