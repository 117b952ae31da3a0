import { HEART_RATE } from 'drywake-core';
import { every } from '../clock/virtualClock.ts';
import { frameOf, SimulatedDevice } from './device.ts';

/** Skin contact, and one RR interval after the rate. */
const FLAGS = 0x16;

export class Strap extends SimulatedDevice {
  readonly advertises = HEART_RATE.service;
  readonly characteristics = [HEART_RATE.measurement, HEART_RATE.battery];
  bpm = 142;
  waverBpm = 4;
  /** It stays connected and sends nothing. */
  silent = false;

  override read(): Uint8Array {
    return Uint8Array.of(80);
  }

  protected run(): void {
    every(this.clock, 1000, () => {
      if (this.silent) return;
      const bpm = this.bpm + this.waverBpm * Math.sin(this.clock.now() / 7000);
      this.notify(
        HEART_RATE.measurement,
        frameOf([
          [FLAGS, 1],
          [bpm, 1],
          [(60 * 1024) / bpm, 2],
        ]),
      );
    });
  }
}
