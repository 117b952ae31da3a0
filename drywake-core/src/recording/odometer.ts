import { STOP_MS } from '../analysis/pace.ts';
import type { Pause } from '../model/session.ts';
import { MAX_SESSION_MS } from '../model/stroke.ts';
import type { Course } from './course.ts';

/** What one reading adds. */
export interface Movement {
  /** Its place on the timeline. */
  atMs: number;
  metres: number;
  isStroke: boolean;
  /** For how long before it the paddler worked without being heard. */
  unheardMs: number;
}

/**
 * The rules of the session's clock. Only readings and the paddler's taps move the course. What time
 * alone does, such as an auto-pause, is a projection, so a reading that comes late can undo it.
 */
export class Odometer {
  /** The speed of the last strokes. Metres made in a stop are timed by it. */
  speedMps: number | null = null;
  /** Until this place on the timeline the clock runs unheard, because the link is down. */
  runsUnheardUntil = -Infinity;
  /** The timeline less the session's clock. It grows with each pause. */
  private offsetMs: number | null = null;
  private lastStrokeMs = 0;
  /** Metres that wait for their time: made in a stop, or reported with no time at all. */
  private owedM = 0;

  constructor(
    private readonly course: Course,
    private readonly neverPauses: boolean,
    private readonly onPause: (pause: Pause) => void,
  ) {}

  /** The clock goes on from its present value at `atMs`. */
  runFrom(atMs: number): void {
    const { tMs } = this.course;
    const pausedMs = atMs - tMs - (this.offsetMs ?? Infinity);
    if (pausedMs >= 1) {
      this.onPause({
        tMs: Math.round(tMs),
        durationMs: Math.round(Math.min(pausedMs, MAX_SESSION_MS)),
      });
    }
    this.offsetMs = atMs - tMs;
    this.lastStrokeMs = tMs;
    this.runsUnheardUntil = -Infinity;
  }

  /** Whether it ended a stop. */
  move({ atMs, metres, isStroke, unheardMs }: Movement): boolean {
    if (metres === 0 && !isStroke) return false;
    const stopped = this.hasStopped(atMs - unheardMs);
    if (stopped && unheardMs > 0) {
      this.settle(atMs - unheardMs);
      this.runFrom(atMs - unheardMs);
    } else if (stopped) {
      this.owedM += metres;
      if (!isStroke) return false;
      const idled = this.course.idledTo(this.limits().floorMs);
      const takenMs = this.timeOwed(this.clockAt(atMs) - idled.tMs);
      this.course.advance(idled.tMs, idled.distanceM);
      this.runFrom(atMs - takenMs);
      metres = 0;
    }

    const tMs = this.clockAt(atMs);
    this.owedM += metres;
    if (tMs > this.course.tMs) {
      const idleMs = tMs - this.course.tMs;
      // After sitting through a rest, the metres were made just now and not all through it.
      if (idleMs > STOP_MS && unheardMs === 0) {
        this.course.advance(tMs - this.timeOwed(idleMs), this.course.distanceM);
      }
      this.payOwed(tMs);
    }
    if (isStroke || unheardMs > 0) this.lastStrokeMs = this.course.tMs;
    return stopped;
  }

  hasStopped(atMs: number): boolean {
    return this.clockAt(atMs) > this.limits().stopMs;
  }

  isPastEnd(atMs: number): boolean {
    return this.course.complete && this.clockAt(atMs) > this.course.tMs + 1;
  }

  /** The course as the screen shows it: running on between readings, and put back in a stop. */
  shownAt(atMs: number): Course {
    const runs = !this.hasStopped(atMs) || atMs < this.runsUnheardUntil;
    return this.course.idledTo(runs ? this.clockAt(atMs) : this.limits().floorMs);
  }

  /** The time that is certain to count, whatever comes next. */
  firmMsAt(atMs: number): number {
    return Math.max(this.course.tMs, Math.min(this.clockAt(atMs), this.limits().floorMs));
  }

  /** Whether the last step has run out and no reading is still due that would place its end. */
  hasRunOut(atMs: number): boolean {
    const awaitsReading =
      this.clockAt(atMs) - this.course.tMs <= STOP_MS || atMs < this.runsUnheardUntil;
    return !awaitsReading && this.course.idledTo(this.firmMsAt(atMs)).complete;
  }

  /** Brings the course up to the firm time, as for a pause. A rest keeps the part that is sat. */
  settle(atMs: number): void {
    this.settleAt(this.firmMsAt(atMs), atMs);
  }

  /** Brings the course to the last metre counted, or the last step change if that is later. */
  finish(atMs: number): void {
    this.settleAt(this.course.idledTo(this.firmMsAt(atMs)).stepStart.tMs, atMs);
  }

  private settleAt(tMs: number, atMs: number): void {
    this.course.advance(tMs, this.course.distanceM);
    if (this.owedM === 0) return;
    this.payOwed(
      this.course.tMs + Math.max(1, this.timeOwed(this.clockAt(atMs) - this.course.tMs)),
    );
  }

  private payOwed(tMs: number): void {
    this.course.advance(tMs, this.course.distanceM + this.owedM);
    this.owedM = 0;
  }

  private timeOwed(gapMs: number): number {
    return Math.min(gapMs, this.speedMps ? (this.owedM / this.speedMps) * 1000 : STOP_MS);
  }

  private clockAt(atMs: number): number {
    return this.offsetMs === null ? this.course.tMs : atMs - this.offsetMs;
  }

  /** With no further reading: when the clock would stop, and what it would be put back to. */
  private limits(): { stopMs: number; floorMs: number } {
    if (this.neverPauses) return { stopMs: Infinity, floorMs: Infinity };
    const { steps, done, stepStart } = this.course;
    let stopMs = Math.max(this.lastStrokeMs, stepStart.tMs) + STOP_MS;
    let floorMs = this.course.tMs;
    let endMs = stepStart.tMs;
    for (let index = done.length; steps[index]?.target === 'time'; index++) {
      endMs += steps[index]!.value * 1000;
      const reached = endMs <= Math.max(stopMs, this.clockAt(this.runsUnheardUntil));
      if (steps[index]!.kind === 'work' && !reached) break;
      floorMs = endMs;
      stopMs = endMs + STOP_MS;
    }
    return { stopMs, floorMs };
  }
}
