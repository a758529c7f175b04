import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import { ticketGradients } from '../tokens';
import { Box, type BoxProps } from './box';
import { TicketPaper, type TornEdge } from './ticket-paper';

const whole = cva('overflow-hidden', {
  variants: {
    shape: {
      wide: 'flex-row rounded-xl',
      slim: 'flex-row rounded-lg',
      upright: 'rounded-xl',
      tile: 'rounded-lg',
    },
  },
});
const body = cva('justify-center', {
  variants: {
    shape: {
      wide: 'flex-1 p-5',
      slim: 'min-h-20 flex-1 gap-0.5 px-5 py-4',
      upright: 'items-center gap-1 px-6 pb-6 pt-6',
      tile: 'grow justify-start gap-3 p-4',
    },
  },
});
const counterfoil = cva('justify-center', {
  variants: {
    shape: {
      wide: '-ms-0.5 w-[31%] items-center px-2 py-5',
      slim: '-ms-0.5 w-[27%] items-center p-2',
      upright: '-mt-0.5 gap-2 px-6 py-5',
      tile: '-mt-0.5 p-4',
    },
  },
});

interface TicketProps extends BoxProps {
  /** `plain` is a card's colour; on the others, ink is navy. */
  tone?: keyof typeof ticketGradients | 'plain';
  shape?: 'wide' | 'slim' | 'upright' | 'tile';
  /** What stands beyond the perforation. */
  end: ReactNode;
}

export function Ticket({
  tone = 'accent',
  shape = 'wide',
  end,
  children,
  tw: className,
  ...props
}: TicketProps): ReactNode {
  const { colors, locale } = useTheme();
  const [first, middle, last] =
    tone === 'plain'
      ? [colors.card, colors.card, colors.card]
      : ticketGradients[tone];
  const across: [TornEdge, TornEdge] = locale.rtl
    ? ['left', 'right']
    : ['right', 'left'];
  const [bodyEdge, endEdge]: [TornEdge, TornEdge] =
    shape === 'upright' || shape === 'tile' ? ['bottom', 'top'] : across;
  return (
    <Box tw={whole({ shape, className })} {...props}>
      <Box tw={body({ shape })}>
        <TicketPaper torn={bodyEdge} outerColor={first} tornColor={middle} />
        {children}
      </Box>
      <Box tw={counterfoil({ shape })}>
        <TicketPaper torn={endEdge} outerColor={last} tornColor={middle} />
        {end}
      </Box>
    </Box>
  );
}
