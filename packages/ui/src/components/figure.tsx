import type { ReactNode } from 'react';
import { textScale } from '../theme/platform-type';
import { Card } from './card';
import { Text } from './text';

const LEAST_WIDTH = 128;

interface FigureProps {
  value: string;
  label: string;
  testID?: string;
  children?: ReactNode;
}

/** A large figure over a quiet label. In a wrapping row, two fit a phone. */
export function Figure({
  value,
  label,
  testID,
  children,
}: FigureProps): ReactNode {
  return (
    <Card
      accessible
      testID={testID}
      tw="shrink grow gap-0.5"
      style={{ flexBasis: LEAST_WIDTH * textScale() }}
    >
      <Text variant="figure">{value}</Text>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      {children}
    </Card>
  );
}
