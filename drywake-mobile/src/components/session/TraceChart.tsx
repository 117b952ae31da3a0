import { formatClock } from 'drywake-core';
import { memo, type ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { MARGIN, scaleOf } from '../charts/axis';
import { LineChart } from '../charts/LineChart';
import type { Size } from '../ui/Measured';
import type { Trace } from './traces';

interface PlotProps extends Size {
  trace: Trace;
  durationS: number;
}

const Plot = memo(function Plot({
  trace: { title, axis, points },
  durationS,
  ...size
}: PlotProps): ReactNode {
  const x = { from: 0, to: durationS, format: formatClock, isTime: true };
  return (
    <LineChart
      {...size}
      label={`${title} over time`}
      x={x}
      y={axis}
      lines={[{ points, tone: 'brand' }]}
    />
  );
});

interface Props extends PlotProps {
  cursorS: number;
  onCursor(seconds: number): void;
}

/** A touch or a drag moves the cursor, which is all that is drawn again. */
export function TraceChart({ cursorS, onCursor, ...plot }: Props): ReactNode {
  const across = scaleOf({ from: 0, to: plot.durationS }, MARGIN.left, plot.width - MARGIN.right);
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    onCursor(across.invert(nativeEvent.locationX));
  return (
    <>
      <Plot {...plot} />
      <View
        className="absolute w-px bg-ink"
        style={{ left: across(cursorS), top: MARGIN.top, bottom: MARGIN.bottom }}
      />
      <View
        testID={`trace-${plot.trace.title}`}
        className="absolute inset-0"
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
      />
    </>
  );
}
