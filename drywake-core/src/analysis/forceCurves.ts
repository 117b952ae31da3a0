import { MAX_CURVE_POINTS, SIDES, type Side } from '../model/stroke.ts';

const FEWEST_POINTS = 5;

export interface SidedCurve {
  side: Side;
  points: number[];
}

export function isDrawable(points: readonly number[]): boolean {
  return points.length >= FEWEST_POINTS;
}

/** The same shape over `count` evenly spaced points. */
export function resample(points: readonly number[], count: number): readonly number[] {
  if (points.length === count) return points;
  const resampled: number[] = [];
  const stride = (points.length - 1) / (count - 1);
  for (let index = 0; index < count; index++) {
    const before = Math.min(Math.floor(index * stride), points.length - 2);
    const from = points[before]!;
    resampled.push(from + (index * stride - before) * (points[before + 1]! - from));
  }
  return resampled;
}

/** The mean force over normalised drive time, for each side. */
export class CurveAverages {
  private readonly totals: Partial<Record<Side, { sums: number[]; count: number }>> = {};

  add(side: Side, points: readonly number[]): void {
    if (!isDrawable(points)) return;
    const total = (this.totals[side] ??= { sums: Array(MAX_CURVE_POINTS).fill(0), count: 0 });
    const even = resample(points, MAX_CURVE_POINTS);
    for (let index = 0; index < MAX_CURVE_POINTS; index++) total.sums[index]! += even[index]!;
    total.count++;
  }

  get curves(): SidedCurve[] {
    return SIDES.flatMap((side) => {
      const total = this.totals[side];
      return total ? [{ side, points: total.sums.map((sum) => sum / total.count) }] : [];
    });
  }
}
