import { type Clock, SIDES } from 'drywake-core';
import { KAYAK, type Stroke } from '../athlete.ts';
import { frameOf, type Identity, type Part, SimulatedErgometer } from '../device.ts';
import { REFERENCE, STROKE_LAYOUT } from './protocol.ts';

/** One record a stroke, on a clock that runs on through stops. */
export class ReferenceKayak extends SimulatedErgometer {
  readonly advertises = REFERENCE.service;
  readonly characteristics = [REFERENCE.stroke];
  private stoodMs = 0;
  private lastStrokeAtMs = 0;

  constructor(clock: Clock, identity: Identity) {
    super(clock, identity, KAYAK);
  }

  protected report(): void {
    this.lastStrokeAtMs = this.clock.now();
    this.athlete.onStroke = (stroke) => this.send(stroke);
  }

  private send(stroke: Stroke): void {
    const { counters, effort } = this.athlete;
    // A late timer is not a stop.
    const idleMs = this.clock.now() - this.lastStrokeAtMs - stroke.strokeTimeMs;
    if (counters.strokes === 1) this.stoodMs = 0;
    else if (idleMs > 1000) this.stoodMs += idleMs;
    this.lastStrokeAtMs = this.clock.now();

    const values: Record<string, unknown> = {
      ...stroke,
      seq: counters.strokes,
      side: SIDES.indexOf(stroke.side),
      seconds: (counters.activeMs + this.stoodMs) / 1000,
      distanceM: counters.distanceM,
      speedMps: effort.speedMps,
      hrBpm: this.hrBpm,
      points: stroke.curveN.length,
    };
    const head = Object.entries(STROKE_LAYOUT).map(([name, { per, size }]): Part => [
      Number(values[name]) * per,
      size,
    ]);
    this.notify(REFERENCE.stroke, frameOf([...head, ...stroke.curveN.map((n): Part => [n, 2])]));
  }
}
