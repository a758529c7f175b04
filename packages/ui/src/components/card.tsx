import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Box, type BoxProps } from './box';

/** A card's classes, also for a `Press` that looks like one. */
export const card = cva('rounded-lg border', {
  variants: {
    variant: {
      plain: 'border-line bg-card',
      quiet: 'border-line bg-quiet',
      selected: 'border-accent bg-accent-soft',
      flagged: 'border-wrong bg-card',
    },
    padded: { true: 'gap-3 p-4' },
  },
  defaultVariants: { variant: 'plain', padded: true },
});

type CardProps = BoxProps & VariantProps<typeof card>;

export function Card({
  variant,
  padded,
  tw: className,
  ...props
}: CardProps): ReactNode {
  return <Box tw={card({ variant, padded, className })} {...props} />;
}
