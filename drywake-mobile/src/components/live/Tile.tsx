import { type MetricContext, type MetricKey, metricLabel, METRICS } from 'drywake-core';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SURFACE } from '../ui/Card';
import type { Frame } from './tileFrames';
import { TileValue } from './TileValue';
import { ZoneMeter } from './ZoneMeter';

const ZONE_METER_HEIGHT = 16;

interface Props {
  metric: MetricKey;
  frame: Frame;
  context: MetricContext;
  onLongPress(): void;
}

export function Tile({ metric, frame, context, onLongPress }: Props): ReactNode {
  const fontSize = Math.min(frame.height, frame.width / 1.4) > 140 ? 16 : 12;
  const small = { fontSize, lineHeight: fontSize + 2 };
  const footHeight = metric === 'heartRate' ? ZONE_METER_HEIGHT : 0;
  const label = metricLabel(metric, context);
  const unit = METRICS[metric].unit(context);
  // In a narrow tile a long label leaves no room beside it, and the unit goes under the figure.
  const unitIsBeside =
    footHeight === 0 && (label.length + unit.length) * fontSize * 0.52 < frame.width - 20;
  const valueHeight =
    frame.height - small.lineHeight - 8 - (unitIsBeside ? 0 : footHeight || small.lineHeight);
  const unitText = (
    <Text allowFontScaling={false} className="font-regular text-soft" style={small}>
      {unit}
    </Text>
  );

  return (
    <GestureDetector
      gesture={Gesture.LongPress().runOnJS(true).withTestId(`hold-${metric}`).onStart(onLongPress)}
    >
      <View
        accessible
        accessibilityHint="Long-press to show another metric here"
        accessibilityActions={[{ name: 'longpress' }]}
        onAccessibilityAction={onLongPress}
        testID={`tile-${metric}`}
        className={`${SURFACE} absolute overflow-hidden pt-1`}
        style={frame}
      >
        <View className="flex-row justify-between px-2">
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            className="font-strong text-soft"
            style={small}
          >
            {label}
          </Text>
          {unitIsBeside && unitText}
        </View>
        <TileValue metric={metric} context={context} width={frame.width - 2} height={valueHeight} />
        {!unitIsBeside && (
          <View className="flex-row items-center justify-end gap-1 px-2">
            {metric === 'heartRate' && <ZoneMeter maxHr={context.maxHr} />}
            {unitText}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
