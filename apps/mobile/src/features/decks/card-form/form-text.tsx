import { TextField, type TextFieldProps } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { Controller, type FieldPathByValue } from 'react-hook-form';
import type { CardValues } from './card-values';

interface FormTextProps extends TextFieldProps {
  name: FieldPathByValue<CardValues, string>;
  /** The list that is checked again when this item of it changes. */
  within?: keyof CardValues;
}

/** A text field of the card form above it. */
export function FormText({ name, within, ...props }: FormTextProps): ReactNode {
  return (
    <Controller<CardValues, typeof name>
      name={name}
      rules={{ deps: within }}
      render={({ field }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...props}
        />
      )}
    />
  );
}
