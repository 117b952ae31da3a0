import type { Cancel, Clock } from 'drywake-core';
import type { Connection, Radio, RadioState, Sighting } from 'drywake-mobile/types/radio';
import type { SimulatedDevice } from './device.ts';

const ADVERTISE_MS = 300;
const CONNECT_MS = 200;
const GIVE_UP_MS = 2000;

export class SimulatedRadio implements Radio {
  state: RadioState = 'ready';
  /** The state for which the app last opened the system's settings. */
  settingsOpened: RadioState | null = null;
  private listener?: (state: RadioState) => void;

  constructor(
    private readonly clock: Clock,
    readonly devices: SimulatedDevice[],
  ) {}

  setState(state: RadioState): void {
    this.state = state;
    if (!this.carriesLinks) for (const device of this.devices) device.central?.lose();
    this.listener?.(state);
  }

  watch(listener: (state: RadioState) => void): void {
    this.listener = listener;
    listener(this.state);
  }

  async requestAccess(): Promise<void> {}

  async refresh(): Promise<void> {}

  async openSettings(state: RadioState): Promise<void> {
    this.settingsOpened = state;
  }

  scan(services: string[] | null, onSighting: (sighting: Sighting) => void): Cancel {
    const advertise = (): void => {
      cancel = this.clock.after(ADVERTISE_MS, advertise);
      for (const { identity, advertises, inRange, central } of this.devices) {
        const wanted = services?.includes(advertises) ?? true;
        if (wanted && inRange && !central) onSighting({ ...identity, services: [advertises] });
      }
    };
    let cancel = this.clock.after(ADVERTISE_MS, advertise);
    return () => cancel();
  }

  connect(id: string): Promise<Connection> {
    const device = this.devices.find(({ identity }) => identity.id === id);
    return new Promise((resolve, reject) => {
      this.clock.after(device?.inRange ? CONNECT_MS : GIVE_UP_MS, () => {
        if (device?.inRange && this.carriesLinks) resolve(linkTo(device));
        else reject(new Error('The device did not answer.'));
      });
    });
  }

  private get carriesLinks(): boolean {
    return this.state === 'ready' || this.state === 'locationOff';
  }
}

export function linkTo(device: SimulatedDevice): Connection {
  const listeners = new Map<string, (bytes: Uint8Array) => void>();
  let onLost: (() => void) | undefined;
  const close = (): void => {
    if (device.central === central) device.central = null;
  };
  const central: SimulatedDevice['central'] = {
    receive: (characteristic, bytes) => listeners.get(characteristic)?.(bytes),
    lose() {
      close();
      onLost?.();
    },
  };
  device.central = central;
  device.wake();
  return {
    has: (characteristic) => device.characteristics.includes(characteristic),
    subscribe(characteristic, listener) {
      listeners.set(characteristic, listener);
      return () => void listeners.delete(characteristic);
    },
    read: async (characteristic) => device.read(characteristic),
    async write(characteristic, bytes) {
      if (device.central !== central) throw new Error('The device is not connected.');
      device.write(characteristic, bytes);
    },
    onLost: (listener) => void (onLost = listener),
    close,
  };
}
