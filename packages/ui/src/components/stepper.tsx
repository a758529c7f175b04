import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import { Box } from './box';
import { IconButton } from './icon-button';
import { LiveText } from './live-text';
import { Row } from './row';

const REPEAT_MS = 80;

interface StepperProps {
  label: string;
  value: number;
  /** The value in the learner's digits, or a word for it. */
  valueLabel: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A row with minus and plus. Holding either repeats it. */
export function Stepper({
  label,
  value,
  valueLabel,
  min,
  max,
  onChange,
}: StepperProps): ReactNode {
  const { words } = useTheme().locale;
  const [held, setHeld] = useState(0);
  const fits = (by: number): boolean => value + by >= min && value + by <= max;
  if (held !== 0 && !fits(held)) setHeld(0);

  useEffect(() => {
    if (held === 0) return;
    const timer = setTimeout(() => onChange(value + held), REPEAT_MS);
    return () => clearTimeout(timer);
  }, [held, value, onChange]);

  const step = (by: 1 | -1): ReactNode => (
    <IconButton
      filled
      icon={by > 0 ? Plus : Minus}
      label={by > 0 ? words.more(label) : words.less(label)}
      disabled={!fits(by)}
      onPress={() => onChange(value + by)}
      onLongPress={() => setHeld(by)}
      onPressOut={() => setHeld(0)}
    />
  );

  return (
    <Row
      title={label}
      tw="py-1.5"
      trailing={
        <Box role="group" aria-label={label} tw="flex-row items-center">
          {step(-1)}
          <LiveText variant="strong" tw="min-w-12 px-1 text-center">
            {valueLabel}
          </LiveText>
          {step(1)}
        </Box>
      }
    />
  );
}
