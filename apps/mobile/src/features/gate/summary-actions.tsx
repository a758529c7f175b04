import { Button } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from './gate-props';
import { useMissingMinutes } from './use-missing-minutes';
import { useTargetName } from './use-target-name';

interface SummaryActionsProps extends GateProps<'shut'> {
  onSpend: () => void;
  onRound: () => void;
}

/** The buttons under the summary of a round played at the gate. */
export function SummaryActions({
  request,
  decision,
  onSpend,
  onRound,
  onLeave,
}: SummaryActionsProps): ReactNode {
  const { t } = useTranslation();
  const name = useTargetName(request.target);
  const missingMinutes = useMissingMinutes(decision.lock);
  return (
    <>
      {missingMinutes > 0 ? (
        <Button
          label={t('gate.anotherRound', { count: missingMinutes })}
          onPress={onRound}
        />
      ) : (
        <Button
          testID="spend"
          label={t('gate.spendAndOpen', { name })}
          onPress={onSpend}
        />
      )}
      <Button
        variant="outline"
        label={t('gate.saveAndLeave')}
        onPress={onLeave}
      />
    </>
  );
}
