import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '1s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

export function Skeleton(): ReactNode {
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={PULSE_ANIMATION}>
      <View className="gap-3">
        <View className="h-24 rounded-lg bg-line" />
        <View className="h-24 rounded-lg bg-line" />
        <View className="h-24 rounded-lg bg-line" />
      </View>
    </Animated.View>
  );
}
