import { STOP_MS } from '../../analysis/pace.ts';
import type { Position } from '../../model/stroke.ts';
import { Counter, METRES, SECONDS, STROKES } from '../counter.ts';
import type { Pm5Record } from './records.ts';

/** A stroke record can trail the timed status by this much. One that is older is a repeat. */
const TRAIL_MS = 1500;

export interface CountedStroke {
  seq: number;
  strokeTimeMs: number;
  /** It may be the second copy of a stroke whose first copy was not heard. */
  unsure: boolean;
}

/** The console's time, distance and count, carried on across its pieces and intervals. */
export class Piece {
  private readonly seconds = new Counter(SECONDS);
  private readonly metres = new Counter(METRES);
  private readonly count = new Counter(STROKES);
  private lastArrivalMs = 0;
  /** Time rowed while the console's clock stood or had stepped back, as it does in rests. */
  private extraMs = 0;
  private lastStrokeMs = -Infinity;
  private stoodAtMs = -Infinity;
  private restarted = false;

  get position(): Position {
    return { tMs: this.toMs(this.seconds.total), distanceM: this.metres.total };
  }

  moveTo({ elapsedS, distanceM }: Omit<Pm5Record<0x31>, 'id'>, arrivalMs: number): void {
    const before = this.position;
    const clockRan = this.seconds.read(elapsedS, arrivalMs);
    this.metres.read(distanceM, arrivalMs + this.position.tMs);
    if (!clockRan && this.metres.total > before.distanceM) {
      this.extraMs += Math.min(TRAIL_MS, arrivalMs - this.lastArrivalMs);
    }
    this.lastArrivalMs = arrivalMs;
  }

  status(record: Pm5Record<0x31>, arrivalMs: number): void {
    const before = this.position;
    const waited = arrivalMs - this.lastArrivalMs;
    this.moveTo(record, arrivalMs);
    const stands = this.metres.totalAt(record.distanceM) === before.distanceM;
    if (stands && waited >= 90) this.stoodAtMs = this.position.tMs;
  }

  /** Null for the second copy of a stroke, a marker of a restart, and anything garbled. */
  stroke(record: Pm5Record<0x35>, arrivalMs: number): CountedStroke | null {
    this.moveTo(record, arrivalMs);
    if (record.strokeCount === 0) {
      this.restarted = true;
      return null;
    }
    const tMs = this.toMs(this.seconds.totalAt(record.elapsedS));
    if (Math.abs(this.position.tMs - tMs) > TRAIL_MS) return null;

    const first = record.strokeCount === 1;
    const before = this.count.total;
    if (first && (this.restarted || this.count.totalAt(1) < before)) this.count.restart();
    this.restarted = false;
    this.count.read(record.strokeCount, arrivalMs + tMs);
    if (this.count.total === before) return null;

    const follows = this.count.total === before + 1;
    const strokeTimeMs = first ? record.elapsedS * 1000 : this.timeOf(record, tMs, follows);
    this.lastStrokeMs = follows ? tMs : -Infinity;
    return { seq: this.count.total, strokeTimeMs, unsure: !follows };
  }

  private timeOf(record: Pm5Record<0x35>, tMs: number, follows: boolean): number {
    if (follows && tMs - this.lastStrokeMs <= STOP_MS) return tMs - this.lastStrokeMs;
    const driveMs = record.driveTimeS * 1000;
    const cycleMs = Math.min(STOP_MS, driveMs + record.recoveryTimeS * 1000);
    return Math.max(driveMs, Math.min(cycleMs, tMs - this.stoodAtMs));
  }

  private toMs(seconds: number): number {
    return Math.round(seconds * 1000 + this.extraMs);
  }
}
