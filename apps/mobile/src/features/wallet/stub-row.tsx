import type { Stub } from '@earnstile/core';
import { Text, Ticket } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots, useFormats } from '../../shell/locale';
import { useDeckTitle } from '../library/use-library';
import { useStubCaption } from './use-stub-caption';

export function StubRow({ stub }: { stub: Stub }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const caption = useStubCaption(stub);
  const titleOf = useDeckTitle();
  const ink = stub.clean ? 'navy' : 'ink';
  const outcome = stub.clean
    ? t('wallet.cleanRound')
    : t('wallet.misses', { count: stub.wrong });
  return (
    <Ticket
      accessible
      testID={stub.clean ? 'stub-clean' : 'stub'}
      shape="slim"
      tone={stub.clean ? 'gold' : 'plain'}
      end={
        <Text variant="figure" color={ink}>
          {formats.signed(stub.minutesEarned)}
        </Text>
      }
    >
      <Text variant="overline" color={stub.clean ? 'navy' : 'muted'}>
        {caption}
      </Text>
      <Text variant="strong" color={ink} numberOfLines={3}>
        {joinWithDots(outcome, titleOf(stub.deckId))}
      </Text>
    </Ticket>
  );
}
