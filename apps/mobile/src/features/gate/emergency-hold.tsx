import { PASS_HOLD_MS, SECOND } from '@earnstile/core';
import { Box, Icon, ProgressBar, Text } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { GateRequest } from '../../services';
import { joinWithDots } from '../../shell/locale';
import { useHaptics } from '../../shell/use-haptics';
import { useStore } from '../../store';
import { spendPass } from './actions';
import { getHoldControls } from './hold-controls';

const HOLD_SECONDS = PASS_HOLD_MS / SECOND;

/** Pointer movement, in points, beyond which the hold is cancelled. */
const MAX_DISTANCE = 60;

const hold = cva(
  'min-h-12 flex-row items-center justify-center gap-2 rounded-lg border px-3 py-1',
  {
    variants: {
      holding: {
        true: 'border-accent bg-accent-soft',
        false: 'border-transparent',
      },
      disabled: { true: 'opacity-70' },
    },
  }
);

interface HoldProgressProps {
  passesLeft: number;
  onComplete: () => void;
}

/** Mounted only during a hold, so a release resets its timers. */
function HoldProgress({
  passesLeft,
  onComplete,
}: HoldProgressProps): ReactNode {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const completeHold = useEffectEvent(onComplete);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t('gate.holding', { seconds: HOLD_SECONDS })
    );
    const timeout = setTimeout(() => completeHold(), PASS_HOLD_MS);
    const interval = setInterval(() => {
      playHaptic('tick');
      setElapsedSeconds((seconds) => Math.min(seconds + 1, HOLD_SECONDS - 1));
    }, SECOND);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [playHaptic, t]);

  // The bar spans the button, so the holding thumb cannot cover it.
  return (
    <Box tw="flex-1 gap-1">
      <Box tw="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" tw="shrink">
          {t('gate.holding', { seconds: HOLD_SECONDS - elapsedSeconds })}
        </Text>
        <Text variant="caption" color="muted" tw="shrink">
          {t('locks.pass.left', { count: passesLeft })}
        </Text>
      </Box>
      <ProgressBar color="accent" share={(elapsedSeconds + 1) / HOLD_SECONDS} />
    </Box>
  );
}

interface EmergencyHoldProps {
  request: GateRequest;
  passesLeft: number;
}

export function EmergencyHold({
  request,
  passesLeft,
}: EmergencyHoldProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [holding, setHolding] = useState(false);
  const disabled = passesLeft === 0;
  const passesLabel = t('gate.passesLeft', { count: passesLeft });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setHolding(false)
    );
    return () => subscription.remove();
  }, []);

  const longPress = Gesture.LongPress()
    .withTestId('emergency-hold')
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(MAX_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setHolding(true))
    .onFinalize(() => setHolding(false));

  const takePass = (): void => {
    setHolding(false);
    void spendPass(store, request);
  };

  return (
    <GestureDetector gesture={longPress}>
      <Box
        accessible
        collapsable={false}
        testID="emergency-pass"
        role="button"
        accessibilityHint={t('locks.pass.hint', { seconds: HOLD_SECONDS })}
        aria-disabled={disabled}
        tw="pointer-events-box-only"
        {...(!disabled && getHoldControls(holding, setHolding))}
      >
        <Box tw={hold({ holding, disabled })}>
          {holding ? (
            <HoldProgress passesLeft={passesLeft} onComplete={takePass} />
          ) : (
            <>
              <Icon glyph={LifeBuoy} size={18} color="muted" />
              <Text variant="detail" color="muted" tw="shrink">
                {joinWithDots(t('gate.hold'), passesLabel)}
              </Text>
            </>
          )}
        </Box>
      </Box>
    </GestureDetector>
  );
}
