import { z } from 'zod';
import { idField, instantField, rangeField, textField, wholeField } from './fields.ts';
import { MAX_SESSION_MS, metresField } from './stroke.ts';

/** No 0, O, 1 or I. */
export const RACE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const RACE_CODE_LENGTH = 6;
export const MAX_ENTRANTS = 200;

export const raceCodeField = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{6}$/, 'A race code has 6 letters and digits');

export const raceTitleField = textField('A title', 1, 60);
const raceHeading = z.object({ title: raceTitleField, startAt: instantField });

export const newRaceSchema = z.discriminatedUnion('kind', [
  raceHeading.extend({
    kind: z.literal('distance'),
    value: wholeField(50, 42_195, 'A race is 50 to 42195 m long'),
  }),
  raceHeading.extend({
    kind: z.literal('time'),
    value: wholeField(10, 7200, 'A race lasts 10 s to 2 hours'),
  }),
]);

export const raceResultSchema = z.object({
  distanceM: metresField,
  tMs: rangeField(0, MAX_SESSION_MS).overwrite(Math.round),
});
export const raceWatchSchema = z.object({ code: raceCodeField });
export const raceProgressSchema = raceResultSchema.extend(raceWatchSchema.shape);

const entrantSchema = raceResultSchema.extend({
  /** Null once the paddler has deleted their account. */
  userId: idField.nullable(),
  displayName: z.string(),
  finishedAt: z.string().nullable(),
  place: z.number().nullable(),
  late: z.boolean(),
});

export const raceSchema = raceHeading.extend({
  code: raceCodeField,
  kind: z.enum(['distance', 'time']),
  value: z.number(),
  status: z.enum(['scheduled', 'lobby', 'live', 'finished']),
  entrants: z.array(entrantSchema),
});

export type NewRace = z.output<typeof newRaceSchema>;
export type RaceProgress = z.output<typeof raceProgressSchema>;
export type Entrant = z.output<typeof entrantSchema>;
export type Race = z.output<typeof raceSchema>;
export type RaceCourse = Pick<Race, 'kind' | 'value'>;
