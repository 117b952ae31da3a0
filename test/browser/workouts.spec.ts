import { expect } from '@playwright/test';
import { rest, work } from '../support/workouts.ts';
import { test } from './fixtures.ts';

test('check 1: empty start', async ({ app }) => {
  await app.tab('Workouts');
  await expect(app.text('No workouts yet — create one')).toBeVisible();
  await app.tap('Create workout');
  await app.fill('Name', '5×500m / 1min rest');
  await expect(app.button('Save')).toBeDisabled();
  await app.tap('Add block');
  await app.fill('Repeats', '5');
  await app.fill('Metres', '500 m');
  await app.fill('Min:sec', '1 min');
  await expect(app.all('preview')).toHaveText('10 steps · 2500 m + 4 min');
  await app.tap('Save');
  await expect(app.all('workout')).toContainText('10 steps · 2500 m + 4 min');
});

test('the editor nests, reorders, names each limit and asks before losing changes', async ({
  app,
}) => {
  await app.addWorkout('Ladder', work('time', 60), rest('time', 30));
  await app.tab('Workouts');
  await app.tap('Duplicate Ladder');
  await app.tap(/^Ladder copy/);
  await app.tap('Move step 2 up');
  await expect(app.all('preview')).toHaveText('2 steps · 1 min 30 s');
  await app.fill('Min:sec', '9');
  await expect(app.all('items.1').getByRole('alert')).toHaveText(
    'A time step lasts 10 s to 2 hours',
  );
  await expect(app.button('Save')).toBeDisabled();
  await app.tap('Remove step 2');
  await app.tap('Add block');
  await app.all('items.1').getByRole('button', { name: 'Add block' }).click();
  await expect(app.all('preview')).toContainText('41 steps');
  await app.fill('Repeats', '50');
  await expect(app.role('alert')).toContainText('200 steps at most');
  await app.tap('Back');
  await app.answer('Keep editing');
  await app.tap('Back');
  await app.answer('Discard');
  await app.tap('Delete Ladder');
  await app.answer('Delete');
  await expect(app.all('workout')).toHaveText(['Ladder copy2 steps · 1 min']);
});

test('check 5: interval steps', async ({ app }) => {
  await app.addWorkout('Minute', { ...work('time', 60), spmTarget: 90 }, rest('time', 30));
  await app.sitDown();
  await app.choose(/Pick workout/);
  await app.choose(/Minute/);
  await app.start();
  await app.skip(59_900);
  await expect(app.all('step')).toContainText(/Work.*0:01.*Next: Rest 30 s.*90 spm/);
  expect(await app.simulate(({ cues }) => cues)).toEqual([]);
  const sound = app.page.waitForResponse(/beep.*wav/);
  await app.skip(102);
  await expect(app.all('step')).toContainText(/Rest.*0:30/);
  expect(await app.simulate(({ cues }) => cues)).toEqual(['beep', 'vibrate']);
  expect((await sound).ok()).toBe(true);
  await app.rest();
  await app.skip(30_000);
  await expect(app.all('Steps')).toContainText(/1 Work.*1:00.0.*2 Rest.*0:30.0/s);
});

test('check 6: pace opponent', async ({ app }) => {
  await app.sitDown({ speedMps: 500 / 130 });
  await app.tap(/Virtual opponent/);
  await app.choose('Fixed power');
  await app.fill('Power in watts', '202,5 W');
  await expect(app.text('The same as 2:00.0 /500 m')).toBeVisible();
  await app.choose('Fixed pace');
  await app.fill('Pace per 500 m', '2:00');
  await app.start();
  await app.skip(300_001);
  await expect(app.all('lane')).toContainText('−96 m−23.1 s');
});

test('check 7: ghost replay', async ({ app }) => {
  await app.sitDown({ rateSpm: 83 });
  await app.record(300_000);
  await app.tab('Logbook');
  await app.tap(/Just row/);
  await app.tap('Use as ghost');
  await app.simulate(({ boathouse }) => void (boathouse.reference.athlete.effort.rateSpm = 95));
  await app.start();
  for (let minute = 1; minute <= 5; minute++) {
    await app.skip(59_000);
    await expect(app.tile('time')).toHaveText(new RegExp(`^${minute - 1}:5`));
    await expect(app.all('gap-metres')).toHaveText(/^[+−]?[0-5] m$/);
  }
  await app.skip(10_000);
  await expect(app.all('lane')).toContainText('Ghost finished');
});
