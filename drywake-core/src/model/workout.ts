import { z } from 'zod';
import { instantField, listField, orNull, textField, wholeField } from './fields.ts';
import { paceField } from './opponent.ts';
import { syncedFields } from './sync.ts';

export const MAX_STEPS = 200;
export const EMPTY_BLOCK = 'A block needs at least one step';

const STEP_LIMITS = {
  time: { min: 10, max: 7200, message: 'A time step lasts 10 s to 2 hours' },
  distance: { min: 50, max: 42_000, message: 'A distance step is 50 to 42000 m' },
  strokes: { min: 5, max: 2000, message: 'A stroke step is 5 to 2000 strokes' },
};

export const stepFields = {
  kind: z.enum(['work', 'rest']),
  target: z.enum(['time', 'distance', 'strokes']),
  value: z.number().int('Use a whole number'),
  paceTargetS500: orNull(paceField.int('A target pace is in whole seconds')),
  spmTarget: orNull(wholeField(10, 200, 'A target rate is 10 to 200 strokes a minute')),
};

export const stepSchema = z.object(stepFields).superRefine(({ target, value }, context) => {
  const { min, max, message } = STEP_LIMITS[target];
  if (value < min || value > max) context.addIssue({ code: 'custom', path: ['value'], message });
});

export type Step = z.output<typeof stepSchema>;
export interface Block {
  repeats: number;
  steps: WorkoutItem[];
}
export type WorkoutItem = Step | Block;

export const repeatsField = wholeField(1, 50, 'A block repeats 1 to 50 times');
export const workoutNameField = textField('A name', 1, 40);

function stepOrBlockOf(item: z.ZodType<WorkoutItem>): z.ZodType<WorkoutItem> {
  const steps = listField(item, MAX_STEPS).refine((items) => items.length > 0, EMPTY_BLOCK);
  return z.union([stepSchema, z.object({ repeats: repeatsField, steps })]);
}

/** Counts by multiplying, so that an absurd workout is refused without being expanded. */
export function countSteps(items: readonly WorkoutItem[], kind?: Step['kind']): number {
  let count = 0;
  for (const item of items) {
    if ('repeats' in item) count += item.repeats * countSteps(item.steps, kind);
    else if (!kind || item.kind === kind) count += 1;
  }
  return count;
}

export const workoutItemsField = listField(stepOrBlockOf(stepOrBlockOf(stepSchema)), MAX_STEPS)
  .refine((items) => countSteps(items, 'work') > 0, 'A workout needs at least one work step')
  .refine(
    (items) => countSteps(items) <= MAX_STEPS,
    `A workout can have ${MAX_STEPS} steps at most, counting repeats`,
  );

export const workoutSchema = z.object({
  ...syncedFields,
  deleted: z.literal(false).default(false),
  name: workoutNameField,
  items: workoutItemsField,
  createdAt: instantField,
});
export type Workout = z.output<typeof workoutSchema>;
