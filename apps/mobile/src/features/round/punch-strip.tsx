import {
  Appear,
  Box,
  Card,
  Icon,
  type ColorName,
  type Glyph,
} from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

type PunchState =
  'gold' | 'punched' | 'missed' | 'current' | 'waiting' | 'returning';

/** Includes the gap to the next punch. */
const LARGE_PUNCH_WIDTH = 30;
/** The window width that the margins and the bonus badge take. */
const RESERVED_WIDTH = 175;
const MAX_LARGE_PUNCH_COUNT = 12;
/** Beyond this count, the oldest punches are not drawn. */
const MAX_PUNCH_COUNT = 30;

const punch = cva('items-center justify-center rounded-full', {
  variants: {
    state: {
      gold: 'bg-gold',
      punched: 'bg-muted',
      missed: 'border-2 border-wrong',
      current: 'border-2 border-ink',
      waiting: 'border border-edge',
      returning: 'border border-dashed border-muted',
    },
    small: { true: 'h-4 w-4', false: 'h-6.5 w-6.5' },
  },
});

const SIGNS: Partial<Record<PunchState, { glyph: Glyph; color: ColorName }>> = {
  gold: { glyph: Check, color: 'navy' },
  punched: { glyph: Check, color: 'page' },
  missed: { glyph: X, color: 'wrong' },
  returning: { glyph: RotateCcw, color: 'muted' },
};

const Punch = memo(function Punch({
  state,
  small,
  fresh,
}: {
  state: PunchState;
  small: boolean;
  fresh: boolean;
}): ReactNode {
  const sign = SIGNS[state];
  const drawn = (
    <Box testID={`punch-${state}`} tw={punch({ state, small })}>
      {sign && <Icon {...sign} size={small ? 10 : 14} strokeWidth={3} />}
    </Box>
  );
  return fresh ? <Appear by="pop">{drawn}</Appear> : drawn;
});

interface PunchStripProps {
  /** Cards dealt. Each miss adds a returning punch after them. */
  size: number;
  results: readonly boolean[];
  showing: number;
  gold: boolean;
  /** At the end of the strip. */
  children?: ReactNode;
}

export function PunchStrip({
  size,
  results,
  showing,
  gold,
  children,
}: PunchStripProps): ReactNode {
  const total = size + results.filter((right) => !right).length;
  const { width } = useWindowDimensions();
  const fitsLargePunches =
    total <= MAX_LARGE_PUNCH_COUNT &&
    total * LARGE_PUNCH_WIDTH <= width - RESERVED_WIDTH;
  const getPunchState = (index: number): PunchState => {
    if (results[index]) return gold ? 'gold' : 'punched';
    if (index < results.length) return 'missed';
    if (index === showing) return 'current';
    return index < size ? 'waiting' : 'returning';
  };
  const isFresh = (index: number): boolean =>
    index === showing
      ? showing < results.length
      : index === total - 1 && results[showing] === false;

  return (
    <Card padded={false} tw="mx-5 mb-1 flex-row items-center gap-3 px-3 py-2.5">
      <Box aria-hidden tw="min-w-[45%] flex-1 flex-row flex-wrap gap-1">
        {Array.from({ length: total }, (_, index) => (
          <Punch
            key={index}
            state={getPunchState(index)}
            small={!fitsLargePunches}
            fresh={isFresh(index)}
          />
        )).slice(-MAX_PUNCH_COUNT)}
      </Box>
      <Box tw="shrink">{children}</Box>
    </Card>
  );
}
