import type { Driver } from './driver.ts';
import { ftmsDriver } from './ftms/driver.ts';
import { kayakFirstDriver } from './kayakfirst/driver.ts';
import { pm5Driver } from './pm5/driver.ts';

/** The first that recognises a machine reads it. A PM5 also speaks FTMS, with less in it. */
export const DRIVERS: readonly Driver[] = [pm5Driver, ftmsDriver, kayakFirstDriver];
