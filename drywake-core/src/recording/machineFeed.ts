import { STOP_MS } from '../analysis/pace.ts';
import type { MachineReading } from '../machines/driver.ts';
import type { Position } from '../model/stroke.ts';
import { Trail } from './trail.ts';

/** More than one step of the coarsest odometer. */
const COASTING_M = 10;
/** A machine that reports progress is never quiet for this long while it moves. */
const QUIET_MS = 2000;

/** What has changed since the reading before. */
export interface Change {
  metres: number;
  /** The time in which those metres were made. */
  spanMs: number;
  /** The same time if the counters show work that was not heard, and otherwise zero. */
  unheardMs: number;
  kcal: number | null;
}

/** Turns one machine's totals into changes. */
export class MachineFeed {
  private readonly trail = new Trail();
  private newestSeq = -Infinity;
  private countedSeq: number | null = null;
  private kcal: number | null = null;

  constructor(private readonly derivedStrokes: boolean) {}

  /** False for a stroke that is repeated or out of order. */
  admits(reading: MachineReading): boolean {
    if (reading.type === 'progress') return true;
    if (reading.seq <= this.newestSeq) return false;
    this.newestSeq = reading.seq;
    return true;
  }

  /** With `afresh`, a stroke is measured from where it began and not from the reading before. */
  take(reading: MachineReading, phoneMs: number, speedMps: number | null, afresh: boolean): Change {
    const { last } = this.trail;
    let made: Position = { tMs: 0, distanceM: 0 };
    let unheard = false;
    if (reading.type === 'stroke' && (afresh || !last)) {
      made = this.trail.getStrokeSpan(reading, this.derivedStrokes);
    } else if (last) {
      made = {
        tMs: reading.tMs - last.tMs,
        distanceM: Math.max(0, reading.distanceM - last.distanceM),
      };
      unheard = this.showsUnheardWork(reading, made, speedMps);
      if (reading.type === 'stroke' && !unheard)
        made.tMs = Math.min(made.tMs, reading.strokeTimeMs);
    }

    this.trail.add(reading, phoneMs);
    let kcal: number | null = null;
    if (reading.type === 'stroke') {
      this.countedSeq = reading.seq;
    } else if (reading.kcal !== null) {
      kcal = reading.kcal - (this.kcal ?? reading.kcal);
      this.kcal = reading.kcal;
    }
    return { metres: made.distanceM, spanMs: made.tMs, unheardMs: unheard ? made.tMs : 0, kcal };
  }

  private showsUnheardWork(
    reading: MachineReading,
    made: Position,
    speedMps: number | null,
  ): boolean {
    if (reading.type === 'stroke') {
      const strokes = reading.seq - (this.countedSeq ?? reading.seq);
      return strokes > 1 && made.tMs <= strokes * STOP_MS;
    }
    // Without a count, it takes more metres than a flywheel gives as it runs down.
    const runDownM = ((speedMps ?? 0) * Math.min(made.tMs * 0.7, STOP_MS)) / 1000;
    return made.tMs > QUIET_MS && made.distanceM > Math.max(COASTING_M, runDownM);
  }
}
