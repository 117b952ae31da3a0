import { standardUuid } from './driver.ts';
import { readNumber } from './fields.ts';
import { plausible } from './plausible.ts';

export const HEART_RATE = {
  service: standardUuid('180d'),
  measurement: standardUuid('2a37'),
  battery: standardUuid('2a19'),
};

/** A reading older than this is no longer shown or stored. */
export const HEART_RATE_STALE_MS = 5000;

/** The contact flag is ignored, because some straps clear it while they read well. */
export function decodeHeartRate(bytes: Uint8Array): number | null {
  const wide = ((bytes[0] ?? 0) & 1) === 1;
  return plausible('bpm', readNumber(bytes, 1, { size: wide ? 2 : 1 }));
}

export function decodeBatteryPct(bytes: Uint8Array): number | null {
  const pct = bytes[0];
  return pct !== undefined && pct <= 100 ? pct : null;
}
