import { nice, range, ticks } from 'd3-array';
import { scaleLinear } from 'd3-scale';

export interface Axis {
  from: number;
  to: number;
  format(value: number): string;
  /** Its values are seconds, so its ticks fall on round times. */
  isTime?: boolean;
}

const TIME_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600];

/** The plot's distance from the chart's edges. */
export const MARGIN = { left: 40, right: 20, top: 8, bottom: 20 };

export function scaleOf(
  { from, to }: Pick<Axis, 'from' | 'to'>,
  start: number,
  end: number,
): ReturnType<typeof scaleLinear<number>> {
  return scaleLinear([from, to], [start, end]).clamp(true);
}

export function ticksOf({ from, to, isTime }: Axis, count: number): number[] {
  const [least, most] = [Math.min(from, to), Math.max(from, to)];
  if (!isTime) return ticks(least, most, count);
  const widest = (most - least) / count;
  const step = TIME_STEPS_S.find((seconds) => seconds >= widest) ?? Math.ceil(widest / 3600) * 3600;
  return range(Math.ceil(least / step) * step, most + 1e-9, step);
}

/** A round top for an axis from zero, in steps so coarse that it seldom moves. */
export function ceilingFor(most: number): number {
  return nice(0, Math.max(50, most), 4)[1];
}
