import { expect, test } from 'vitest';
import { countSteps } from '../../model/workout.ts';
import { describeTotal } from '../../workouts/steps.ts';
import { opponentForm } from '../opponentForm.ts';
import { paddlerForm } from '../paddlerForm.ts';
import { raceForm } from '../raceForm.ts';
import { draftOfItem, workoutForm } from '../workoutForm.ts';

const step = (kind, target, value, rest) => ({
  type: 'step',
  kind,
  target,
  value,
  paceTargetS500: '',
  spmTarget: '',
  ...rest,
});
const block = (repeats, ...steps) => ({ type: 'block', repeats, steps });
const problemOf = (form, draft) =>
  form
    .safeParse(draft)
    .error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)
    .join();

test('5 × (500 m + 1 min) is 10 steps and “2500 m + 4 min”, and opens again as it was saved', () => {
  const draft = {
    name: ' Fives ',
    items: [
      block(
        '5x',
        step('work', 'distance', '500 m', { paceTargetS500: '2:05' }),
        step('rest', 'time', '1 min'),
      ),
    ],
  };
  const { name, items } = workoutForm.parse(draft);
  expect([name, countSteps(items), describeTotal(items)]).toEqual(['Fives', 10, '2500 m + 4 min']);
  expect(workoutForm.parse({ name, items: items.map(draftOfItem) })).toEqual({ name, items });
});

test.each([
  [step('rest', 'time', '60'), 'items: A workout needs at least one work step'],
  [step('work', 'time', '2:00:01'), 'items.0.value: A time step lasts 10 s to 2 hours'],
  [step('work', 'distance', '49'), 'items.0.value: A distance step is 50 to 42000 m'],
  [step('work', 'strokes', '2001'), 'items.0.value: A stroke step is 5 to 2000 strokes'],
  [block('51', step('work', 'time', '60')), 'items.0.repeats: A block repeats 1 to 50 times'],
  [
    block('5', block('41', step('work', 'time', '60'))),
    'items: A workout can have 200 steps at most',
  ],
  [block('5'), 'items.0.steps: A block needs at least one step'],
])('each limit of a workout has its message (%#)', (item, message) => {
  expect(problemOf(workoutForm, { name: 'A', items: [item] })).toContain(message);
});

test.each([
  ['pace', '0:59', 'value: A pace is 1:00 to 10:00 per 500 m'],
  ['power', '1001 W', 'value: A power is 10 to 1000 W'],
  ['ghost', '', 'ghostSessionId: Choose a session'],
])('an opponent by %s of “%s” is refused', (mode, value, message) => {
  expect(
    problemOf(opponentForm, { mode, value, ghostSessionId: null, label: '', asPartner: false }),
  ).toBe(message);
});

test('a weight is in the paddler’s units unless it names its own', () => {
  const weigh = (units, weightKg) =>
    paddlerForm(units).parse({ displayName: 'A', weightKg, maxHr: '185' }).weightKg;
  expect([weigh('metric', '72,5'), weigh('imperial', '72.5 kg')]).toEqual([72.5, 72.5]);
  expect(weigh('imperial', '160')).toBeCloseTo(72.57, 2);
});

test('a race’s start is read in the creator’s zone, and a date that could be two is refused', () => {
  const draft = { title: 'Heat', kind: 'distance', value: '1 km' };
  for (const [date, time] of [
    ['2027-03-08', '18:30'],
    [' 2027/3/8', '6:30 PM'],
    ['2027.03.08', '18h30'],
  ]) {
    expect(raceForm.parse({ ...draft, date, time })).toMatchObject({
      value: 1000,
      startAt: new Date(2027, 2, 8, 18, 30).toISOString(),
    });
  }
  expect(problemOf(raceForm, { ...draft, date: '03/08/2027', time: '18:30' })).toContain(
    'date: Enter year, month and day',
  );
});
