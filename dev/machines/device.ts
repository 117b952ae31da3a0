import type { Clock } from 'drywake-core';
import { Athlete, type Technique } from './athlete.ts';

export type Part = [value: number, size: number];

/** Little-endian integers, end to end. */
export function frameOf(parts: Part[]): Uint8Array {
  const bytes: number[] = [];
  for (const [value, size] of parts) {
    const whole = Math.round(value);
    for (let index = 0; index < size; index++) bytes.push((whole >>> (8 * index)) & 0xff);
  }
  return Uint8Array.from(bytes);
}

export interface Identity {
  id: string;
  name: string;
  rssi: number;
}

/** The far end of a Bluetooth link. It speaks only bytes. */
export abstract class SimulatedDevice {
  abstract readonly advertises: string;
  abstract readonly characteristics: string[];
  inRange = true;
  /** The phone's end, while there is a link. */
  central: { receive(characteristic: string, bytes: Uint8Array): void; lose(): void } | null = null;
  private held: [string, Uint8Array][] | null = null;
  private awake = false;

  constructor(
    protected readonly clock: Clock,
    readonly identity: Identity,
  ) {}

  /** It starts to work when it is first connected, and goes on whatever happens to the link. */
  wake(): void {
    if (!this.awake) this.run();
    this.awake = true;
  }

  read(_characteristic: string): Uint8Array {
    return new Uint8Array();
  }

  write(_characteristic: string, _bytes: Uint8Array): void {}

  setInRange(inRange: boolean): void {
    this.inRange = inRange;
    if (!inRange) this.central?.lose();
  }

  /** Notifications queue up, as they do behind a locked screen. */
  holdFrames(): void {
    this.held = [];
  }

  releaseFrames(): void {
    const frames = this.held ?? [];
    this.held = null;
    for (const frame of frames) this.notify(...frame);
  }

  notify(characteristic: string, bytes: Uint8Array): void {
    if (this.held) this.held.push([characteristic, bytes]);
    else this.central?.receive(characteristic, bytes);
  }

  protected abstract run(): void;
}

export abstract class SimulatedErgometer extends SimulatedDevice {
  readonly athlete: Athlete;
  /** What the console's own heart-rate receiver reads. */
  hrBpm = 0;

  constructor(clock: Clock, identity: Identity, technique: Technique) {
    super(clock, identity);
    this.athlete = new Athlete(clock, technique);
  }

  protected run(): void {
    this.athlete.start();
    this.report();
  }

  protected abstract report(): void;
}
