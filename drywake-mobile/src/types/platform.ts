import type { Cancel, Clock, Driver } from 'drywake-core';
import type { ExportedFile } from 'drywake-core/export';
import type { Server } from './api';
import type { Radio } from './radio';

export type Entry = [key: string, value: string];

export interface KeyValueStorage {
  /** A value for each key, in order. One value that cannot be read fails them all. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Writes in order. A kill may leave the first entries written and the rest not. */
  write(entries: readonly Entry[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

export interface SecretStorage {
  read(): Promise<string | null>;
  write(secret: string | null): Promise<void>;
}

/** All that a crash report may say. It has no room for a token, a name or a stroke. */
export interface Fault {
  code: string;
  route?: string;
  status?: number | null;
}

/** Everything that the app needs from the world outside it. */
export interface Platform {
  version: string;
  clock: Clock;
  newId(): string;
  radio: Radio;
  drivers: readonly Driver[];
  storage: KeyValueStorage;
  secret: SecretStorage;
  /** Null in a build without a server address. */
  server: Server | null;
  /** Reports the state soon, and then each change. */
  watchNetwork(listener: (online: boolean) => void): void;
  onForeground(listener: () => void): void;
  /** Takes over the system's Back button. */
  takeBack(listener: () => void): Cancel;
  cues: { beep(): void; vibrate(): void };
  /** Keeps the screen on, and the app running behind a lock screen or another app. */
  stayAwake(awake: boolean): Promise<void>;
  share(file: ExportedFile): Promise<void>;
  report(fault: Fault): void;
}
