import type { Driver, DriverHost, MachineReader } from '../driver.ts';
import { CurveJoiner } from './forceCurve.ts';
import { Monitor } from './monitor.ts';
import { decodePm5Record, PM5_LAYOUTS } from './records.ts';

export function pm5Uuid(id: number): string {
  return `ce06${id.toString(16).padStart(4, '0')}-43e5-11e4-916c-0800200c9a66`;
}

const FORCE_CURVE = pm5Uuid(0x3d);
const MULTIPLEXED = pm5Uuid(0x80);
const RECORD_IDS = Object.keys(PM5_LAYOUTS).map(Number);

function open(host: DriverHost): MachineReader {
  const monitor = new Monitor(host);
  const curves = new CurveJoiner();

  function accept(id: number, bytes: Uint8Array, multiplexed: boolean): void {
    const record = decodePm5Record(id, bytes, multiplexed);
    if (record) monitor.accept(record);
  }

  return {
    async attach(link) {
      const direct = RECORD_IDS.filter((id) => link.has(pm5Uuid(id)));
      for (const id of direct) link.subscribe(pm5Uuid(id), (bytes) => accept(id, bytes, false));
      // A record comes multiplexed only while its own characteristic is not subscribed.
      if (direct.length < RECORD_IDS.length && link.has(MULTIPLEXED)) {
        link.subscribe(MULTIPLEXED, (bytes) => accept(bytes[0] ?? 0, bytes.subarray(1), true));
      }
      monitor.sendsCurves = link.has(FORCE_CURVE);
      if (!monitor.sendsCurves) return;
      link.subscribe(FORCE_CURVE, (bytes) => {
        const curve = curves.accept(bytes);
        if (curve) monitor.acceptCurve(curve);
      });
    },
    detach: () => monitor.release(),
  };
}

export const pm5Driver: Driver = {
  advertises: pm5Uuid(0),
  traits: { wholeMetres: false, powerEstimated: false, reportsForce: true, reportsSide: false },
  recognises: (link) => link.has(pm5Uuid(0x35)) || link.has(MULTIPLEXED),
  usualSport: () => 'row',
  open,
};
