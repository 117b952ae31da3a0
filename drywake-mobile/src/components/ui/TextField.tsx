import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  className = '',
  ...input
}: TextFieldProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const border = error ? 'border-danger' : isFocused ? 'border-brand' : 'border-line';
  return (
    <View className={`gap-1 ${className}`}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={useColors().soft}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className={`w-full rounded-lg border bg-card p-3 font-regular text-base text-ink ${input.multiline ? 'min-h-20' : 'min-h-12'} ${border}`}
        {...input}
      />
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" tone="soft">
          {hint}
        </AppText>
      )}
    </View>
  );
}
