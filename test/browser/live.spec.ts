import { expect } from '@playwright/test';
import { test } from './fixtures.ts';

test('check 2: Bluetooth off', async ({ app }) => {
  await app.simulate(({ radio }) => radio.setState('off'));
  await app.tap(/Ergometer.*Connect/);
  await expect(app.heading('Connect')).toBeVisible();
  await expect(app.role('alert')).toContainText('Bluetooth is off');
  await app.tap('Open settings');
  expect(await app.simulate(({ radio }) => radio.settingsOpened)).toBe('off');
  await app.tap('Done');
  await expect(app.button('Start')).toBeDisabled();
});

test('check 3: live pace', async ({ app }) => {
  await app.sitDown({ speedMps: 3, rateSpm: 90 });
  await app.start();
  await expect(app.all('phase')).toHaveText('Start paddling');
  await app.skip(3 * 667 + 1);
  await expect(app.tile('pace')).toHaveText('2:46.7');
  await expect(app.all('tile-pace')).toContainText('/500 m');
  await expect(app.tile('distance')).toHaveText('6');
});

test('check 4: stalled link', async ({ app }) => {
  await app.sitDown();
  await app.start();
  await app.skip(10_001);
  await app.rest();
  await app.skip(4900);
  await expect(app.all('phase')).toHaveText('Recording');
  await app.skip(200);
  await expect(app.all('phase')).toHaveText('Paused');
  await expect(app.tile('time')).toHaveText('0:10');
  await app.paddle();
  await app.skip(501);
  await expect(app.all('phase')).toHaveText('Recording');
});

test('check 8: missing heart rate', async ({ app }) => {
  await app.sitDown();
  await app.start();
  await app.skip(200_001);
  await expect(app.tile('heartRate')).toHaveText('—');
  await app.finish();
  await expect(app.all('500 m splits')).toContainText(/500 m2:46.72:46.7.*600 m0:33.32:46.7/);
  await app.fill('Note', 'First go');
  await app.tap('Save');
  await expect(app.text('Saved to your logbook')).toBeVisible();
  await app.page.reload();
  await app.tab('Logbook');
  await expect(app.all('session')).toContainText(/Just row.*Local.*600.*3:20/);
  expect(
    await app.simulate(({ app }) => app.stores.sessions.getState().rows[0].item),
  ).toMatchObject({ avgHr: null, note: 'First go' });
});

test('a reload mid-session offers Resume, and the session carries on', async ({ app }) => {
  await app.pair('Reference kayak', 'Chest strap');
  await app.start();
  await app.skip(200_000);
  await expect(app.tile('time')).toHaveText(/3:2[2-9]/);
  await app.page.reload();
  await expect(app.role('dialog')).toContainText(/at 6\d\d m/);
  await app.answer('Resume');
  await expect(app.all('phase')).toHaveText('Recording');
  await app.skip(100_000);
  await app.finish();
  await app.page.reload();
  await expect(app.stat('Distance')).toContainText(/9\d\d/);
  await expect(app.stat('Average pace')).toContainText('2:46.7');
  await expect(app.heading('Time in zones')).toBeVisible();
});

test('stray touch: Finish, Back and Discard lose nothing without a confirmation', async ({
  app,
}) => {
  await app.tab('Profile');
  await app.tab('Train');
  await app.sitDown();
  await app.tap(/Virtual opponent/);
  await app.start();
  await app.skip(10_001);
  await app.tap('Finish');
  await app.skip(10_000);
  await app.answer('Keep going');
  await expect(app.tile('distance')).toHaveText('60');
  await app.finish();
  await app.tap('Discard');
  await app.answer('Keep it');
  await expect(app.stat('Distance')).toContainText('60');
  await app.tap('Discard');
  await app.answer('Discard');
  await app.tab('Logbook');
  await expect(app.text('No sessions yet')).toBeVisible();
});

test('a long-press swaps a tile while recording goes on, and the choice is kept', async ({
  app,
}) => {
  await app.sitDown();
  await app.start();
  await app.all('tile-calories').click({ delay: 900 });
  await app.skip(10_001);
  await app.choose('Strokes 20');
  await expect(app.tile('strokeCount')).toHaveText('20');
  await app.page.reload();
  await app.answer('Resume');
  await expect(app.tile('strokeCount')).toBeVisible();
  await app.tap('Switch layout');
  await app.choose(/Sprint/);
  await expect(app.all(/^tile-/)).toHaveCount(4);
});

test('layouts can be created, reordered, chosen and deleted', async ({ app }) => {
  await app.tab('Profile');
  await app.tap(/Tile layouts/);
  await app.tap('Create layout');
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText('A name is required');
  await app.fill('Name', 'Mine');
  await expect(app.button('Remove Time')).toBeDisabled();
  await app.tap('Move Time up');
  await app.tap('Add tile');
  await app.choose('Zone');
  await app.tap('Save');
  await app.choose('Mine Time, Distance, Pace, Stroke rate, Zone');
  await app.tap('Edit Mine');
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.role('radio', /Everyday/)).toBeChecked();
});

test('charts turn with a swipe, and say what the machine does not report', async ({ app }) => {
  await app.pair('FTMS kayak');
  await app.start();
  await expect(app.all('charts')).toContainText('Trend');
  const { x, y, width } = await app.all('charts').boundingBox();
  await app.page.mouse.move(x + width - 40, y + 90);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 40, y + 90, { steps: 8 });
  await app.page.mouse.up();
  await expect(app.all('charts')).toContainText('does not report force');
  await app.tap('Next chart');
  await expect(app.all('charts')).toContainText('does not report which side');
});

test('Bluetooth going off mid-session counts down 30 s, and then offers Resume or Finish', async ({
  app,
}) => {
  await app.sitDown();
  await app.start();
  await app.skip(10_001);
  await app.simulate(({ radio }) => radio.setState('off'));
  await app.skip(6100);
  await expect(app.all('phase')).toHaveText('Reconnecting 24 s');
  await expect(app.role('alert')).toContainText('Bluetooth is off');
  await app.skip(24_900);
  await expect(app.all('phase')).toHaveText('Link lost');
  await app.tap('Resume');
  await app.simulate(({ radio, clock }) => (radio.setState('ready'), clock.hold(false)));
  await expect(app.all('phase')).toHaveText('Recording');
  await expect(app.tile('distance')).toHaveText(/1\d\d/);
  await expect(app.tile('avgPace')).toHaveText('2:46.7');
});

test('Profile renames and forgets devices, and takes weight and units signed out', async ({
  app,
}) => {
  await app.pair('PM5', 'Chest strap');
  await expect(app.button(/Chest strap \d+ bpm · battery\s80%/)).toBeVisible();
  await app.tab('Profile');
  await app.tap(/About you/);
  await app.fill('Weight in kg', '1,000');
  await app.tap('Save');
  await expect(app.role('alert')).toContainText('could mean 1000 or 1');
  await app.fill('Weight in kg', ' 72,5');
  await app.tap('Save');
  await app.choose('Imperial units');
  await expect(app.button(/About you 159.8 lb/)).toBeVisible();
  await app.tap(/Paired devices/);
  await app.tap(/PM5/);
  await app.fill('Name', 'Shed erg');
  await app.choose('Canoe');
  await app.tap('Save');
  await app.tap(/Shed erg Canoe/);
  await app.tap('Forget');
  await app.answer('Forget');
  await expect(app.heading('Paired devices')).toBeVisible();
  await app.tap('Back');
  await app.tab('Train');
  await expect(app.button('Start')).toBeDisabled();
});

test('the metric sheet stays open when the device rotates', async ({ app }) => {
  await app.sitDown();
  await app.start();
  await app.all('tile-calories').click({ delay: 900 });
  await app.page.setViewportSize({ width: 915, height: 412 });
  await expect.poll(async () => (await app.all('phase').boundingBox()).x).toBeGreaterThan(500);
  await expect(app.heading('Show on this tile')).toBeVisible();
});

test('the chart page stays selected when the window grows to tablet size', async ({ app }) => {
  await app.sitDown();
  await app.start();
  await app.tap('Next chart');
  await app.page.setViewportSize({ width: 800, height: 1280 });
  await app.text('Trend').waitFor();
  await expect(app.text('Power balance')).toBeVisible();
});
