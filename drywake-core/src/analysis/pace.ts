import type { StrokeRow } from '../model/stroke.ts';

/** This long without a stroke is a stop. */
export const STOP_MS = 5000;
export const SPLIT_M = 500;

const WINDOW_STROKES = 3;
/** Whole metres need this much distance under them for the pace to be within 4%. */
const WHOLE_METRE_WINDOW_M = 25;
const LONGEST_WINDOW_STROKES = 64;

export function paceAt(speedMps: number | null): number | null {
  return speedMps ? SPLIT_M / speedMps : null;
}

export function paceOver(durationMs: number, distanceM: number): number | null {
  return distanceM > 0 && durationMs > 0 ? (durationMs / 1000) * (SPLIT_M / distanceM) : null;
}

export function rateOver(durationMs: number, strokes: number): number | null {
  return durationMs > 0 && strokes > 0 ? (strokes * 60_000) / durationMs : null;
}

/** Speed and rate over the last few strokes, never across a stop. Tiles and charts both use it. */
export class RollingPace {
  speedMps: number | null = null;
  rateSpm: number | null = null;
  private recent: StrokeRow[] = [];

  add(stroke: StrokeRow, wholeMetres: boolean, afterPause: boolean): void {
    const previous = this.recent.at(-1);
    if (afterPause || (previous && stroke.tMs - previous.tMs > STOP_MS)) this.recent = [];
    this.recent.push(stroke);
    if (this.recent.length > LONGEST_WINDOW_STROKES) this.recent.shift();

    this.speedMps = wholeMetres
      ? (stroke.speedMps ?? this.measureSpeed(stroke, WHOLE_METRE_WINDOW_M))
      : this.measureSpeed(stroke, 0);
    this.rateSpm = (wholeMetres ? stroke.rateSpm : null) ?? this.measureRate();
  }

  private measureSpeed(last: StrokeRow, leastM: number): number | null {
    for (let index = Math.max(0, this.recent.length - 1 - WINDOW_STROKES); index >= 0; index--) {
      const first = this.recent[index]!;
      const metres = last.distanceM - first.distanceM;
      if (metres >= leastM && last.tMs > first.tMs) return (metres * 1000) / (last.tMs - first.tMs);
    }
    return null;
  }

  /** Leaves out the first stroke of a run, whose time has no recovery before it. */
  private measureRate(): number | null {
    let sum = 0;
    let count = 0;
    for (let index = this.recent.length - 1; index > 0 && count < WINDOW_STROKES; index--) {
      const { strokeTimeMs } = this.recent[index]!;
      if (strokeTimeMs === 0) continue;
      sum += 60_000 / strokeTimeMs;
      count++;
    }
    return count > 0 ? sum / count : null;
  }
}
