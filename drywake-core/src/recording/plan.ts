import { z } from 'zod';
import { idField, instantField } from '../model/fields.ts';
import { opponentSchema } from '../model/opponent.ts';
import { raceSchema } from '../model/race.ts';
import { sportField } from '../model/session.ts';
import { metresField, millisField } from '../model/stroke.ts';
import { type Step, stepSchema } from '../model/workout.ts';

const machineSchema = z.object({
  name: z.string(),
  sport: sportField,
  wholeMetres: z.boolean(),
  powerEstimated: z.boolean(),
  reportsForce: z.boolean(),
  reportsSide: z.boolean(),
});

/** Everything that is settled when a session is armed. */
export const sessionPlanSchema = z.object({
  id: idField,
  userId: z.string().nullable(),
  utcOffsetMin: z.number(),
  weightKg: z.number(),
  maxHr: z.number(),
  machine: machineSchema.nullable(),
  workout: z.object({ id: idField, name: z.string(), steps: z.array(stepSchema) }).nullable(),
  opponent: opponentSchema.nullable(),
  race: raceSchema
    .pick({ code: true, kind: true, value: true })
    // The start by the phone's clock, corrected for its offset from the server's.
    .extend({ startWallMs: z.number() })
    .nullable(),
});

/** With the plan and the series, all that a killed app needs to carry a session on. */
export const checkpointSchema = z.object({
  startedAt: instantField,
  tMs: millisField,
  distanceM: metresField,
  machineKcal: z.number().nullable(),
  savedWallMs: z.number(),
});

export type Machine = z.output<typeof machineSchema>;
export type SessionPlan = z.output<typeof sessionPlanSchema>;
export type Checkpoint = z.output<typeof checkpointSchema>;

/** A race is run as a workout of one step. */
export function stepsOf({ race, workout }: SessionPlan): Step[] {
  if (!race) return workout?.steps ?? [];
  return [
    { kind: 'work', target: race.kind, value: race.value, paceTargetS500: null, spmTarget: null },
  ];
}
