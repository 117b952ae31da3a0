import { z } from 'zod';
import { formatClock } from '../format/figures.ts';
import {
  numberReader,
  readField,
  readMetres,
  readPace,
  readSeconds,
  type TextReader,
  typedField,
} from '../format/typed.ts';
import {
  EMPTY_BLOCK,
  repeatsField,
  type Step,
  stepFields,
  stepSchema,
  type Workout,
  type WorkoutItem,
  workoutItemsField,
  workoutNameField,
} from '../model/workout.ts';

/** A workout as it is typed. */
export interface StepDraft extends Pick<Step, 'kind' | 'target'> {
  type: 'step';
  value: string;
  paceTargetS500: string;
  spmTarget: string;
}
export interface BlockDraft {
  type: 'block';
  repeats: string;
  steps: ItemDraft[];
}
export type ItemDraft = StepDraft | BlockDraft;
export interface WorkoutDraft {
  name: string;
  items: ItemDraft[];
}
export type WorkoutContent = Pick<Workout, 'name' | 'items'>;

export const AMOUNT_READERS: Record<Step['target'], TextReader> = {
  time: readSeconds,
  distance: readMetres,
  strokes: numberReader({ strokes: 1 }),
};
const readRate = numberReader({ spm: 1 });

const stepForm = z
  .object({
    type: z.literal('step'),
    kind: stepFields.kind,
    target: stepFields.target,
    value: z.string(),
    paceTargetS500: z.string().trim(),
    spmTarget: z.string().trim(),
  })
  .transform(
    (
      { kind, target, value, paceTargetS500: pace, spmTarget: rate },
      context,
    ): z.input<typeof stepSchema> => ({
      kind,
      target,
      value: readField(AMOUNT_READERS[target], value, context, 'value'),
      paceTargetS500: pace ? readField(readPace, pace, context, 'paceTargetS500') : null,
      spmTarget: rate ? readField(readRate, rate, context, 'spmTarget') : null,
    }),
  )
  .pipe(stepSchema);

const itemForm: z.ZodType<WorkoutItem, ItemDraft> = z.discriminatedUnion('type', [
  stepForm,
  z.object({
    type: z.literal('block'),
    repeats: typedField(numberReader({ x: 1, '×': 1, times: 1 }), repeatsField),
    steps: z.lazy(() => z.array(itemForm).min(1, EMPTY_BLOCK)),
  }),
]);

export const workoutItemsForm = z
  .array(itemForm)
  .transform((items): unknown => items)
  .pipe(workoutItemsField);

export const workoutForm: z.ZodType<WorkoutContent, WorkoutDraft> = z.object({
  name: workoutNameField,
  items: workoutItemsForm,
});

export function draftOfItem(item: WorkoutItem): ItemDraft {
  if ('repeats' in item) {
    return { type: 'block', repeats: `${item.repeats}`, steps: item.steps.map(draftOfItem) };
  }
  return {
    type: 'step',
    kind: item.kind,
    target: item.target,
    value: item.target === 'time' ? formatClock(item.value) : `${item.value}`,
    paceTargetS500: item.paceTargetS500 === null ? '' : formatClock(item.paceTargetS500),
    spmTarget: `${item.spmTarget ?? ''}`,
  };
}
