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
  /** The latest stroke. One from before the first record may be of any age. */
  private last: { clockMs: number; arrivalMs: number; tMs: number; heard: boolean } | null = null;
  private wasPaddling = false;
  private tMs = 0;
  private rateSpm: number | null = null;
  private fewestFields = Infinity;

  constructor(emit: (event: MachineEvent) => void) {
    this.strokes = new DerivedStrokes(emit);
  }

  accept(record: ConsoleRecord, arrivalMs: number): void {
    // There is no checksum. A record that is longer than the console's others has a piece too many.
    this.fewestFields = Math.min(this.fewestFields, record.fieldCount);
    if (record.fieldCount > this.fewestFields) return;

    const riseMs = this.followClock(record, arrivalMs);
    const before = this.distance.total;
    this.distance.read(record.distanceM, arrivalMs + this.tMs);

    const speedMps = plausible('speedMps', record.speedMps);
    const rateSpm = (this.rateSpm =
      plausible('rateSpm', record.rateSpm) ?? (record.paddling ? this.rateSpm : null));
    // After a stop the clock jumps over it, so only the metres tell how long the paddling took.
    const byDistanceMs = speedMps ? ((this.distance.total - before) / speedMps) * 1000 : 0;
    const paddledMs =
      this.wasPaddling && riseMs <= STOP_MS ? riseMs : Math.min(riseMs, byDistanceMs);
    const count =
      riseMs > 0 && rateSpm ? Math.max(1, Math.round((paddledMs * rateSpm) / 60_000)) : 0;
    this.wasPaddling = record.paddling;

    this.strokes.advance({ tMs: this.tMs, distanceM: this.distance.total }, null, count, {
      powerW: speedMps && DRAG * speedMps ** 3,
      speedMps,
      rateSpm,
    });
  }

  /**
   * Moves time on, by arrivals while the console's clock stands, and gives that clock's rise.
   * A clock that jumps is garbled, and is ignored. One that stays there has been set anew.
   */
  private followClock(
    { strokeClockMs: clockMs, paddling }: ConsoleRecord,
    arrivalMs: number,
  ): number {
    const last = (this.last ??= { clockMs, arrivalMs, tMs: 0, heard: paddling });
    const jumpMs = clockMs - last.clockMs;
    const waitedMs = arrivalMs - last.arrivalMs;
    const sound = jumpMs > 0 && jumpMs <= waitedMs + (last.heard ? SECONDS.slack * 1000 : 0);
    const stands = jumpMs === 0 || (!sound && last.heard && waitedMs < STOP_MS / 2);
    const passedMs = sound ? jumpMs : waitedMs;
    this.tMs = Math.max(this.tMs, last.tMs + passedMs);
    if (stands) return 0;
    this.last = { clockMs, arrivalMs, tMs: this.tMs, heard: true };
    return passedMs;
  }
}
