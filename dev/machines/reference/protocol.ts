import type { RecordLayout } from 'drywake-core';

/** An invented protocol that carries a whole stroke, side and force curve included. */
export const REFERENCE = {
  service: 'd7a1e000-5c1b-4f7e-9a52-3e0c8b6f1d24',
  stroke: 'd7a1e001-5c1b-4f7e-9a52-3e0c8b6f1d24',
};

/** The curve's points follow, in two bytes each. */
export const STROKE_LAYOUT = {
  seq: { at: 0, size: 2, per: 1 },
  side: { at: 2, size: 1, per: 1 },
  seconds: { at: 3, size: 4, per: 1000 },
  distanceM: { at: 7, size: 4, per: 1000 },
  strokeTimeMs: { at: 11, size: 2, per: 1 },
  driveTimeMs: { at: 13, size: 2, per: 1 },
  peakForceN: { at: 15, size: 2, per: 10 },
  powerW: { at: 17, size: 2, per: 10 },
  speedMps: { at: 19, size: 2, per: 1000 },
  hrBpm: { at: 21, size: 1, per: 1 },
  points: { at: 22, size: 1, per: 1 },
} as const satisfies RecordLayout<string>;

export const CURVE_AT = 23;
