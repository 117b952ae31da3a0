import type { Sport } from '../model/session.ts';
import type { Position, StrokeSample } from '../model/stroke.ts';

export type Cancel = () => void;

export interface Clock {
  /** Monotonic milliseconds. Setting the phone's clock does not move them. */
  now(): number;
  /** Milliseconds since 1970, by the phone's clock. */
  wall(): number;
  utcOffsetMin(): number;
  after(delayMs: number, task: () => void): Cancel;
}

/** A connected device. Characteristics go by their 128-bit UUID in lower case. */
export interface GattLink {
  has(characteristic: string): boolean;
  subscribe(characteristic: string, listener: (bytes: Uint8Array) => void): Cancel;
  read(characteristic: string): Promise<Uint8Array>;
  write(characteristic: string, bytes: Uint8Array): Promise<void>;
}

/** Across a driver's events `seq` rises, and time, distance and kcal never fall. */
export type MachineReading =
  | ({ type: 'stroke' } & Omit<StrokeSample, 'hrBpm'>)
  | ({ type: 'progress'; kcal: number | null } & Position);
export type MachineStroke = Extract<MachineReading, { type: 'stroke' }>;
export type MachineEvent = MachineReading | { type: 'heartRate'; bpm: number | null };

export interface MachineTraits {
  /** Distance comes in whole metres and strokes are derived from a counter. */
  wholeMetres: boolean;
  powerEstimated: boolean;
  reportsForce: boolean;
  reportsSide: boolean;
}

export interface DriverHost {
  clock: Clock;
  /** The name the machine advertises, by which its quirks are known. */
  advertisedName: string;
  paddler(): { weightKg: number; sport: Sport };
  emit(event: MachineEvent): void;
  /** How far a slow set-up has come, from 0 to 1. */
  onSetup(share: number): void;
}

/** Reads one machine. It outlives a link, so its counters carry on after a reconnect. */
export interface MachineReader {
  /** Subscribes and sets the machine up. Rejects if the machine does not answer. */
  attach(link: GattLink): Promise<void>;
  /** Emits whatever it still holds and stops its timers. */
  detach(): void;
}

export interface Driver {
  /** The service UUID that such a machine advertises. */
  advertises: string;
  /** Other devices advertise that service too, so a match is only a possible one. */
  sharedService?: boolean;
  traits: MachineTraits;
  recognises(link: Pick<GattLink, 'has'>): boolean;
  usualSport(advertisedName: string): Sport;
  open(host: DriverHost): MachineReader;
}

/** The full form of a 16-bit Bluetooth UUID. */
export function standardUuid(short: string): string {
  return `0000${short}-0000-1000-8000-00805f9b34fb`;
}
