import { type Clock, NEWTONS_PER_LBF, pm5Uuid } from 'drywake-core';
import { every } from '../clock/virtualClock.ts';
import { ROWING, type Stroke } from './athlete.ts';
import { frameOf, type Identity, type Part, SimulatedErgometer } from './device.ts';

const POINTS_PER_PACKET = 9;

/** A Concept2 monitor in Just Row: timed status, each stroke twice, and the curve in packets. */
export class Pm5 extends SimulatedErgometer {
  readonly advertises = pm5Uuid(0);
  readonly characteristics = [0x31, 0x32, 0x33, 0x35, 0x36, 0x3d].map(pm5Uuid);

  constructor(clock: Clock, identity: Identity) {
    super(clock, identity, ROWING);
  }

  protected report(): void {
    every(this.clock, 500, () => this.sendStatus());
    this.athlete.onStroke = (stroke) => {
      const count = this.athlete.counters.strokes;
      this.sendStroke(stroke, count);
      this.send(0x36, 15, [
        [stroke.powerW, 2],
        [0, 2],
        [count, 2],
      ]);
      this.sendCurve(stroke.curveN);
      this.clock.after(stroke.strokeTimeMs - stroke.driveTimeMs, () => {
        if (this.athlete.counters.strokes === count) this.sendStroke(stroke, count);
      });
    };
  }

  private sendStatus(): void {
    const { counters, effort, position } = this.athlete;
    this.send(0x31, 19, [[position.distanceM * 10, 3]]);
    this.send(0x32, 17, [
      [effort.speedMps * 1000, 2],
      [effort.rateSpm, 1],
      [this.hrBpm, 1],
    ]);
    this.send(0x33, 20, [
      [0, 3],
      [Math.floor(counters.kcal), 2],
    ]);
  }

  private sendStroke({ strokeTimeMs, driveTimeMs, peakForceN }: Stroke, count: number): void {
    this.send(0x35, 20, [
      [this.athlete.position.distanceM * 10, 3],
      [140, 1],
      [driveTimeMs / 10, 1],
      [(strokeTimeMs - driveTimeMs) / 10, 2],
      [0, 2],
      [(peakForceN / NEWTONS_PER_LBF) * 10, 2],
      [0, 4],
      [count, 2],
    ]);
  }

  private sendCurve(curveN: number[]): void {
    const points = [0, ...curveN, 0, 0].map((newtons): Part => [newtons / NEWTONS_PER_LBF, 2]);
    const packets = Math.ceil(points.length / POINTS_PER_PACKET);
    for (let index = 0; index < packets; index++) {
      const some = points.splice(0, POINTS_PER_PACKET);
      this.notify(pm5Uuid(0x3d), frameOf([[packets * 16 + some.length, 1], [index, 1], ...some]));
    }
  }

  /** Every record starts with the elapsed time. What follows `parts` is left at zero. */
  private send(id: number, length: number, parts: Part[]): void {
    const frame = new Uint8Array(length);
    frame.set(frameOf([[this.athlete.position.activeMs / 10, 3], ...parts]));
    this.notify(pm5Uuid(id), frame);
  }
}
