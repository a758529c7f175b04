import { SECOND } from '@earnstile/core';
import {
  Box,
  Button,
  ChipGroup,
  NightScreen,
  Spotlight,
  Text,
  useDelayElapsed,
  useIsShortWindow,
  type TileSize,
} from '@earnstile/ui';
import { Ring } from '@earnstile/ui/ring';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '../../store';
import { TargetIcon } from '../apps/target-icon';
import { turnBack } from './actions';

const PAUSE_MS = 3 * SECOND;
const PURPOSES = ['reply', 'lookUp', 'rest'] as const;

interface PauseScreenProps {
  onContinue: () => void;
}

function RequestIcon({ size }: { size: TileSize }): ReactNode {
  const target = useApp((state) => state.request?.target);
  return target && <TargetIcon target={target} size={size} />;
}

/** Enables Continue after `PAUSE_MS`. The selected purpose is never stored. */
export const PauseScreen = memo(function PauseScreen({
  onContinue,
}: PauseScreenProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const isShortWindow = useIsShortWindow();
  const walkAways = useApp((state) => state.profile.today.walkAways);
  const [purpose, setPurpose] = useState<string | null>(null);
  const canContinue = useDelayElapsed(PAUSE_MS);
  const [leaving, setLeaving] = useState(false);

  const leaveGate = (): void => {
    const { request } = store.state.getState();
    if (!request) return;
    setLeaving(true);
    void turnBack(store, request).finally(() => setLeaving(false));
  };

  return (
    <NightScreen
      testID="gate-pause"
      footer={
        <>
          <Button
            testID="walk-away"
            label={t('gate.nothingLeave')}
            busy={leaving}
            onPress={leaveGate}
          />
          <Button
            testID="continue"
            variant="outline"
            label={t('common.continue')}
            disabled={!canContinue}
            onPress={onContinue}
          />
        </>
      }
    >
      <Box tw="grow items-center justify-center gap-5 pt-4">
        <Ring
          size={isShortWindow ? 116 : 168}
          thickness={6}
          from={0}
          share={1}
          duration={PAUSE_MS}
        >
          <RequestIcon size={isShortWindow ? 'lg' : 'xl'} />
        </Ring>
        <Spotlight tw="w-full gap-2">
          <Text role="heading" variant="title" tw="text-center">
            {t('gate.question')}
          </Text>
          <Text variant="detail" color="muted" tw="text-center">
            {walkAways > 0
              ? t('gate.walkedAway', { count: walkAways })
              : t('gate.breathe')}
          </Text>
        </Spotlight>
        <ChipGroup
          tw="w-full justify-center"
          label={t('gate.question')}
          options={PURPOSES.map((value) => ({
            value,
            label: t(`gate.purpose.${value}`),
          }))}
          value={purpose}
          onChange={setPurpose}
        />
      </Box>
    </NightScreen>
  );
});
