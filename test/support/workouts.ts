import { randomUUID } from 'node:crypto';

const step = (kind) => (target, value) => ({
  kind,
  target,
  value,
  paceTargetS500: null,
  spmTarget: null,
});
export const work = step('work');
export const rest = step('rest');
export const block = (repeats, ...steps) => ({ repeats, steps });

export function workoutOf(...items) {
  const now = '2027-01-04T06:00:00.000Z';
  return {
    id: randomUUID(),
    userId: null,
    name: 'Intervals',
    items,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
}
