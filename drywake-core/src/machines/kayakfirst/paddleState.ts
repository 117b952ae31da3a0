import { STOP_MS } from '../../analysis/pace.ts';
import { Counter, METRES, SECONDS } from '../counter.ts';
import { DerivedStrokes } from '../derivedStrokes.ts';
import type { MachineEvent } from '../driver.ts';
import { plausible } from '../plausible.ts';
import type { ConsoleRecord } from './messages.ts';

/** The console reports no power. This many watts per (m/s)³ is the estimate. */
const DRAG = 3.45;

/** Finds strokes in polled records. There is no count, only the rate and the latest stroke's time. */
export class PaddleState {
  private readonly distance = new Counter(METRES);
  private readonly strokes: DerivedStrokes;
  private last: { clockMs: number; arrivalMs: number } | null = null;
  private wasPaddling = false;
  private tMs = 0;

  constructor(emit: (event: MachineEvent) => void) {
    this.strokes = new DerivedStrokes(emit);
  }

  accept(record: ConsoleRecord, arrivalMs: number): void {
    const riseMs = this.clockRise(record.strokeClockMs, arrivalMs);
    this.tMs += riseMs;
    const before = this.distance.total;
    this.distance.read(record.distanceM, arrivalMs + this.tMs);

    const speedMps = plausible('speedMps', record.speedMps);
    const rateSpm = plausible('rateSpm', record.rateSpm);
    // After a stop the clock jumps over it, so only the metres tell how long the paddling took.
    const byDistanceMs = speedMps ? ((this.distance.total - before) / speedMps) * 1000 : 0;
    const paddledMs = this.wasPaddling && riseMs <= STOP_MS ? riseMs : Math.min(riseMs, byDistanceMs);
    const count = riseMs > 0 && rateSpm ? Math.max(1, Math.round((paddledMs * rateSpm) / 60_000)) : 0;
    this.wasPaddling = record.paddling;

    this.strokes.advance({ tMs: this.tMs, distanceM: this.distance.total }, null, count, {
      powerW: speedMps && DRAG * speedMps ** 3,
      speedMps,
      rateSpm,
    });
  }

  /** A clock that jumps is garbled, and is ignored. One that stays there has been set anew. */
  private clockRise(clockMs: number, arrivalMs: number): number {
    this.last ??= { clockMs, arrivalMs };
    const riseMs = clockMs - this.last.clockMs;
    const waitedMs = arrivalMs - this.last.arrivalMs;
    const sound = riseMs > 0 && riseMs <= waitedMs + SECONDS.slack * 1000;
    if (riseMs === 0 || (!sound && waitedMs < STOP_MS / 2)) return 0;
    this.last = { clockMs, arrivalMs };
    return sound ? riseMs : waitedMs;
  }
}
