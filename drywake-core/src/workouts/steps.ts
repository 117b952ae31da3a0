import { formatClock, formatCount, formatSpan } from '../format/figures.ts';
import { countSteps, type Step, type WorkoutItem } from '../model/workout.ts';

export function expandSteps(items: readonly WorkoutItem[]): Step[] {
  return items.flatMap((item) =>
    'repeats' in item ? Array<Step[]>(item.repeats).fill(expandSteps(item.steps)).flat() : item,
  );
}

const AMOUNTS: Record<Step['target'], (value: number) => string> = {
  distance: (metres) => `${metres} m`,
  strokes: (strokes) => formatCount(strokes, 'stroke'),
  time: formatSpan,
};

export const STEP_KINDS: Record<Step['kind'], string> = { work: 'Work', rest: 'Rest' };

export function describeAmount(target: Step['target'], value: number): string {
  return AMOUNTS[target](value);
}

export function describeStep({ kind, target, value }: Step): string {
  return `${STEP_KINDS[kind]} ${describeAmount(target, value)}`;
}

/** "2:05 /500 m · 90 spm", or nothing for a step without targets. */
export function describeTargets({ paceTargetS500, spmTarget }: Step): string {
  return [
    paceTargetS500 && `${formatClock(paceTargetS500)} /500 m`,
    spmTarget && `${spmTarget} spm`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "2500 m + 4 min". A last rest is run, but it is not part of what the paddler sets out to do. */
export function describeTotal(items: readonly WorkoutItem[]): string {
  const steps = expandSteps(items);
  if (steps.at(-1)?.kind === 'rest') steps.pop();
  const totals = { distance: 0, strokes: 0, time: 0 };
  for (const { target, value } of steps) totals[target] += value;
  return (Object.keys(totals) as Step['target'][])
    .filter((target) => totals[target] > 0)
    .map((target) => describeAmount(target, totals[target]))
    .join(' + ');
}

/** "10 steps · 2500 m + 4 min". */
export function describeWorkout(items: readonly WorkoutItem[]): string {
  return `${formatCount(countSteps(items), 'step')} · ${describeTotal(items)}`;
}
