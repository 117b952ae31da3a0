import {
  type Driver,
  type GattLink,
  HEART_RATE,
  type HeartSource,
  type Machine,
  type MachineEvent,
  type MachineReader,
} from 'drywake-core';
import type { Stores } from '../../stores';
import { type Device, type DeviceKind, preferredDevice } from '../../stores/deviceStore';
import type { Platform } from '../../types/platform';
import type { Sighting } from '../../types/radio';
import { Refusal } from '../../utils/errors';
import { DeviceList } from './deviceList';
import { strapReader } from './strapReader';
import { Tether } from './tether';

interface LinkListener {
  event(event: MachineEvent, source: HeartSource): void;
  /** From now on events come from another reader, whose counters start anywhere. */
  machineChanged(machine: Machine): void;
  lost(): void;
  restored(): void;
}

interface Line {
  tether: Tether;
  /** An ergometer's driver, known once it has been connected. */
  driver?: Driver;
  announced?: boolean;
}

/** Holds the links to the preferred ergometer and the preferred strap. */
export class LinkService {
  listener: LinkListener | undefined;
  readonly devices: DeviceList;
  private readonly lines: Partial<Record<DeviceKind, Line>> = {};

  constructor(
    private readonly platform: Platform,
    private readonly stores: Stores,
  ) {
    this.devices = new DeviceList(stores.devices, platform.clock);
  }

  get machine(): Machine | null {
    const device = preferredDevice(this.stores.devices.getState(), 'ergometer');
    const traits = this.lines.ergometer?.driver?.traits;
    return device && traits
      ? { name: device.name, sport: device.sport ?? 'kayak', ...traits }
      : null;
  }

  start(): void {
    const { radio } = this.platform;
    const nudge = (): void => Object.values(this.lines).forEach(({ tether }) => tether.nudge());
    const preferred = this.stores.devices.getState().paired.filter((device) => device.preferred);
    for (const device of preferred) this.lines[device.kind] = this.lineTo(device);
    this.stores.scan.subscribe(nudge);
    this.platform.onForeground(() => void radio.refresh());
    radio.watch((state) => {
      this.stores.link.setState({ radio: state });
      nudge();
    });
    if (preferred.length > 0) void radio.requestAccess();
  }

  /** Makes a device the preferred one of its kind. If that fails, the one before it stays. */
  async pair(sighting: Pick<Sighting, 'id' | 'name'>): Promise<DeviceKind> {
    this.stores.scan.setState({ pairingId: sighting.id });
    try {
      return await this.connectTo(sighting);
    } catch (error) {
      throw error instanceof Refusal
        ? error
        : new Refusal('Could not connect. Wake the device, and close any other app that uses it');
    } finally {
      this.stores.scan.setState({ pairingId: null });
    }
  }

  forget({ id, kind }: Device): void {
    if (this.lines[kind]?.tether.deviceId === id) {
      this.lines[kind].tether.release();
      delete this.lines[kind];
    }
    this.devices.remove(id);
  }

  private async connectTo(sighting: Pick<Sighting, 'id' | 'name'>): Promise<DeviceKind> {
    const known = this.devices.find(sighting.id);
    if (known?.preferred) {
      await this.lines[known.kind]?.tether.connect();
      return known.kind;
    }

    const connection = await this.platform.radio.connect(sighting.id);
    const driver = this.driverFor(connection);
    if (!driver && !connection.has(HEART_RATE.measurement)) {
      connection.close();
      throw new Refusal('That is not an ergometer or a heart-rate strap that Drywake can read');
    }
    const device = known ?? this.devices.describe(sighting, driver);
    const line = this.lineTo(device);
    await line.tether.connect(connection).catch((error: unknown) => {
      line.tether.release();
      throw error;
    });
    this.lines[device.kind]?.tether.release();
    this.lines[device.kind] = line;
    this.devices.prefer(device);
    this.noteLink(device, line, true);
    return device.kind;
  }

  private driverFor(link: GattLink): Driver | undefined {
    return this.platform.drivers.find((driver) => driver.recognises(link));
  }

  private lineTo(device: Device): Line {
    const { radio, clock } = this.platform;
    const emit = (event: MachineEvent): void => {
      if (this.lines[device.kind] !== line) return;
      this.announce(line);
      this.listener?.event(event, device.kind === 'hr' ? 'strap' : 'machine');
    };
    const reader =
      device.kind === 'hr'
        ? strapReader(clock, this.stores.link, (bpm) => emit({ type: 'heartRate', bpm }))
        : this.ergometerReader(device, emit, (driver) => (line.driver = driver));
    const line: Line = {
      tether: new Tether(device.id, reader, {
        radio,
        clock,
        mayConnect: () => this.mayConnect(device.id),
        onChange: (connected) => this.noteLink(device, line, connected),
      }),
    };
    return line;
  }

  /** The driver follows from the machine's characteristics, so it is opened at the first link. */
  private ergometerReader(
    device: Device,
    emit: (event: MachineEvent) => void,
    onDriver: (driver: Driver) => void,
  ): MachineReader {
    let reader: MachineReader | undefined;
    return {
      attach: async (link) => {
        const driver = this.driverFor(link);
        if (!driver) throw new Error('The machine has not offered its service.');
        onDriver(driver);
        reader ??= driver.open({
          clock: this.platform.clock,
          advertisedName: device.advertisedName,
          paddler: () => ({
            weightKg: this.stores.settings.getState().weightKg,
            sport: (this.devices.find(device.id) ?? device).sport ?? 'kayak',
          }),
          emit,
          onSetup: (share) => this.stores.link.setState({ setup: { deviceId: device.id, share } }),
        });
        await reader.attach(link).finally(() => this.stores.link.setState({ setup: null }));
      },
      detach: () => reader?.detach(),
    };
  }

  /** Android fails connections made during a scan, so one waits unless its device is in sight. */
  private mayConnect(id: string): boolean {
    const { radio } = this.stores.link.getState();
    const { scanning, found, pairingId } = this.stores.scan.getState();
    const clear = pairingId === null && (!scanning || found.some((device) => device.id === id));
    return clear && (radio === 'ready' || radio === 'locationOff');
  }

  private announce(line: Line): void {
    const machine = line.driver && !line.announced && this.machine;
    if (!machine) return;
    line.announced = true;
    this.listener?.machineChanged(machine);
  }

  private noteLink({ id, kind }: Device, line: Line, isUp: boolean): void {
    const { connected } = this.stores.link.getState();
    if (this.lines[kind] !== line || connected[kind] === isUp) return;
    this.stores.link.setState({ connected: { ...connected, [kind]: isUp } });
    this.devices.noteSeen(id);
    if (kind === 'ergometer') this.listener?.[isUp ? 'restored' : 'lost']();
  }
}
