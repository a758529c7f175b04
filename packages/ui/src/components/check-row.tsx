import { cva, type VariantProps } from 'class-variance-authority';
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

/** The indicator only; its pressable parent carries the role and state. */
export function CheckMark(variants: VariantProps<typeof mark>): ReactNode {
  return (
    <Box tw={mark(variants)}>
      {variants.checked && (
        <Icon glyph={Check} size={16} color="navy" strokeWidth={3} />
      )}
    </Box>
  );
}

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
        <CheckMark role={role} checked={checked} disabled={props.disabled} />
      }
      {...props}
    />
  );
}
