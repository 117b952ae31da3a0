import { expect } from '@playwright/test';
import { formatInstant } from 'drywake-core';
import { DESKTOP, test } from './fixtures.ts';

test('check 10: invalid race code', async ({ app }) => {
  await app.tap(/Join a race/);
  await expect(app.text('Sign in and go online')).toBeVisible();
  await app.tap('Sign in');
  await app.enterCode();
  await app.fill('Race code', 'zzz 999');
  await app.tap('Find race');
  await expect(app.role('alert')).toHaveText('Race not found');
});

test('check 11: live race', async ({ visitor, site }) => {
  const title = '<i>Club</i> 1000';
  const panel = await (await visitor({ viewport: DESKTOP })).openPanel();
  await panel.tab('Races');
  await panel.tap('New race');
  await panel.fill('Title', title);
  await panel.fill('Date', '2020-01-01');
  await panel.tap('Create race');
  await expect(panel.role('alert')).toHaveText('The start is in the past');
  const startMs = Math.ceil(site.now() / 60_000 + 5) * 60_000;
  await panel.fill('Date', formatInstant(startMs, 'YYYY-MM-DD'));
  await panel.fill('Start time', formatInstant(startMs, 'HH:mm'));
  await panel.tap('Create race');
  const code = await panel.all('race-code').textContent();

  // Their clocks are seven minutes apart, and their speeds 0.2 s apart over the 1000 m.
  const boats = [
    { name: 'Quick', skewMs: 240_000, seconds: 250 },
    { name: '<b>Close</b>', skewMs: -180_000, seconds: 250.2 },
  ];
  const apps = await Promise.all(
    boats.map(async ({ name, skewMs, seconds }) => {
      const account = await site.account();
      await account.updateProfile({ displayName: name });
      const app = await (await visitor()).openApp({ skewMs });
      await app.pair('Reference kayak');
      await app.simulate(
        ({ boathouse }, speed) => void (boathouse.reference.athlete.effort.speedMps = speed),
        1000 / seconds,
      );
      await app.signIn(account.email);
      await app.tab('Train');
      await app.tap(/Join a race/);
      await app.fill('Race code', ` ${code.toLowerCase()}`);
      await app.tap('Find race');
      await expect(app.text(title)).toBeVisible();
      await app.tap('Join');
      await expect(app.heading('2 entrants')).toBeVisible();
      await app.all('countdown').waitFor();
      return app;
    }),
  );
  async function skipTo(sinceStartMs) {
    const ms = startMs + sinceStartMs - site.now();
    for (const clock of [site, ...apps]) await clock.skip(ms);
  }

  await skipTo(-50_000);
  for (const app of apps) {
    await expect(app.all('countdown')).toHaveText(/0:[345]\d/);
    await expect(app.all('countdown')).not.toHaveText(await app.all('countdown').textContent());
  }
  await skipTo(80_000);
  await expect(apps[0].all('lane')).toContainText('<b>Close</b>');
  await expect(apps[1].all('lane')).toContainText('Quick');
  await expect(apps[0].button('Pause')).toHaveCount(0);
  await expect(panel.all('entrant').first()).toContainText(/[34]\d\d m/);
  const gapTimes = await apps[0].simulate(
    ({ app, clock }) =>
      new Promise((done) => {
        const times = [];
        app.stores.race.subscribe(
          (now, before) =>
            now.standing !== before.standing && times.push(clock.now()) === 4 && done(times),
        );
      }),
  );
  expect(Math.round((gapTimes[3] - gapTimes[0]) / 3000)).toBe(1);

  // A race in which nobody has moved for two minutes is over, so time goes by in smaller steps.
  await skipTo(170_000);
  await expect(panel.all('entrant').first()).toContainText(/[67]\d\d m/);
  await skipTo(255_000);
  for (const viewer of [...apps, panel]) {
    await expect(viewer.all('entrant')).toHaveText([
      /^1Quick.*4:10.0$/,
      /^2<b>Close<\/b>.*4:10.2$/,
    ]);
    await expect(viewer.text('Finished')).toBeVisible();
  }
  await apps[0].tap('Continue to summary');
  await apps[0].tap('Save');
  await apps[0].tab('Logbook');
  await expect(apps[0].all('session')).toContainText(new RegExp(`Race ${code}.*Synced.*1,000`));
});
