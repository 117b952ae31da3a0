import { type Clock, FTMS } from 'drywake-core';
import { every } from '../clock/virtualClock.ts';
import { KAYAK } from './athlete.ts';
import { frameOf, type Identity, SimulatedErgometer } from './device.ts';

/** Rate and count, distance, pace, power, energy, heart rate and elapsed time. */
const FLAGS = 0x0b2c;

/** Sends its totals twice a second, and its stale last values when nobody paddles. */
export class FtmsKayak extends SimulatedErgometer {
  readonly advertises = FTMS.service;
  readonly characteristics = [FTMS.rowerData];
  /** The rate that the next frame shows in place of the true one. */
  spikeSpm: number | null = null;

  constructor(clock: Clock, identity: Identity) {
    super(clock, identity, KAYAK);
  }

  protected report(): void {
    every(this.clock, 500, () => {
      const { counters, effort, position, lastPowerW } = this.athlete;
      const frame = frameOf([
        [FLAGS, 2],
        [Math.min(254, (this.spikeSpm ?? effort.rateSpm) * 2), 1],
        [counters.strokes, 2],
        [Math.floor(position.distanceM), 3],
        [500 / effort.speedMps, 2],
        [lastPowerW, 2],
        [0xffff, 2],
        [0xffffff, 3],
        [this.hrBpm, 1],
        [Math.floor(position.activeMs / 1000), 2],
      ]);
      this.spikeSpm = null;
      this.notify(FTMS.rowerData, frame);
    });
  }
}
