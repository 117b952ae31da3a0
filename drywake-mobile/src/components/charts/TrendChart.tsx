import { extent, max } from 'd3-array';
import { type ChartPoint, formatClock, formatWhole, TREND_S } from 'drywake-core';
import type { ReactNode } from 'react';
import type { Size } from '../ui/Measured';
import { type Axis, ceilingFor } from './axis';
import { LineChart } from './LineChart';

const AGO: Axis = {
  from: -TREND_S,
  to: 0,
  isTime: true,
  format: (seconds) => (seconds < 0 ? `−${formatClock(-seconds)}` : 'now'),
};
const BPM_STEP = 20;

interface Props extends Size {
  fromS: number;
  power: ChartPoint[];
  heartRate: ChartPoint[];
}

export function TrendChart({ fromS, power, heartRate, ...size }: Props): ReactNode {
  const ago = (points: ChartPoint[]): ChartPoint[] =>
    points.map((point) => [point[0] - fromS - TREND_S, point[1]]);
  const [low, high] = extent(
    heartRate,
    (point) => point[1] && Math.round(point[1] / BPM_STEP) * BPM_STEP,
  );
  return (
    <LineChart
      {...size}
      label="Power and heart rate over the last two minutes"
      x={AGO}
      y={{ from: 0, to: ceilingFor(max(power, (point) => point[1]) ?? 0), format: formatWhole }}
      rightY={
        low === undefined
          ? undefined
          : { from: low - BPM_STEP, to: high + BPM_STEP, format: formatWhole }
      }
      lines={[
        { points: ago(power), tone: 'brand' },
        { points: ago(heartRate), tone: 'ink', onRightAxis: true },
      ]}
    />
  );
}
