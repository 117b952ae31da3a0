import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';

/** Names a chart's two colours. */
export function Legend({ brand, ink }: { brand: string; ink: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <View className="h-1 w-3 rounded-full bg-brand" />
      <AppText variant="small" tone="soft" maxFontSizeMultiplier={1}>
        {brand}
      </AppText>
      <View className="ml-1 h-1 w-3 rounded-full bg-ink" />
      <AppText variant="small" tone="soft" maxFontSizeMultiplier={1}>
        {ink}
      </AppText>
    </View>
  );
}
