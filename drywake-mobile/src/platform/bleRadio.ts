import type { Cancel, Clock } from 'drywake-core';
import type {
  BleError,
  BleErrorCode,
  BleManager,
  Device,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import type { Connection, Radio, RadioState, Sighting } from '../types/radio';
import { openConnection } from './bleConnection';
import type { BluetoothAccess } from './bluetoothAccess';

const LOW_LATENCY: ScanMode.LowLatency = 2;
const LOCATION_OFF: BleErrorCode.LocationServicesDisabled = 601;
/** Slow enough to stay under Android's five scans in 30 s. */
const RESCAN_MS = 8000;
const CONNECT = { timeout: 10_000, requestMTU: 185 };
/** Android's catch-all GATT error comes quickly, and often clears at the next try. */
const RETRY = { tries: 3, afterMs: 600 };

const ADAPTER_STATES: Record<`${State}`, RadioState> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Resetting: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
  Unknown: 'unknown',
};

export class BleRadio implements Radio {
  private adapter: RadioState = 'unknown';
  private granted = false;
  private asked = false;
  private asking: Promise<void> | null = null;
  private locationOff = false;
  private listener: ((state: RadioState) => void) | undefined;

  constructor(
    private readonly manager: BleManager,
    private readonly access: BluetoothAccess,
    private readonly clock: Clock,
  ) {}

  watch(listener: (state: RadioState) => void): void {
    this.listener = listener;
    this.manager.onStateChange((state) => {
      this.adapter = ADAPTER_STATES[state];
      void this.refresh();
    }, true);
  }

  async requestAccess(): Promise<void> {
    await (this.asking ??= this.access.request().catch(() => undefined));
    this.asking = null;
    this.asked = true;
    await this.refresh();
  }

  /** Only a failed scan shows that location is off, so the next scan is left to find out again. */
  async refresh(): Promise<void> {
    this.granted = await this.access.isGranted();
    this.locationOff = false;
    this.report();
  }

  openSettings(state: RadioState): Promise<void> {
    return this.access.openSettings(state);
  }

  scan(services: string[] | null, onSighting: (sighting: Sighting) => void): Cancel {
    let cancelRescan: Cancel | undefined;
    let isWanted = true;
    const stop = (): void => {
      cancelRescan?.();
      this.manager.stopDeviceScan().catch(() => undefined);
    };
    const hear = (error: BleError | null, device?: Device | null): void => {
      if (!isWanted) return;
      if (device) return onSighting(sightingOf(device));
      stop();
      cancelRescan = this.clock.after(RESCAN_MS, start);
      this.locationOff = error?.errorCode === LOCATION_OFF;
      this.report();
    };
    const start = (): void =>
      void this.manager.startDeviceScan(services, { scanMode: LOW_LATENCY }, hear).catch(hear);
    start();
    return () => {
      isWanted = false;
      stop();
    };
  }

  async connect(id: string): Promise<Connection> {
    const beganMs = this.clock.now();
    for (let tried = 1; ; tried++) {
      try {
        // A few old modules refuse a larger MTU, which fails the whole connection.
        const options = tried < RETRY.tries ? CONNECT : { timeout: CONNECT.timeout };
        return await openConnection(await this.manager.connectToDevice(id, options));
      } catch (error) {
        await this.manager.cancelDeviceConnection(id).catch(() => undefined);
        if (tried === RETRY.tries || this.clock.now() - beganMs >= CONNECT.timeout) throw error;
        await new Promise<void>((resume) => this.clock.after(RETRY.afterMs, resume));
      }
    }
  }

  private report(): void {
    const { adapter, granted, asked, locationOff } = this;
    if (adapter !== 'ready') this.listener?.(adapter);
    else if (!granted) this.listener?.(asked ? 'denied' : 'unknown');
    else this.listener?.(locationOff ? 'locationOff' : 'ready');
  }
}

function sightingOf({ id, name, localName, rssi, serviceUUIDs }: Device): Sighting {
  return {
    id,
    name: localName || name,
    rssi,
    services: (serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
  };
}
