import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Box } from './box';
import { Row, type RowProps } from './row';

const track = cva('h-7 w-12 justify-center rounded-full px-0.5', {
  variants: {
    checked: { true: 'items-end bg-accent', false: 'items-start bg-edge' },
    disabled: { true: 'opacity-40' },
  },
});

interface SwitchRowProps extends Omit<
  RowProps,
  'value' | 'trailing' | 'onPress'
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({
  checked,
  onChange,
  ...props
}: SwitchRowProps): ReactNode {
  return (
    <Row
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <Box tw={track({ checked, disabled: props.disabled })}>
          <Box tw="h-6 w-6 rounded-full bg-white" />
        </Box>
      }
      {...props}
    />
  );
}
