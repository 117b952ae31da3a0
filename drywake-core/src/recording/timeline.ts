import { STOP_MS } from '../analysis/pace.ts';
import type { MachineReading } from '../machines/driver.ts';

/** Readings are this late in ordinary use. */
const JITTER_MS = 1500;
/** Stale packets this close together show that the machine is heard and its clock stands. */
const IDLE_BEAT_MS = 2500;
/** A burst that has not caught up any further for this long is over. */
const BURST_MS = 600;

interface Arrival {
  reading: MachineReading;
  phoneMs: number;
}

/**
 * Puts the machine's readings and the phone's "now" on one line. The line runs at the machine's
 * rate, so a session agrees with the console however late its readings come, and gains the time
 * for which the machine's clock stood still.
 */
export class Timeline {
  private anchor: { atMs: number; phoneMs: number; machineMs: number | null };
  private heardMs = -Infinity;
  private standingMs = 0;
  private late: { arrivals: Arrival[]; lagMs: number; sinceMs: number } | null = null;

  /**
   * A reading that comes late after silence is the head of a burst, or from a clock that stood.
   * Only rests and races need to know which: with `followsPhone` such readings wait until it shows.
   */
  constructor(
    phoneMs: number,
    private readonly followsPhone: boolean,
    private readonly deliver: (reading: MachineReading, atMs: number) => void,
  ) {
    this.anchor = { atMs: 0, phoneMs, machineMs: null };
  }

  at(phoneMs: number): number {
    return this.anchor.atMs + phoneMs - this.anchor.phoneMs;
  }

  get waiting(): boolean {
    return this.late !== null;
  }

  accept(reading: MachineReading, phoneMs: number): void {
    this.tick(phoneMs);
    const { machineMs } = this.anchor;
    const lagMs = phoneMs - this.anchor.phoneMs - (reading.tMs - (machineMs ?? reading.tMs));
    const quietMs = phoneMs - this.heardMs;
    this.heardMs = phoneMs;

    if (this.late) {
      this.late.arrivals.push({ reading, phoneMs });
      if (lagMs < this.late.lagMs - BURST_MS / 3)
        Object.assign(this.late, { lagMs, sinceMs: phoneMs });
      if (lagMs <= JITTER_MS) this.flush(0);
    } else if (reading.type === 'progress' && reading.tMs === machineMs) {
      if (quietMs <= IDLE_BEAT_MS) this.standingMs += quietMs;
      this.deliver(reading, this.anchor.atMs);
    } else if (machineMs === null || (this.standingMs > JITTER_MS && Math.abs(lagMs) > JITTER_MS)) {
      this.place({ reading, phoneMs }, lagMs);
    } else if (this.followsPhone && lagMs > JITTER_MS && phoneMs - this.anchor.phoneMs > STOP_MS) {
      this.late = { arrivals: [{ reading, phoneMs }], lagMs, sinceMs: phoneMs };
    } else {
      this.place({ reading, phoneMs }, 0);
    }
  }

  tick(phoneMs: number): void {
    if (this.late && phoneMs - this.late.sinceMs > BURST_MS) this.flush();
  }

  /** Delivers what waits. By default the lateness that is left is taken as a clock that stood. */
  flush(stoodMs: number = this.late?.lagMs ?? 0): void {
    const arrivals = this.late?.arrivals ?? [];
    this.late = null;
    arrivals.forEach((arrival, index) => this.place(arrival, index === 0 ? stoodMs : 0));
  }

  /** The next reading comes from a machine whose time has nothing to do with the last one's. */
  forgetMachine(): void {
    this.flush();
    this.anchor.machineMs = null;
  }

  private place({ reading, phoneMs }: Arrival, stoodMs: number): void {
    const ranMs = Math.max(0, reading.tMs - (this.anchor.machineMs ?? reading.tMs));
    this.anchor = { atMs: this.anchor.atMs + ranMs + stoodMs, phoneMs, machineMs: reading.tMs };
    this.standingMs = 0;
    this.deliver(reading, this.anchor.atMs);
  }
}
