import { z } from 'zod';
import {
  idField,
  instantField,
  listField,
  orNull,
  rangeField,
  textField,
  wholeField,
} from './fields.ts';
import { opponentSchema } from './opponent.ts';
import { DEFAULT_MAX_HR, DEFAULT_WEIGHT_KG, maxHrField, weightField } from './profile.ts';
import {
  bpmField,
  MAX_SESSION_MS,
  measureField,
  metresField,
  millisField,
  strokeSchema,
} from './stroke.ts';
import { syncedFields } from './sync.ts';
import { MAX_STEPS, stepFields, workoutNameField } from './workout.ts';

export const MAX_STROKES = 100_000;
const MAX_HEART_RATE_SECONDS = MAX_STROKES * 5 + MAX_STEPS * 7200;

export const sportField = z.enum(['kayak', 'canoe', 'row']);
export const syncStateField = z.enum(['local', 'pending', 'synced', 'failed']);
export const noteField = textField('A note', 0, 500);
export const MAX_DEVICE_NAME = 40;
export const deviceNameField = textField('A name', 1, MAX_DEVICE_NAME);

/** A step as it was paddled. It began where the one before it ended. */
export const stepRecordSchema = z.object({ ...stepFields, endMs: millisField, endM: metresField });

const pauseSchema = z.object({ tMs: millisField, durationMs: millisField });

export const sessionSummarySchema = z.object({
  ...syncedFields,
  deleted: z.literal(false).default(false),
  startedAt: instantField,
  durationS: rangeField(0, MAX_SESSION_MS / 1000),
  distanceM: metresField,
  avgPowerW: measureField.nullable(),
  avgSpmStrokes: measureField.nullable(),
  avgPaceS500: z.number().min(0).nullable(),
  kcal: measureField.nullable(),
  avgHr: orNull(bpmField),
  balanceLeftPct: orNull(rangeField(0, 100)),
  workoutId: orNull(idField),
  opponentConfig: orNull(opponentSchema),
  raceId: orNull(textField('A race id', 1, 40)),
  note: noteField.default(''),
  strokeCount: wholeField(0, MAX_STROKES).default(0),
  workPaceS500: orNull(z.number().min(0)),
  workoutName: orNull(workoutNameField),
  sport: sportField.default('kayak'),
  machineName: orNull(deviceNameField),
  powerEstimated: z.boolean().default(false),
  /** The machine counted in whole metres, so pace and rate are its own figures. */
  wholeMetres: z.boolean().default(false),
  /** The time zone where it was paddled, in minutes east of UTC. */
  utcOffsetMin: orNull(wholeField(-16 * 60, 16 * 60)),
  weightKg: weightField.default(DEFAULT_WEIGHT_KG),
  /** Kept with the session, so that its zones are the same wherever and whenever it is viewed. */
  maxHr: maxHrField.default(DEFAULT_MAX_HR),
});

export const sessionSchema = sessionSummarySchema.extend({
  strokes: listField(strokeSchema, MAX_STROKES),
  heartRate: listField(bpmField.nullable(), MAX_HEART_RATE_SECONDS).default([]),
  steps: listField(stepRecordSchema, MAX_STEPS).default([]),
  pauses: listField(pauseSchema, MAX_STROKES * 2).default([]),
});

export type Sport = z.output<typeof sportField>;
export type SyncState = z.output<typeof syncStateField>;
export type StepRecord = z.output<typeof stepRecordSchema>;
export type Pause = z.output<typeof pauseSchema>;
export type SessionSummary = z.output<typeof sessionSummarySchema>;
export type Session = z.output<typeof sessionSchema>;
/** The bulk of a session, which travels and is stored apart from its summary. */
export type SessionBody = Omit<Session, keyof SessionSummary>;
