import { Counter, KCAL } from '../counter.ts';
import type { Cancel, DriverHost, MachineStroke } from '../driver.ts';
import { plausible } from '../plausible.ts';
import { toForceCurve } from './forceCurve.ts';
import { Piece } from './piece.ts';
import { NEWTONS_PER_LBF, type Pm5Record } from './records.ts';

/** How long a stroke waits for its power and its curve, which follow it in other packets. */
const JOIN_MS = 400;
/** A piece this young when first heard is taken from its zero. */
const FIRST_DRIVE_S = 2;

interface HeldStroke {
  stroke: MachineStroke;
  count: number;
  unsure: boolean;
  hasPower: boolean;
  hasCurve: boolean;
  cancel: Cancel;
}

/** Joins a PM5's records into strokes and progress. */
export class Monitor {
  /** First-generation monitors send no curve, so there is none to wait for. */
  sendsCurves = false;
  private readonly piece = new Piece();
  private readonly kcal = new Counter(KCAL);
  private effort: Pm5Record<0x32> | null = null;
  private power: Pm5Record<0x36> | null = null;
  private held: HeldStroke | null = null;
  private heard = false;

  constructor(private readonly host: DriverHost) {}

  accept(record: Pm5Record): void {
    const arrivalMs = this.host.clock.now();
    if (!this.heard && 'elapsedS' in record) {
      this.heard = true;
      if (record.elapsedS <= FIRST_DRIVE_S && record.distanceM <= 10) this.emitProgress();
    }
    switch (record.id) {
      case 0x31:
        this.piece.status(record, arrivalMs);
        return this.emitProgress();
      case 0x32:
        this.effort = record;
        return this.host.emit({ type: 'heartRate', bpm: plausible('bpm', record.hrBpm) });
      case 0x33:
        return this.acceptKcal(record.kcal, arrivalMs);
      case 0x35:
        return this.acceptStroke(record, arrivalMs);
      case 0x36:
        this.power = record;
        return this.join();
    }
  }

  /** A curve carries no stroke number. It belongs to the stroke that is waiting. */
  acceptCurve(pointsLbf: number[]): void {
    if (!this.held) return;
    this.held.stroke.forceCurve = toForceCurve(pointsLbf);
    this.held.hasCurve = true;
    this.join();
  }

  /** Emits the waiting stroke with what it has. */
  release(): void {
    const { held } = this;
    if (!held) return;
    this.held = null;
    held.cancel();
    if (held.hasPower || !held.unsure) this.host.emit(held.stroke);
    this.emitProgress();
  }

  private acceptKcal(kcal: number, arrivalMs: number): void {
    const { total, proven } = this.kcal;
    this.kcal.read(kcal, arrivalMs + this.piece.position.tMs);
    if (this.kcal.total > total || this.kcal.proven !== proven) this.emitProgress();
  }

  private acceptStroke(record: Pm5Record<0x35>, arrivalMs: number): void {
    if (this.held && this.held.count !== record.strokeCount) this.release();
    const counted = this.piece.stroke(record, arrivalMs);
    if (!counted) return this.emitProgress();
    this.release();
    this.held = {
      count: record.strokeCount,
      unsure: counted.unsure,
      hasPower: false,
      hasCurve: !this.sendsCurves,
      cancel: this.host.clock.after(JOIN_MS, () => this.release()),
      stroke: {
        type: 'stroke',
        seq: counted.seq,
        side: 'none',
        ...this.piece.position,
        strokeTimeMs: counted.strokeTimeMs,
        driveTimeMs: record.driveTimeS * 1000 || null,
        peakForceN: plausible('forceN', record.peakForceLbf * NEWTONS_PER_LBF) || null,
        powerW: null,
        speedMps: plausible('speedMps', this.effort?.speedMps),
        rateSpm: plausible('rateSpm', this.effort?.rateSpm),
        forceCurve: [],
      },
    };
    this.join();
  }

  private join(): void {
    const { held, power } = this;
    if (!held) return;
    if (power?.strokeCount === held.count) {
      held.stroke.powerW = plausible('powerW', power.powerW);
      held.hasPower = true;
      this.power = null;
    }
    if (held.hasPower && held.hasCurve) this.release();
  }

  /** Progress waits behind a held stroke, so that time never falls. */
  private emitProgress(): void {
    if (this.held || !this.heard) return;
    const kcal = this.kcal.proven ? this.kcal.total : null;
    this.host.emit({ type: 'progress', ...this.piece.position, kcal });
  }
}
