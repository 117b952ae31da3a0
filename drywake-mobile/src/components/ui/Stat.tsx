import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  unit?: string;
  large?: boolean;
  className?: string;
}

export function Stat({ label, value, unit, large, className }: Props): ReactNode {
  return (
    <View accessible testID={`stat-${label}`} className={className}>
      <AppText variant="small" tone="soft">
        {label}
      </AppText>
      <AppText variant={large ? 'display' : 'heading'}>
        {value}
        {unit !== undefined && (
          <AppText variant="small" tone="soft">{` ${unit.replace(' ', '\u00a0')}`}</AppText>
        )}
      </AppText>
    </View>
  );
}
