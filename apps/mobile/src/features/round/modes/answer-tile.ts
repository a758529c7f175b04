import { cva } from 'class-variance-authority';
import type { Verdict } from './mode';

export type TileState = 'idle' | 'selected' | 'right' | 'wrong';

/** The classes of anything that is tapped as an answer. */
export const answerTile = cva(
  'min-h-14 items-center rounded-lg border-2 py-2',
  {
    variants: {
      state: {
        idle: 'border-line bg-card',
        selected: 'border-progress bg-quiet',
        right: 'border-right bg-right-soft',
        wrong: 'border-wrong bg-wrong-soft',
      },
    },
  }
);

export function tileStateOf(
  option: string,
  verdict: Verdict | null
): TileState {
  if (verdict?.picked !== option) return 'idle';
  return verdict.right ? 'right' : 'wrong';
}
