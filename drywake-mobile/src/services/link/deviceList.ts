import { type Clock, deviceNameField, type Driver, MAX_DEVICE_NAME } from 'drywake-core';
import type { Stores } from '../../stores';
import type { Device } from '../../stores/deviceStore';
import type { Sighting } from '../../types/radio';

/** The paired devices, of which one of each kind is preferred. */
export class DeviceList {
  constructor(
    private readonly store: Stores['devices'],
    private readonly clock: Clock,
  ) {}

  find(id: string): Device | undefined {
    return this.store.getState().paired.find((device) => device.id === id);
  }

  /** A device that is about to be paired. Without a driver it is a strap. */
  describe({ id, name }: Pick<Sighting, 'id' | 'name'>, driver: Driver | undefined): Device {
    const advertisedName = name ?? '';
    const fitted = deviceNameField.safeParse(advertisedName.slice(0, MAX_DEVICE_NAME)).data;
    return {
      id,
      kind: driver ? 'ergometer' : 'hr',
      name: fitted ?? (driver ? 'Ergometer' : 'Heart-rate strap'),
      advertisedName,
      sport: driver?.usualSport(advertisedName) ?? null,
      lastSeen: this.now,
      preferred: false,
    };
  }

  prefer(device: Device): void {
    const others = this.store
      .getState()
      .paired.filter(({ id }) => id !== device.id)
      .map((other) => (other.kind === device.kind ? { ...other, preferred: false } : other));
    this.store.setState({ paired: [{ ...device, preferred: true }, ...others] });
  }

  edit(id: string, patch: Partial<Pick<Device, 'name' | 'sport' | 'lastSeen'>>): void {
    this.store.setState(({ paired }) => ({
      paired: paired.map((device) => (device.id === id ? { ...device, ...patch } : device)),
    }));
  }

  noteSeen(id: string): void {
    this.edit(id, { lastSeen: this.now });
  }

  remove(id: string): void {
    this.store.setState(({ paired }) => ({ paired: paired.filter((device) => device.id !== id) }));
  }

  private get now(): string {
    return new Date(this.clock.wall()).toISOString();
  }
}
