import { STOP_MS } from '../analysis/pace.ts';
import type { Position } from '../model/stroke.ts';
import type { MachineEvent, MachineStroke } from './driver.ts';

/** Strokes that span more than this between two frames were made while nothing was heard. */
const UNHEARD_MS = 3000;

type Effort = Pick<MachineStroke, 'powerW' | 'speedMps' | 'rateSpm'>;

/** Makes stroke records for a machine that sends only running totals. */
export class DerivedStrokes {
  private seq = 0;
  private last: Position | null = null;
  private lastStrokeMs = -Infinity;

  constructor(private readonly emit: (event: MachineEvent) => void) {}

  /** Emits the `count` strokes made on the way to `now`, then the progress itself. */
  advance(now: Position, kcal: number | null, count: number, effort: Effort): void {
    if (this.last && count > 0) this.share(this.last, now, count, effort);
    this.last = now;
    this.emit({ type: 'progress', tMs: now.tMs, distanceM: now.distanceM, kcal });
  }

  private share(from: Position, to: Position, count: number, effort: Effort): void {
    const spanMs = to.tMs - from.tMs;
    const sinceStrokeMs = (to.tMs - this.lastStrokeMs) / count;
    const measuredMs = sinceStrokeMs <= STOP_MS ? sinceStrokeMs : spanMs / count;
    const strokeTimeMs = Math.min(STOP_MS, effort.rateSpm ? 60_000 / effort.rateSpm : measuredMs);
    const spacingMs = Math.min(strokeTimeMs, spanMs / count);
    // Of unheard strokes only the latest is known. The jump in `seq` tells the recorder of the rest.
    const known = Math.min(spanMs, count * strokeTimeMs) > UNHEARD_MS ? 1 : count;

    this.seq += count;
    this.lastStrokeMs = to.tMs;
    for (let back = known - 1; back >= 0; back--) {
      this.emit({
        type: 'stroke',
        seq: this.seq - back,
        side: 'none',
        tMs: to.tMs - back * spacingMs,
        distanceM: to.distanceM - (back * (to.distanceM - from.distanceM)) / count,
        strokeTimeMs,
        driveTimeMs: null,
        peakForceN: null,
        forceCurve: [],
        ...effort,
      });
    }
  }
}
