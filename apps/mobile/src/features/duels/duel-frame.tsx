import { Loading, NightScreen, type ScreenProps } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { CloseBar } from '../../shell/close-bar';
import { goBack } from '../../shell/navigation';

export function closeDuel(): void {
  goBack('/duels');
}

/** A dark screen with a close button. Without `children` it shows a spinner. */
export function DuelFrame({
  children = <Loading />,
  ...props
}: Omit<ScreenProps, 'header'>): ReactNode {
  return (
    <NightScreen header={<CloseBar onClose={closeDuel} />} {...props}>
      {children}
    </NightScreen>
  );
}
