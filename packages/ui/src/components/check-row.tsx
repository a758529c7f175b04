import { cva } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Box } from './box';
import { Icon } from './icon';
import { Row, type RowProps } from './row';

const mark = cva('h-6 w-6 items-center justify-center border-2', {
  variants: {
    role: { checkbox: 'rounded-sm', radio: 'rounded-full' },
    checked: { true: 'border-accent bg-accent', false: 'border-edge' },
    disabled: { true: 'opacity-40' },
  },
});

interface CheckRowProps extends Omit<RowProps, 'trailing'> {
  checked: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
}

export function CheckRow({
  checked,
  role = 'checkbox',
  ...props
}: CheckRowProps): ReactNode {
  return (
    <Row
      role={role}
      aria-checked={checked}
      trailing={
        <Box tw={mark({ role, checked, disabled: props.disabled })}>
          {checked && (
            <Icon glyph={Check} size={16} color="navy" strokeWidth={3} />
          )}
        </Box>
      }
      {...props}
    />
  );
}
