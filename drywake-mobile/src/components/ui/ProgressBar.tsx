import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.round(Math.min(1, share) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-2 rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
