import { DASH } from 'drywake-core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';

/** `leftPct` is whole, or null before the first stroke. */
export function BalanceBar({ leftPct }: { leftPct: number | null }): ReactNode {
  return (
    <View className="flex-1 justify-center gap-2 px-3 pb-2">
      <View className="flex-row justify-between">
        <AppText
          variant="title"
          tone="brand"
          maxFontSizeMultiplier={1}
        >{`L ${leftPct === null ? DASH : `${leftPct}%`}`}</AppText>
        <AppText
          variant="title"
          maxFontSizeMultiplier={1}
        >{`${leftPct === null ? DASH : `${100 - leftPct}%`} R`}</AppText>
      </View>
      <View
        className={`h-8 shrink overflow-hidden rounded-md ${leftPct === null ? 'bg-line' : 'bg-ink'}`}
      >
        <View className="h-full bg-brand" style={{ width: `${leftPct ?? 0}%` }} />
        <View className="absolute h-full w-0.5 self-center bg-card" />
      </View>
    </View>
  );
}
