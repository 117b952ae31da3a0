import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { SURFACE } from './Card';

interface Props<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className={`${SURFACE} flex-row`}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="min-h-12 shrink grow p-1 active:opacity-60"
        >
          <View
            className={`grow justify-center rounded-md px-2 ${option === value ? 'bg-tint' : 'bg-card'}`}
          >
            <AppText
              variant="label"
              tone={option === value ? 'ink' : 'soft'}
              className="text-center"
            >
              {options[option]}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
