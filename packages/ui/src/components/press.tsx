import { cva } from 'class-variance-authority';
import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { useTheme } from '../theme/theme';
import { spaceKey } from './space-key';

const press = cva('', { variants: { pressed: { true: 'opacity-70' } } });

export interface PressProps extends Omit<PressableProps, 'style' | 'onPress'> {
  tw?: string;
  onPress?: () => void;
  ref?: Ref<View>;
}

/** Anything that can be tapped. It is a button unless given another role. */
export function Press({
  tw: className,
  role = 'button',
  onPress,
  ...props
}: PressProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => tw(press({ pressed, className }))}
      onPress={() => onPress?.()}
      {...(role !== 'button' && !props.disabled && spaceKey(onPress))}
      {...props}
    />
  );
}
