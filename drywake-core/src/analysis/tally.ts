import type { StrokeRow } from '../model/stroke.ts';

/** A weighted mean that skips what was not reported. */
export class Mean {
  sum = 0;
  private weight = 0;

  add(value: number | null, weight: number = 1): void {
    if (value === null) return;
    this.sum += value * weight;
    this.weight += weight;
  }

  get value(): number | null {
    return this.weight > 0 ? this.sum / this.weight : null;
  }
}

/** Power, balance and calories over a run of strokes, at a fixed cost for each. */
export class StrokeTally {
  count = 0;
  private readonly power = new Mean();
  private readonly sides = { L: new Mean(), R: new Mean() };

  add({ side, powerW, strokeTimeMs }: StrokeRow): void {
    this.count++;
    this.power.add(powerW, strokeTimeMs);
    if (side !== 'none') this.sides[side].add(powerW, strokeTimeMs);
  }

  get avgPowerW(): number | null {
    return this.power.value;
  }

  /** From each side's mean power, so that an odd number of strokes does not tip it. */
  get balanceLeftPct(): number | null {
    const left = this.sides.L.value ?? 0;
    const both = left + (this.sides.R.value ?? 0);
    return both > 0 ? (100 * left) / both : null;
  }

  /** Work at 25% efficiency, plus a resting rate that scales with body weight. */
  kcal(durationMs: number, weightKg: number): number {
    return this.power.sum / 1000 / 4184 / 0.25 + (0.3 * (durationMs / 60_000) * weightKg) / 75;
  }
}
