import type { Round } from '../model/round';

const CLEAN_BONUS_SHARE = 0.5;

function cleanBonus(cards: number): number {
  return Math.ceil(cards * CLEAN_BONUS_SHARE);
}

/** What a round of so many cards earns with no miss. */
export function cleanRoundMinutes(cards: number): number {
  return cards + cleanBonus(cards);
}

interface RoundScore {
  /** A minute for each card right at the first try. */
  earned: number;
  misses: number;
  /** At stake while the round runs, and paid when it is done. */
  bonus: number;
  done: boolean;
}

export function scoreOf({
  size,
  results,
}: Pick<Round, 'size' | 'results'>): RoundScore {
  const misses = results.filter((right) => !right).length;
  return {
    earned: results.slice(0, size).filter(Boolean).length,
    misses,
    bonus: misses === 0 ? cleanBonus(size) : 0,
    done: results.length === size + misses,
  };
}
