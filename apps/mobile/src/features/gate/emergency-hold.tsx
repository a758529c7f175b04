import { PASS_HOLD_MS, SECOND } from '@earnstile/core';
import { Box, Icon, Ring, Text } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { GateRequest } from '../../services';
import { dotted } from '../../shell/locale';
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
      disabled: { true: 'opacity-60' },
    },
  }
);

/** Shows for as long as the hold lasts, so letting go starts it over. */
function HoldProgress({
  left,
  onHeld,
}: {
  left: string;
  onHeld: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const feel = useHaptics();
  const [held, setHeld] = useState(0);
  const finish = useEffectEvent(onHeld);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t('gate.holding', { seconds: HOLD_SECONDS })
    );
    const end = setTimeout(() => finish(), PASS_HOLD_MS);
    const count = setInterval(() => {
      feel('tick');
      setHeld((seconds) => Math.min(seconds + 1, HOLD_SECONDS - 1));
    }, SECOND);
    return () => {
      clearTimeout(end);
      clearInterval(count);
    };
  }, [feel, t]);

  return (
    <>
      <Ring
        size={26}
        thickness={4}
        from={0}
        share={(held + 1) / HOLD_SECONDS}
        duration={SECOND}
      />
      <Text variant="label" tw="shrink">
        {dotted(t('gate.holding', { seconds: HOLD_SECONDS - held }), left)}
      </Text>
    </>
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
        accessibilityHint={t('locks.passHint', { seconds: HOLD_SECONDS })}
        aria-disabled={disabled}
        tw="pointer-events-box-only"
        {...(!disabled && getHoldControls(holding, setHolding))}
      >
        <Box tw={hold({ holding, disabled })}>
          {holding ? (
            <HoldProgress left={passesLabel} onHeld={takePass} />
          ) : (
            <>
              <Icon glyph={LifeBuoy} size={18} color="muted" />
              <Text variant="detail" color="muted" tw="shrink">
                {dotted(t('gate.hold'), passesLabel)}
              </Text>
            </>
          )}
        </Box>
      </Box>
    </GestureDetector>
  );
}
