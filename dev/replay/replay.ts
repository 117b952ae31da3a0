import { randomUUID } from 'node:crypto';
import {
  bodyOf,
  decodeHeartRate,
  DEFAULT_MAX_HR,
  DEFAULT_WEIGHT_KG,
  HEART_RATE,
  type MachineEvent,
  METRIC_KEYS,
  type MetricContext,
  METRICS,
  openSeries,
  Recording,
  type Session,
} from 'drywake-core';
import { VirtualClock } from '../clock/virtualClock.ts';
import { DEV_DRIVERS } from '../machines/boathouse.ts';
import { SimulatedDevice } from '../machines/device.ts';
import { linkTo } from '../machines/simulatedRadio.ts';
import { CaptureError, type Notification } from './capture.ts';

class RecordedDevice extends SimulatedDevice {
  readonly advertises = '';
  readonly characteristics: string[] = [];
  protected run(): void {}
}

export interface Replayed {
  session: Session & { syncState: 'local' };
  /** What the tiles showed at each stroke. */
  tiles: Record<string, string>[];
}

/** Plays a capture as Just row, started before its first line and finished after its last. */
export function replay(notifications: Notification[]): Replayed {
  const clock = new VirtualClock();
  const device = new RecordedDevice(clock, { id: '', name: 'Capture', rssi: 0 });
  device.characteristics.push(...new Set(notifications.map((each) => each.characteristic)));
  const link = linkTo(device);
  const driver = DEV_DRIVERS.find((each) => each.recognises(link));
  if (!driver) throw new CaptureError('no line has a characteristic of a supported machine');

  const paddler = { weightKg: DEFAULT_WEIGHT_KG, sport: driver.usualSport('') };
  const recording = new Recording(
    {
      id: randomUUID(),
      userId: null,
      utcOffsetMin: clock.utcOffsetMin(),
      weightKg: paddler.weightKg,
      maxHr: DEFAULT_MAX_HR,
      machine: { name: device.identity.name, sport: paddler.sport, ...driver.traits },
      workout: null,
      opponent: null,
      race: null,
    },
    clock,
  );

  const tiles: Replayed['tiles'] = [];
  const context: MetricContext = {
    ...driver.traits,
    units: 'metric',
    maxHr: DEFAULT_MAX_HR,
    hasRests: false,
  };
  function emit(event: MachineEvent): void {
    recording.accept(event);
    const { figures } = recording.view();
    if (figures.strokeCount === tiles.length) return;
    tiles.push(
      Object.fromEntries(METRIC_KEYS.map((key) => [key, METRICS[key].text(figures, context)])),
    );
  }

  const reader = driver.open({
    clock,
    advertisedName: '',
    paddler: () => paddler,
    emit,
    onSetup() {},
  });
  // A capture holds no answers to our own set-up, so that may fail while its records are read.
  reader.attach(link).catch(() => undefined);
  link.subscribe(HEART_RATE.measurement, (bytes) =>
    recording.accept({ type: 'heartRate', bpm: decodeHeartRate(bytes) }, 'strap'),
  );
  for (const { tMs, characteristic, hex } of notifications) {
    clock.skip(tMs - notifications[0]!.tMs - clock.now());
    device.notify(characteristic, Uint8Array.from(Buffer.from(hex, 'hex')));
  }
  reader.detach();
  recording.finish();

  const summary =
    recording.summary() ?? recording.ledger.summary(new Date(clock.wallAtZeroMs).toISOString());
  const body = bodyOf(openSeries(recording.ledger.packed()));
  return { session: { ...summary, syncState: 'local', ...body }, tiles };
}
