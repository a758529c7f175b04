const CHOICE_COUNT = 4;

/** Gives the answer and its decoys from a pool that holds the answer. */
export type PickChoices = (answer: string, pool: readonly string[]) => string[];

/** How much better than chance one does by picking the option of this length. */
function edge(answer: string, choices: string[], length: number): number {
  const tied = choices.filter((choice) => choice.length === length).length;
  return (answer.length === length ? 1 / tied : 0) - 1 / CHOICE_COUNT;
}

/** Every run of options around the answer, once the pool is sorted by length. */
function runsAround(answer: string, pool: readonly string[]): string[][] {
  const sorted = [...pool].sort((a, b) => a.length - b.length);
  return sorted
    .map((_, start) => sorted.slice(start, start + CHOICE_COUNT))
    .filter((run) => run.length === CHOICE_COUNT && run.includes(answer));
}

/**
 * Picks decoys close to the answer in length. One picker serves one deck: it
 * keeps score for someone who always takes the longest option and for someone
 * who always takes the shortest, and holds both to chance.
 */
export function createChoicePicker(): PickChoices {
  let lead = { longest: 0, shortest: 0 };
  return (answer, pool) => {
    const fairest = runsAround(answer, pool)
      .map((choices) => {
        const lengths = choices.map((choice) => choice.length);
        const longest =
          lead.longest + edge(answer, choices, Math.max(...lengths));
        const shortest =
          lead.shortest + edge(answer, choices, Math.min(...lengths));
        return {
          choices,
          longest,
          shortest,
          bias: Math.hypot(longest, shortest),
        };
      })
      .reduce((best, next) => (next.bias < best.bias ? next : best));
    lead = fairest;
    return fairest.choices;
  };
}
