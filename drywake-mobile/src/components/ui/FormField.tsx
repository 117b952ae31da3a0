import type { ReactNode } from 'react';
import { type Control, Controller, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps {
  /** Left out inside a `FormProvider`. */
  control?: Control<Values, unknown, Parsed>;
  name: NoInfer<Path<Values>>;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  error,
  ...rest
}: Props<Values, Parsed>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message ?? error}
          {...rest}
        />
      )}
    />
  );
}
