import { Box, Figure } from '@earnstile/ui';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { PushedScreen } from '../../shell/pushed-screen';
import { useApp } from '../../store';
import { HistoryList } from './history-list';
import { StubRow } from './stub-row';
import { useHistory } from './use-history';

export function StubsScreen(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { stubCount, cleanRun } = useApp((state) => state.profile);
  const { items, more } = useHistory('stubs');
  const stubs = useMemo(() => items && [...items].reverse(), [items]);

  return (
    <PushedScreen title={t('wallet.book')} parent="/wallet" scroll={false}>
      <HistoryList
        items={stubs}
        emptyTitle={t('wallet.noStubs')}
        onMore={more}
        header={
          <Box tw="flex-row flex-wrap gap-3 pb-1">
            <Figure
              value={formats.number(stubCount)}
              label={t('wallet.roundsDone')}
            />
            <Figure
              value={formats.number(cleanRun)}
              label={t('wallet.cleanInARow')}
            />
          </Box>
        }
        renderItem={(stub) => <StubRow stub={stub} />}
      />
    </PushedScreen>
  );
}
