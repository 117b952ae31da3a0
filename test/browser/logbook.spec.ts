import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { sampleSession } from 'dev/server/sampleSession';
import { work, workoutOf } from '../support/workouts.ts';
import { DESKTOP, test } from './fixtures.ts';

test('check 9: offline sync', async ({ app, site }) => {
  const account = await site.account();
  await app.pair('Reference kayak');
  await app.signIn(account.email);
  await app.page.context().setOffline(true);
  await app.tab('Train');
  await app.record(60_000);
  await app.tab('Logbook');
  await expect(app.all('session')).toContainText('Pending');
  await expect(app.text('Sign in and go online')).toBeVisible();
  await app.page.context().setOffline(false);
  await expect(app.all('session')).toContainText('Synced', { timeout: 60_000 });
  const [{ id }] = (await account.pullSessions()).items;
  expect((await account.session(id)).strokes.length).toBeGreaterThan(85);
});

test('check 12: deleting a session', async ({ app, site }) => {
  const account = await site.account();
  await account.pushSession(sampleSession({ strokes: 100 }));
  await app.signIn(account.email);
  await app.tab('Logbook');
  await app.tap(/Just row.*Synced/);
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.text('No sessions yet')).toBeVisible();
  const pulled = app.page.waitForResponse(/\/sessions\?since/);
  await app.tap('Refresh');
  await pulled;
  await expect(app.button('Refresh')).toBeEnabled();
  await expect(app.all('session')).toHaveCount(0);
  expect((await account.pullSessions()).items).toMatchObject([{ deleted: true }]);
});

test('the Logbook filters, and Session detail has a cursor, a stroke table, a note and exports', async ({
  app,
  site,
}) => {
  const account = await site.account();
  const workout = { ...workoutOf(), steps: [work('distance', 1000)] };
  const { id, strokeCount } = await account.pushSession(
    sampleSession({ strokes: 999, workout, startMs: site.now() }),
  );
  await account.pushSession(sampleSession({ strokes: 100, startMs: Date.UTC(2020, 0) }));
  await app.signIn(account.email);
  await app.tab('Logbook');
  await expect(app.all('totals')).toContainText('1.2 km');
  await app.choose('Year');
  await expect(app.all('totals')).toContainText('1.0 km');
  await app.choose('All');
  await app.tap('Any workout');
  await app.choose('Intervals');
  await expect(app.all('totals')).toContainText('Sessions1');
  await app.tap(/Intervals.*Synced/);

  await app.all('trace-Power').click({ position: { x: 20, y: 40 } });
  await app.tap('Next stroke');
  await expect(app.all('cursor')).toContainText('Stroke 2 · right');
  await app.choose('Strokes');
  await expect(app.role('group', /^Stroke 3 L/)).toBeVisible();
  expect(await app.page.getByRole('group').count()).toBeLessThan(100);

  await app.fill('Note', '<b>Good</b>');
  await app.tap('Save note');
  await expect.poll(async () => (await account.session(id)).note).toBe('<b>Good</b>');
  await app.tap('Export');
  const download = app.page.waitForEvent('download');
  await app.tap(/CSV/);
  expect(readFileSync(await (await download).path(), 'utf8').split('\r\n')).toHaveLength(
    strokeCount + 1,
  );
});

test('local sessions are attached at sign-in, and data deletion shows its status', async ({
  app,
  site,
}) => {
  const account = await site.account();
  await app.pair('Reference kayak');
  await app.record(20_000);
  await app.signIn(account.email);
  await app.answer('Add');
  await expect.poll(async () => (await account.pullSessions()).items).toHaveLength(1);
  await app.tap('Request data deletion');
  await app.answer('Delete');
  await expect(app.text('Not signed in')).toBeVisible();
  await expect(account.profile()).rejects.toMatchObject({ status: 401 });
  await app.tap('Keep them');
  await expect(app.text('Deleted')).toBeVisible();
  await app.tab('Logbook');
  await expect(app.all('session')).toContainText('Local');
});

test('the panel shows the logbook, and deletes a session and the account', async ({
  visitor,
  site,
}) => {
  const account = await site.account();
  await account.pushSession({
    ...sampleSession({ strokes: 300 }),
    note: '<img src=x onerror=alert(1)>',
  });
  const panel = await (await visitor({ viewport: DESKTOP })).openPanel(account.email);
  await panel.tap(/Just row/);
  await panel.page.reload();
  await expect(panel.text('<img src=x onerror=alert(1)>')).toBeVisible();
  await expect(panel.stat('Strokes')).toContainText('300');
  await panel.tap('Delete');
  await panel.answer('Delete');
  await expect(panel.text('No sessions yet')).toBeVisible();
  await panel.tab('Account');
  await panel.tap('Request data deletion');
  await panel.answer('Delete');
  await expect(panel.text('Deleted')).toBeVisible();
  await expect(account.profile()).rejects.toMatchObject({ status: 401 });
});
