import type { Cancel, GattLink } from 'drywake-core';

export type RadioState =
  | 'ready'
  /** Permission has not been asked for yet, or the adapter has not reported. */
  | 'unknown'
  | 'off'
  | 'denied'
  /** Up to Android 11 a scan needs the location switch. Links do not. */
  | 'locationOff'
  | 'unsupported';

export interface Sighting {
  id: string;
  name: string | null;
  rssi: number | null;
  services: string[];
}

export interface Connection extends GattLink {
  /** Called once if the link drops, and not after `close`. */
  onLost(listener: () => void): void;
  close(): void;
}

export interface Radio {
  /** Reports the state soon, and then each change. */
  watch(listener: (state: RadioState) => void): void;
  /** Asks for permission if it is missing. */
  requestAccess(): Promise<void>;
  /** Looks again at what the paddler may have changed in the system's settings. */
  refresh(): Promise<void>;
  /** Opens the page of the system's settings that mends `state`. */
  openSettings(state: RadioState): Promise<void>;
  /** With null for `services` it reports every device. */
  scan(services: string[] | null, onSighting: (sighting: Sighting) => void): Cancel;
  connect(id: string): Promise<Connection>;
}
