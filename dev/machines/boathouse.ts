import { type Clock, type Driver, DRIVERS } from 'drywake-core';
import { FtmsKayak } from './ftmsKayak.ts';
import { KayakFirstConsole } from './kayakFirstConsole.ts';
import { Pm5 } from './pm5.ts';
import { referenceDriver } from './reference/driver.ts';
import { ReferenceKayak } from './reference/kayak.ts';
import { Strap } from './strap.ts';

export const DEV_DRIVERS: readonly Driver[] = [...DRIVERS, referenceDriver];

export type Boathouse = {
  reference: ReferenceKayak;
  ftms: FtmsKayak;
  pm5: Pm5;
  kayakFirst: KayakFirstConsole;
  strap: Strap;
};

/** One of each simulated device. */
export function createBoathouse(clock: Clock): Boathouse {
  return {
    pm5: new Pm5(clock, { id: 'C2:00:00:00:30:51', name: 'PM5 430000001 Row', rssi: -71 }),
    reference: new ReferenceKayak(clock, {
      id: 'D7:00:00:00:1A:07',
      name: 'Reference kayak',
      rssi: -48,
    }),
    ftms: new FtmsKayak(clock, { id: 'F7:00:00:00:2B:18', name: 'FTMS kayak', rssi: -63 }),
    kayakFirst: new KayakFirstConsole(clock, {
      id: 'CF:00:00:00:4D:E0',
      name: 'KF204417',
      rssi: -84,
    }),
    strap: new Strap(clock, { id: 'A0:00:00:00:5E:0D', name: 'Chest strap', rssi: -55 }),
  };
}
