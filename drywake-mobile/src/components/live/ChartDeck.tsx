import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSlice } from '../../hooks/useApp';
import { AppText } from '../ui/AppText';
import { SURFACE } from '../ui/Card';
import { Measured } from '../ui/Measured';
import { type ChartPage, chartPagesFor } from './chartPages';

const SWIPE_DP = 24;

function Page({ title, legend, draw }: ChartPage): ReactNode {
  return (
    <View className={`${SURFACE} flex-1 overflow-hidden`}>
      <View className="flex-row items-center gap-2 px-2 py-1">
        <AppText variant="tag" tone="soft" maxFontSizeMultiplier={1}>
          {title}
        </AppText>
        {legend}
      </View>
      <Measured className="flex-1">{draw}</Measured>
    </View>
  );
}

/** A phone shows one chart, and a swipe or the dots turn to the next. A tablet shows two. */
export function ChartDeck({ spread }: { spread: 'one' | 'sideBySide' | 'stacked' }): ReactNode {
  const pages = chartPagesFor(useSlice('live', ({ plan }) => plan?.machine));
  const pinned = spread === 'one' ? undefined : pages.pop();
  const [turned, setTurned] = useState<number | null>(null);
  const index =
    (turned ??
      Math.max(
        0,
        pages.findIndex((page) => page.isReported),
      )) % pages.length;
  const turn = (by: number): void => setTurned((index + by + pages.length) % pages.length);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DP, SWIPE_DP])
    .onEnd(({ translationX }) => turn(translationX > 0 ? -1 : 1));

  return (
    <View className={`flex-1 gap-2 ${spread === 'sideBySide' ? 'flex-row' : ''}`}>
      <GestureDetector gesture={swipe}>
        <View testID="charts" collapsable={false} className="flex-1">
          <Page {...pages[index]!} />
          <Pressable
            role="button"
            aria-label="Next chart"
            onPress={() => turn(1)}
            className="absolute right-0 h-12 w-14 flex-row justify-center gap-1 pt-2.5 active:opacity-50"
          >
            {pages.map(({ title }, at) => (
              <View
                key={title}
                className={`h-2 w-2 rounded-full ${at === index ? 'bg-brand' : 'bg-tint'}`}
              />
            ))}
          </Pressable>
        </View>
      </GestureDetector>
      {pinned && <Page {...pinned} />}
    </View>
  );
}
