import { expect } from '@playwright/test';
import { sampleSession } from 'dev/server/sampleSession';
import { expandSteps, METRIC_KEYS } from 'drywake-core';
import { block, rest, work, workoutOf } from '../support/workouts.ts';
import { test } from './fixtures.ts';
import { expectNothingClipped, inspectScreen, SIZES } from './inspect.ts';

const LONG_NAME = 'Wednesday threshold pyramid with floats';
const INTERVALS = block(
  3,
  { ...work('distance', 500), paceTargetS500: 155, spmTarget: 100 },
  rest('time', 60),
);

async function busyAccount(site) {
  const account = await site.account(`a.long.address.${crypto.randomUUID()}@drywake.test`);
  await account.updateProfile({ displayName: 'Masters squad captain of the boathouse' });
  const workout = { ...workoutOf(), name: LONG_NAME, steps: expandSteps([INTERVALS]) };
  for (const days of [9, 4, 2])
    await account.pushSession(
      sampleSession({ strokes: days * 300, startMs: Date.now() - days * 9e7 }),
    );
  await account.pushSession({
    ...sampleSession({ strokes: 9999, workout, startMs: Date.now() - 9e7 }),
    note: 'Held the rate. '.repeat(33),
  });
  return account;
}

test('legibility: every metric and tile count fits, at 4:06:45 and 42,195 m', async ({ app }) => {
  await app.sitDown({ speedMps: 42_195.5 / 14_805, rateSpm: 20 }, 'Chest strap');
  await app.start();
  await app.skip(14_805_100);
  await expect(app.tile('time')).toHaveText('4:06:45');
  await expect(app.tile('distance')).toHaveText('42,195');
  await inspectScreen(app, 'live-marathon');
  for (const [from, count] of [
    [0, 4],
    [4, 5],
    [9, 6],
    [11, 7],
    [7, 8],
    [14, 8],
  ]) {
    const tiles = [...METRIC_KEYS, ...METRIC_KEYS].slice(from, from + count);
    await app.simulate(
      ({ app }, wanted) =>
        app.layouts.save({ ...app.stores.layouts.getState().all[0], tiles: wanted }),
      tiles,
    );
    for (const size of Object.keys(SIZES)) await expectNothingClipped(app, size, `${tiles}`);
  }
});

test('screens: a fresh install', async ({ app }) => {
  await inspectScreen(app, 'train-empty');
  for (const tab of ['Workouts', 'Logbook', 'Profile']) {
    await app.tab(tab);
    await inspectScreen(app, `${tab.toLowerCase()}-empty`);
  }
  for (const [name, row] of Object.entries({
    paddler: /About you/,
    'devices-empty': /Paired/,
    privacy: /Your data/,
    layouts: /Tile layouts/,
  })) {
    await app.tap(row);
    await inspectScreen(app, name);
    if (name !== 'layouts') await app.tap('Back');
  }
  await app.tap('Edit Endurance');
  await inspectScreen(app, 'layout');
  await app.page.goto(`${app.site.appUrl}/nowhere`);
  await app.button('Go back').waitFor();
  await inspectScreen(app, 'not-found');
  await app.tap('Go back');
  await app.tap(/Join a race/);
  await inspectScreen(app, 'join-signed-out');
  await app.tap('Sign in');
  await app.tap('Send code');
  await inspectScreen(app, 'sign-in');
  await app.fill('E-mail address', `${crypto.randomUUID()}@drywake.test`);
  await app.tap('Send code');
  await app.fill('Code', '12345');
  await app.tap('Sign in');
  await inspectScreen(app, 'sign-in-code');
});

test('screens: devices and a session', async ({ app }) => {
  await app.simulate(({ radio }) => radio.setState('denied'));
  await app.tap(/Ergometer/);
  await inspectScreen(app, 'connect-denied');
  await app.simulate(({ radio }) => radio.setState('ready'));
  await app.tap(/KF204417/);
  await app.role('progressbar', 'Set-up').waitFor();
  await inspectScreen(app, 'connect');
  await expect
    .poll(() => app.skip(5000).then(() => app.button(/KF204417.*Connected/).count()), {
      intervals: [50],
    })
    .toBe(1);
  await app.tap('Done');
  await app.pair('Reference kayak', 'Chest strap');
  await inspectScreen(app, 'train');
  await app.start();
  await app.skip(420_000);
  for (const name of ['live', 'live-balance', 'live-trend']) {
    await inspectScreen(app, name);
    await app.tap('Next chart');
  }
  await app.all('tile-power').click({ delay: 900 });
  await inspectScreen(app, 'live-metrics');
  await app.tap('Close');
  await app.tap('Pause');
  await inspectScreen(app, 'live-paused');
  await app.tap('Resume');
  await app.simulate(
    (world) => ((world.diskFull = true), world.clock.skip(3000), world.radio.setState('off')),
  );
  await inspectScreen(app, 'live-failing');
  await app.simulate((world) => void (world.diskFull = false));
  await app.finish();
  await inspectScreen(app, 'summary');
  await app.tap('Save');
  await app.tab('Profile');
  await app.tap(/Paired devices/);
  await inspectScreen(app, 'devices');
  await app.tap(/Reference kayak/);
  await inspectScreen(app, 'device');
});

test('screens: workouts and opponents', async ({ app }) => {
  await app.addWorkout(LONG_NAME, block(2, INTERVALS, work('strokes', 200)));
  await app.sitDown({}, 'Chest strap');
  await app.tab('Workouts');
  await inspectScreen(app, 'workouts');
  await app.tap(/^Wednesday/);
  await app.fill('Metres', '1,000');
  await inspectScreen(app, 'workout');
  await app.tap('Back');
  await inspectScreen(app, 'dialog');
  await app.answer('Discard');
  await app.tab('Train');
  await app.choose(/Pick workout/);
  await app.choose(/^Wednesday/);
  await app.start();
  await inspectScreen(app, 'live-workout');
  await app.simulate(({ radio }) => radio.setState('locationOff'));
  await inspectScreen(app, 'live-workout-banner');
  await app.simulate(({ radio }) => radio.setState('ready'));
  await app.tap('Finish');
  await app.tap(/Virtual opponent/);
  await app.fill('Label', 'Last season’s best');
  await inspectScreen(app, 'opponent');
  await app.start();
  await app.skip(400_000);
  await inspectScreen(app, 'live-opponent');
});

test('screens: the logbook and a race', async ({ app, site }) => {
  const [account, rival] = [await busyAccount(site), await site.account()];
  await app.pair('Reference kayak');
  await app.signIn(account.email);
  await inspectScreen(app, 'profile');
  await app.tab('Train');
  const startMs = site.now() + 300_000;
  const { code } = await rival.createRace({
    title: `${LONG_NAME}, open final`,
    kind: 'distance',
    value: 300,
    startAt: new Date(startMs).toISOString(),
  });
  await rival.joinRace(code);
  await app.tap(/Join a race/);
  await app.fill('Race code', code);
  await app.tap('Find race');
  await app.button('Join').waitFor();
  await inspectScreen(app, 'join');
  await app.tap('Join');
  for (const [name, testId, thenMs] of [
    ['lobby', 'countdown', 20_000],
    ['live-race', 'lane', 110_000],
  ]) {
    await app.all(testId).waitFor();
    await inspectScreen(app, name);
    const ms = startMs + thenMs - site.now();
    for (const clock of [site, app]) await clock.skip(ms);
  }
  await rival.sendLateResult(code, { distanceM: 300, tMs: 101_300 });
  await expect(app.text('late result')).toBeVisible();
  await inspectScreen(app, 'results');

  const refusal = {
    status: 413,
    json: { statusCode: 413, message: 'body: Larger than 48 MB' },
    headers: { 'access-control-allow-origin': '*' },
  };
  await app.page.route('**/sessions', (route) => route.fulfill(refusal));
  await app.tap('Continue to summary');
  await app.tap('Save');
  await app.tab('Logbook');
  await expect(app.all('session').filter({ hasText: code })).toContainText(
    /Failed.*Larger than 48 MB/,
  );
  await inspectScreen(app, 'logbook');
  await app.tap(/^Wednesday/);
  await app.all('cursor').waitFor();
  await inspectScreen(app, 'session');
  for (const part of ['Charts', 'Splits', 'Strokes']) {
    await app.choose(part);
    await app.role('radio', part).evaluate((element) => element.scrollIntoView());
    await inspectScreen(app, `session-${part.toLowerCase()}`);
  }
});

test('screens: the panel', async ({ visitor, site }) => {
  const account = await busyAccount(site);
  const panel = await (await visitor()).openPanel(account.email);
  await panel.all('totals').waitFor();
  await inspectScreen(panel, 'panel-logbook');
  const requested = new Promise((hold) => panel.page.route('**/sessions/*', hold, { times: 1 }));
  await panel.tap(/^Wednesday/);
  await inspectScreen(panel, 'panel-loading');
  await (await requested).abort();
  await panel.button('Try again').waitFor();
  await inspectScreen(panel, 'panel-failing');
  await panel.tap('Try again');
  await panel.all('cursor').waitFor();
  await inspectScreen(panel, 'panel-session');
  await panel.tap('Back');
  await panel.tab('Races');
  await inspectScreen(panel, 'panel-races-empty');
  await panel.tap('New race');
  await panel.fill('Title', LONG_NAME);
  await panel.fill('Date', '2090-05-01');
  await inspectScreen(panel, 'panel-new-race');
  await panel.tap('Create race');
  await account.joinRace(await panel.all('race-code').textContent());
  await panel.all('entrant').waitFor();
  await inspectScreen(panel, 'panel-race');
  await panel.tap('Back');
  await inspectScreen(panel, 'panel-races');
  await panel.tab('Account');
  await inspectScreen(panel, 'panel-account');
  await panel.tap('Sign out');
  await inspectScreen(panel, 'panel-sign-in');
});
