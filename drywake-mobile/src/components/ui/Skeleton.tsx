import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Skeleton(): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" className="animate-pulse gap-3">
      <View className="h-24 rounded-lg bg-line" />
      <View className="h-24 rounded-lg bg-line" />
      <View className="h-24 rounded-lg bg-line" />
    </View>
  );
}
