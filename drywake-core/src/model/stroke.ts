import { z } from 'zod';
import { orNull, rangeField, wholeField } from './fields.ts';

export const MAX_CURVE_POINTS = 50;
export const MAX_SESSION_MS = 2 ** 31 - 1;
export const SIDES = ['none', 'L', 'R'] as const;

export const millisField = wholeField(0, MAX_SESSION_MS);
export const metresField = rangeField(0, 5_000_000);
export const bpmField = wholeField(0, 300);
/** Wider than any machine, and narrow enough for the chunk format to hold exactly. */
export const measureField = rangeField(0, 1_000_000);

const MAX_FORCE_N = 1_000_000;

/** One predicate for the array, because a zod schema per point would dominate the upload time. */
function isForceCurve(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length <= MAX_CURVE_POINTS &&
    value.every((forceN) => Number.isInteger(forceN) && Math.abs(forceN) <= MAX_FORCE_N)
  );
}

const forceCurveField = z.custom<number[]>(
  isForceCurve,
  `Expected an array of at most ${MAX_CURVE_POINTS} integers from -${MAX_FORCE_N} to ${MAX_FORCE_N}`,
);

export const strokeSchema = z.object({
  seq: wholeField(0, 2 ** 32),
  side: z.enum(SIDES),
  tMs: millisField,
  distanceM: metresField,
  strokeTimeMs: millisField,
  driveTimeMs: millisField.nullable(),
  peakForceN: measureField.nullable(),
  powerW: measureField.nullable(),
  hrBpm: bpmField.nullable(),
  speedMps: orNull(measureField),
  rateSpm: orNull(measureField),
  forceCurve: forceCurveField,
});

export type Side = (typeof SIDES)[number];
export type StrokeSample = z.output<typeof strokeSchema>;
/** A stroke without its force curve, which is stored apart and decoded only when shown. */
export type StrokeRow = Omit<StrokeSample, 'forceCurve'>;

/** A point on a distance-by-time curve. */
export interface Position {
  tMs: number;
  distanceM: number;
}
