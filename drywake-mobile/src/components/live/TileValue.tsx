import { type MetricContext, type MetricKey, METRICS } from 'drywake-core';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useMetricText } from '../../hooks/useMetricText';
import type { Size } from '../ui/Measured';
import { widthInEms } from './tileFrames';

interface Props extends Size {
  metric: MetricKey;
  context: MetricContext;
}

/** The only part of a tile that renders as the session goes on. Its digits fill the room it is given. */
export function TileValue({ metric, context, width, height }: Props): ReactNode {
  const text = useMetricText(metric, context);
  const ems = Math.max(widthInEms(METRICS[metric].widest), widthInEms(text));
  const fontSize = Math.max(8, Math.floor(Math.min(height / 1.1, (width * 0.9) / ems)));
  return (
    <Text
      testID={`value-${metric}`}
      allowFontScaling={false}
      numberOfLines={1}
      className="text-center font-strong text-ink"
      style={{ width, height, fontSize, lineHeight: height }}
    >
      {text}
    </Text>
  );
}
