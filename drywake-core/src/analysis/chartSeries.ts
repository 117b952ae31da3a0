import { bisector } from 'd3-array';
import type { StrokeRow } from '../model/stroke.ts';
import type { Series } from '../strokes/series.ts';
import { paceAt, RollingPace, STOP_MS } from './pace.ts';
import { Mean } from './tally.ts';

/** Seconds and a value. A null value breaks the line. */
export type ChartPoint = [seconds: number, value: number | null];

/** For each stroke, the pace and rate that the tiles showed. */
export interface RollingFigures {
  paceS500: (number | null)[];
  rateSpm: (number | null)[];
}

export function rollingFigures({ strokes, pauses }: Series, wholeMetres: boolean): RollingFigures {
  const figures: RollingFigures = { paceS500: [], rateSpm: [] };
  const rolling = new RollingPace();
  let passed = 0;
  for (const stroke of strokes) {
    const before = passed;
    while (passed < pauses.length && pauses[passed]!.tMs < stroke.tMs) passed++;
    rolling.add(stroke, wholeMetres, passed > before);
    figures.paceS500.push(paceAt(rolling.speedMps));
    figures.rateSpm.push(rolling.rateSpm);
  }
  return figures;
}

/** Averages `values` into about `count` points, and breaks the line wherever paddling stopped. */
export function thinOut(
  values: readonly (number | null)[],
  timeOf: (index: number) => number,
  count: number,
): ChartPoint[] {
  const points: ChartPoint[] = [];
  const size = Math.ceil(values.length / count);
  let mean = new Mean();
  let first = 0;
  for (let index = 0; index < values.length; index++) {
    mean.add(values[index]!);
    const last = index === values.length - 1;
    const stops = !last && timeOf(index + 1) - timeOf(index) > STOP_MS * 2;
    if (!last && !stops && index - first + 1 < size) continue;
    points.push([(timeOf(first) + timeOf(index)) / 2000, mean.value]);
    if (stops) points.push([timeOf(index) / 1000, null]);
    mean = new Mean();
    first = index + 1;
  }
  return points;
}

const byTime = bisector((stroke: StrokeRow) => stroke.tMs);

/** The index of the stroke nearest to a time. */
export function strokeNear(strokes: readonly StrokeRow[], tMs: number): number {
  return byTime.center(strokes, tMs);
}
