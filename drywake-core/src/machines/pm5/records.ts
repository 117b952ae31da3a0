import { readRecord } from '../fields.ts';

export const NEWTONS_PER_LBF = 4.44822;

const POSITION = {
  elapsedS: { at: 0, size: 3, per: 100 },
  distanceM: { at: 3, size: 3, per: 10 },
} as const;

const STROKE = {
  ...POSITION,
  driveTimeS: { at: 7, size: 1, per: 100 },
  recoveryTimeS: { at: 8, size: 2, per: 100 },
  peakForceLbf: { at: 12, size: 2, per: 10 },
  strokeCount: { at: 18, size: 2 },
} as const;

/** By the record's id, which is also the last byte of its characteristic's short UUID. */
export const PM5_LAYOUTS = {
  0x31: POSITION,
  0x32: {
    speedMps: { at: 3, size: 2, per: 1000 },
    rateSpm: { at: 5, size: 1 },
    hrBpm: { at: 6, size: 1 },
  },
  0x33: { kcal: { at: 6, size: 2 } },
  0x35: STROKE,
  0x36: { powerW: { at: 3, size: 2 }, strokeCount: { at: 7, size: 2 } },
} as const;

/** On the multiplexed characteristic two records drop a field, which moves those after it. */
const MULTIPLEXED_LAYOUTS = {
  ...PM5_LAYOUTS,
  0x33: { kcal: { at: 4, size: 2 } },
  0x35: { ...STROKE, strokeCount: { at: 16, size: 2 } },
} as const;

type Layouts = typeof PM5_LAYOUTS;
export type Pm5Record<Id extends keyof Layouts = keyof Layouts> = {
  [Each in Id]: { id: Each } & Record<keyof Layouts[Each], number>;
}[Id];

/** Null for a record that is cut short or that the app does not read. */
export function decodePm5Record(
  id: number,
  bytes: Uint8Array,
  multiplexed: boolean,
): Pm5Record | null {
  if (!(id in PM5_LAYOUTS)) return null;
  const layouts = multiplexed ? MULTIPLEXED_LAYOUTS : PM5_LAYOUTS;
  const fields = readRecord<string>(bytes, layouts[id as keyof Layouts]);
  return fields && (Object.assign(fields, { id }) as Pm5Record);
}
