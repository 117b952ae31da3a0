import { quantile } from 'd3-array';
import {
  type ChartPoint,
  formatClock,
  formatTenths,
  formatWhole,
  powerUnit,
  type RollingFigures,
  type Series,
  type SessionSummary,
  thinOut,
} from 'drywake-core';
import type { Axis } from '../charts/axis';

const POINTS = 160;

/** One measure over a whole session. */
export interface Trace {
  title: string;
  unit: string;
  points: ChartPoint[];
  axis: Axis;
  textAt(strokeIndex: number): string;
}

/** The range leaves out the wildest few points, so that a slow start does not flatten the rest. */
function rangeOf(points: ChartPoint[]): [number, number] {
  const [least = 0, most = 0] = [0.01, 0.99].map((share) =>
    quantile(points, share, (point) => point[1]),
  );
  const margin = Math.max((most - least) * 0.15, most * 0.04, 2);
  return [Math.max(0, least - margin), most + margin];
}

/** The measures that the session has any values for. */
export function tracesOf(
  summary: SessionSummary,
  { strokes, heartRate }: Series,
  rolling: RollingFigures,
): Trace[] {
  const overStrokes = (values: (number | null)[]): ChartPoint[] =>
    thinOut(values, (index) => strokes[index]!.tMs, POINTS);

  function trace(
    title: string,
    unit: string,
    values: (number | null)[],
    points: ChartPoint[] = overStrokes(values),
  ): Trace {
    const [from, to] = rangeOf(points);
    return {
      title,
      unit,
      points,
      axis: { from, to, format: formatWhole },
      textAt: (index) => formatWhole(values[index] ?? null),
    };
  }

  const pace = trace('Pace', '/500 m', rolling.paceS500);
  const eachSecond =
    heartRate.length > 0 ? thinOut(heartRate, (second) => second * 1000, POINTS) : undefined;
  const traces: Trace[] = [
    {
      ...pace,
      // Faster is higher.
      axis: { from: pace.axis.to, to: pace.axis.from, format: formatClock, isTime: true },
      textAt: (index) => formatTenths(rolling.paceS500[index] ?? null),
    },
    trace(
      'Power',
      powerUnit(summary),
      strokes.map(({ powerW }) => powerW),
    ),
    trace('Stroke rate', 'spm', rolling.rateSpm),
    trace(
      'Heart rate',
      'bpm',
      strokes.map(({ hrBpm }) => hrBpm),
      eachSecond,
    ),
  ];
  return traces.filter(({ points }) => points.some((point) => point[1] !== null));
}
