import { endOfStep } from '../analysis/distanceCurve.ts';
import { roundTo } from '../format/figures.ts';
import type { StepRecord } from '../model/session.ts';
import type { Position } from '../model/stroke.ts';
import type { Step } from '../model/workout.ts';

/** Sums of floats may fall this short of a boundary that they have truly reached. */
const HAIR = 1e-6;

/** The session's position, and its way through the steps. A step ends exactly on its target. */
export class Course implements Position {
  tMs = 0;
  distanceM = 0;
  /** Replaced, never changed, so that a copy of the course costs nothing. */
  done: readonly StepRecord[] = [];
  private strokesInStep = 0;
  private rested: Position = { tMs: 0, distanceM: 0 };

  constructor(readonly steps: readonly Step[]) {}

  get step(): Step | undefined {
    return this.steps[this.done.length];
  }

  get complete(): boolean {
    return this.steps.length > 0 && !this.step;
  }

  get stepStart(): Position {
    return endOfStep(this.done.at(-1));
  }

  /** The position with the rests cut out. */
  get work(): Position {
    const { tMs, distanceM } = this.step?.kind === 'rest' ? this.stepStart : this;
    return { tMs: tMs - this.rested.tMs, distanceM: distanceM - this.rested.distanceM };
  }

  /** Seconds, metres or strokes to the end of the step. */
  leftOf({ target, value }: Step): number {
    if (target === 'strokes') return value - this.strokesInStep;
    return target === 'time'
      ? value - (this.tMs - this.stepStart.tMs) / 1000
      : value - (this.distanceM - this.stepStart.distanceM);
  }

  /** Moves in a straight line, ending each step on the way, and stops where the last one ends. */
  advance(tMs: number, distanceM: number): void {
    for (let step = this.step; step && step.target !== 'strokes'; step = this.step) {
      const made = step.target === 'time' ? (tMs - this.tMs) / 1000 : distanceM - this.distanceM;
      const left = this.leftOf(step);
      if (made <= 0 || made < left - HAIR) break;
      const share = Math.min(1, left / made);
      this.tMs += share * (tMs - this.tMs);
      this.distanceM += share * (distanceM - this.distanceM);
      this.endStep();
    }
    if (this.complete) return;
    this.tMs = Math.max(this.tMs, tMs);
    this.distanceM = Math.max(this.distanceM, distanceM);
  }

  /** Where the course would be after time alone had passed. */
  idledTo(tMs: number): Course {
    const copy = Object.assign(new Course(this.steps), this);
    copy.advance(tMs, this.distanceM);
    return copy;
  }

  countStroke(): void {
    if (this.step?.target !== 'strokes' || Math.round(this.tMs) <= this.stepStart.tMs) return;
    if (++this.strokesInStep >= this.step.value) this.endStep();
  }

  /** Ends the current step where the course is now. */
  endStep(): void {
    const { step, stepStart, rested } = this;
    if (!step) return;
    const endMs = Math.round(this.tMs);
    const endM = roundTo(this.distanceM, 1000);
    if (step.kind === 'rest') {
      this.rested = {
        tMs: rested.tMs + endMs - stepStart.tMs,
        distanceM: rested.distanceM + endM - stepStart.distanceM,
      };
    }
    this.done = [...this.done, { ...step, endMs, endM }];
    this.strokesInStep = 0;
  }
}
