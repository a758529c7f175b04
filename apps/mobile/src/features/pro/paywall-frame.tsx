import { Screen } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { CloseBar } from '../../shell/close-bar';
import { goBack } from '../../shell/navigation';
import { FeatureList } from './feature-list';

interface PaywallFrameProps {
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({
  footer,
  children,
}: PaywallFrameProps): ReactNode {
  return (
    <Screen
      testID="paywall"
      header={<CloseBar onClose={goBack} />}
      footer={footer}
    >
      {children}
      <FeatureList />
    </Screen>
  );
}
