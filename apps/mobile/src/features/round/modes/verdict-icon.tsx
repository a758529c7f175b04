import { Icon } from '@earnstile/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';

export function VerdictIcon({ right }: { right: boolean }): ReactNode {
  return (
    <Icon
      glyph={right ? CircleCheck : CircleX}
      color={right ? 'right' : 'wrong'}
      size={22}
    />
  );
}
