import { SPLIT_M, STOP_MS } from '../../analysis/pace.ts';
import { Counter, KCAL, METRES, STROKES } from '../counter.ts';
import { DerivedStrokes } from '../derivedStrokes.ts';
import type { MachineEvent } from '../driver.ts';
import { plausible } from '../plausible.ts';
import { ConsoleClock } from './consoleClock.ts';
import type { RowerData } from './rowerData.ts';

/** A real stroke moves the distance or the power within this time of its count. */
const SIGN_OF_LIFE_MS = 2500;

/** Merges Rower Data frames, whole or split, into one running state and finds the strokes in it. */
export class RowerState {
  private readonly clock = new ConsoleClock();
  private readonly count = new Counter(STROKES);
  private readonly distance = new Counter({ ...METRES, wrapsAt: 2 ** 24 });
  private readonly kcal = new Counter(KCAL);
  private readonly strokes: DerivedStrokes;
  private readonly latest: RowerData = {};
  /** Moves by arrival or the console's time, whichever is faster, as either one can stand still. */
  private passed = { ms: 0, tMs: 0, arrivalMs: 0 };
  private lastStrokeMs: number | null = null;
  private lastLifeMs = -Infinity;
  private doubtedAtMs = -Infinity;
  private distanceM = 0;

  constructor(private readonly emit: (event: MachineEvent) => void) {
    this.strokes = new DerivedStrokes(emit);
  }

  accept(frame: RowerData, arrivalMs: number): void {
    const tMs = this.clock.read(frame.elapsedS, arrivalMs);
    const ms = this.passed.ms + Math.max(tMs - this.passed.tMs, arrivalMs - this.passed.arrivalMs);
    this.passed = { ms, tMs, arrivalMs };

    const counted = this.riseOf(this.count, frame.strokeCount);
    const metres = this.riseOf(this.distance, frame.distanceM);
    this.riseOf(this.kcal, frame.kcal);
    this.distanceM += metres;
    if (counted > 0 || metres > 0) this.clock.noteMovement();
    const powerMoved = Boolean(frame.powerW) && frame.powerW !== this.latest.powerW;
    const { paceS500, powerW, rateSpm } = Object.assign(this.latest, frame);

    if ('hrBpm' in frame) this.emit({ type: 'heartRate', bpm: plausible('bpm', frame.hrBpm) });
    this.strokes.advance(
      { tMs, distanceM: this.distanceM },
      this.kcal.proven ? this.kcal.total : null,
      this.withoutPhantom(counted, metres > 0 || powerMoved),
      {
        powerW: plausible('powerW', powerW),
        speedMps: plausible('speedMps', paceS500 && SPLIT_M / paceS500),
        rateSpm: plausible('rateSpm', rateSpm),
      },
    );
  }

  private riseOf(counter: Counter, raw: number | null | undefined): number {
    const before = counter.total;
    if (typeof raw === 'number') counter.read(raw, this.passed.ms);
    return counter.proven ? counter.total - before : 0;
  }

  /** A WaterRower can count a stroke in a long stop. A lone one waits for the boat to move. */
  private withoutPhantom(counted: number, alive: boolean): number {
    const { ms } = this.passed;
    if (alive) this.lastLifeMs = ms;
    else if (counted === 0) return 0;

    const stopped = this.lastStrokeMs === null || ms - this.lastStrokeMs > STOP_MS;
    const owed = ms - this.doubtedAtMs <= (counted > 0 ? STOP_MS : SIGN_OF_LIFE_MS) ? 1 : 0;
    if (counted + owed === 1 && stopped && ms - this.lastLifeMs > SIGN_OF_LIFE_MS) {
      this.doubtedAtMs = ms;
      return 0;
    }
    this.doubtedAtMs = -Infinity;
    if (counted + owed > 0) this.lastStrokeMs = ms;
    return counted + owed;
  }
}
