import { VirtualClock } from 'dev/clock/virtualClock';
import { bodyOf, formatStart } from 'drywake-core';
import { ApiError } from 'drywake-mobile/utils/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FakeServer } from '../support/fakeServer.ts';
import { MONDAY, Phone } from '../support/phone.ts';
import { work } from '../support/workouts.ts';

const MINUTE = 60_000;

async function phones(count) {
  const clock = new VirtualClock(MONDAY, 0);
  const server = new FakeServer(clock);
  const all = [];
  while (all.length < count) {
    all.push(await Phone.with('reference', {}, { clock, server }));
    await all.at(-1).signIn('a@drywake.test');
  }
  await all[0].advance(MINUTE);
  return [server, ...all];
}

const failing = (route, status) => (name, serve) =>
  name === route ? Promise.reject(new ApiError(name, status)) : serve();
const uploads = (server) => server.calls.filter(({ name }) => name === 'pushSession');

test('nothing is tried offline, and going online uploads at once', async () => {
  const [server, phone] = await phones(1);
  await phone.setOnline(false);
  await phone.record(10_000);
  await phone.relaunch(120 * MINUTE);
  expect([phone.rows()[0].state, uploads(server)]).toEqual(['pending', []]);
  await phone.setOnline(true);
  expect(phone.rows()[0]).toMatchObject({ state: 'synced', failures: 0 });
});

test.each([503, 408, null])(
  'status %s backs off at 1, 5, 30 and 60 minutes, fails after 10, and can be retried',
  async (status) => {
    const [server, phone] = await phones(1);
    server.network = failing('pushSession', status);
    const { id } = await phone.record(10_000);
    await phone.advance(24 * 60 * MINUTE);
    const times = uploads(server).map(({ atMs }) => atMs);
    expect(times.slice(1).map((ms, index) => (ms - times[index]) / MINUTE)).toEqual([
      1, 5, 30, 60, 60, 60, 60, 60, 60,
    ]);
    expect(phone.rows()[0].state).toBe('failed');
    expect(phone.faults).toEqual([{ code: 'upload-failed', route: 'pushSession', status }]);
    server.network = failing();
    await phone.through(phone.app.logbook.retry(id));
    expect(phone.rows()[0].state).toBe('synced');
  },
);

test('failures in the first half minute online are retried quickly and not counted', async () => {
  const [server, phone] = await phones(1);
  await phone.setOnline(false);
  await phone.record(10_000);
  server.network = (name) => Promise.reject(new ApiError(name, null));
  await phone.setOnline(true);
  await phone.advance(20_000);
  expect(phone.rows()[0]).toMatchObject({ state: 'pending', failures: 0 });
  server.network = failing();
  await phone.advance(3000);
  expect(phone.rows()[0].state).toBe('synced');
});

test('the failure reason omits the field prefix of the API message', async () => {
  const [server, phone] = await phones(1);
  const error = new ApiError('POST /sessions', 413, 'body: Larger than 48 MB');
  server.network = (routeName, sendRequest) =>
    routeName === 'pushSession' ? Promise.reject(error) : sendRequest();
  await phone.record(10_000);
  expect(phone.rows()[0].reason).toBe('Larger than 48 MB');
});

test('a 4xx fails at once with its reason, and a 401 signs out and leaves the session pending', async () => {
  const [server, phone] = await phones(1);
  server.network = failing('pushSession', 413);
  await phone.record(10_000);
  server.network = failing();
  server.tokens.clear();
  await phone.record(10_000);
  expect(phone.rows()).toMatchObject([
    { state: 'failed', reason: 'The server answered with error 413' },
    { state: 'pending', failures: 0 },
  ]);
  expect([phone.state('status').userId, phone.secret]).toEqual([null, null]);
  await phone.signIn('a@drywake.test');
  expect(phone.rows()[1].state).toBe('synced');
});

test('a reply that does not echo the id is not a success', async () => {
  const [server, phone] = await phones(1);
  server.network = async (name, serve) => (name === 'pushSession' ? { id: 'another' } : serve());
  await phone.record(10_000);
  expect(phone.rows()[0]).toMatchObject({ state: 'pending', failures: 1 });
});

test('lost reply: a retry and a refresh that overlap leave one session', async () => {
  const [server, phone] = await phones(1);
  server.network = (name, serve) =>
    serve().then((reply) => failing('pushSession', null)(name, () => reply));
  await phone.record(10_000);
  server.network = failing();
  await Promise.all([phone.app.sync.refresh(), phone.app.sync.refresh(), phone.advance(MINUTE)]);
  expect(phone.rows()).toMatchObject([{ state: 'synced' }]);
  expect(server.users.get('a@drywake.test').sessions.size).toBe(1);
});

test('uploads wait while a session is recording', async () => {
  const [server, phone] = await phones(1);
  await phone.setOnline(false);
  await phone.record(10_000);
  await phone.start();
  await phone.setOnline(true);
  await phone.advance(5 * MINUTE);
  expect(uploads(server)).toEqual([]);
  await phone.finish();
  expect(phone.rows()[0].state).toBe('synced');
});

test('a second device gets the summary, then every stroke when it opens it, and keeps its local date', async () => {
  const [server, sydney, london] = await phones(2);
  server.clock.offsetMin = 660;
  server.clock.wallAtZeroMs = Date.UTC(2027, 0, 3, 19) - server.clock.now();
  const { id } = await sydney.record(100_000);
  server.clock.offsetMin = 0;
  await london.app.sync.refresh();
  expect(formatStart(london.rows()[0].item, 'dddd HH:mm')).toBe('Monday 06:00');
  await london.setOnline(false);
  await expect(london.app.logbook.load(id)).rejects.toThrow(
    'not on this phone yet. Sign in and go online',
  );
  await london.setOnline(true);
  await london.app.logbook.load(id);
  await london.setOnline(false);
  expect(bodyOf((await london.app.logbook.load(id)).series)).toEqual(
    bodyOf((await sydney.app.logbook.load(id)).series),
  );
});

test('a phone whose clock is a day behind still wins with the later edit', async () => {
  const [, right, slow] = await phones(2);
  slow.skewMs = -1440 * MINUTE;
  const { id } = await right.record(10_000);
  await slow.app.sync.refresh();
  await right.through(right.app.logbook.edit(id, { note: 'earlier' }));
  await right.advance(MINUTE);
  await slow.through(slow.app.logbook.edit(id, { note: 'later' }));
  await right.app.sync.refresh();
  expect(right.rows()[0].item.note).toBe('later');
});

test('three devices with skewed clocks, lost replies, edits, deletes and restarts converge', async () => {
  const deeds = [
    'record',
    'workout',
    'edit',
    'edit',
    'rename',
    'delete',
    'drop',
    'refresh',
    'refresh',
    'restart',
    'network',
  ];
  const script = fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...deeds), fc.nat(9), fc.nat(900)), {
    minLength: 30,
    maxLength: 50,
  });
  const skews = fc.array(fc.integer({ min: -2000, max: 2000 }), { minLength: 3, maxLength: 3 });
  const property = fc.asyncProperty(
    script,
    skews,
    fc.infiniteStream(fc.noBias(fc.nat(9))),
    async (steps, skewMinutes, luck) => {
      const [server, ...devices] = await phones(3);
      devices.forEach((device, index) => (device.skewMs = skewMinutes[index] * MINUTE));
      const hop = (name) =>
        new Promise((arrive, lose) => {
          const roll = luck.next().value;
          server.clock.after(roll * 60, () =>
            roll === 9 ? lose(new ApiError(name, null)) : arrive(),
          );
        });
      server.network = (name, serve) =>
        hop(name)
          .then(serve)
          .finally(() => hop(name));
      const [strokesById, deleted] = [new Map(), new Set()];

      for (const [who, deed, which, waitMs] of steps) {
        const device = devices[who];
        const { logbook, workouts, sync } = device.app;
        const pick = (kind) => device.rows(kind)[which % device.rows(kind).length]?.item.id;
        if (deed === 'record')
          await device.record(3000).then(({ id, strokeCount }) => strokesById.set(id, strokeCount));
        if (deed === 'workout')
          await workouts.save(null, { name: 'New', items: [work('time', 60)] });
        if (deed === 'edit') await logbook.edit(pick(), { note: `${who} ${waitMs}` });
        if (deed === 'rename') await workouts.edit(pick('workouts'), { name: `${who} ${waitMs}` });
        if (deed === 'delete') await logbook.remove(deleted.add(pick()) && pick());
        if (deed === 'drop') await workouts.remove(pick('workouts'));
        if (deed === 'refresh') sync.wake();
        if (deed === 'restart') await device.relaunch();
        if (deed === 'network') await device.setOnline(!device.online);
        await device.advance(waitMs);
      }

      server.network = failing();
      await devices[0].advance(MINUTE);
      for (const device of [...devices, ...devices]) {
        await device.setOnline(true);
        await device.through(device.app.sync.refresh());
      }
      const user = server.users.get('a@drywake.test');
      const byId = (rows) =>
        Object.fromEntries(
          rows.filter(({ item }) => !item.deleted).map(({ item }) => [item.id, item]),
        );
      for (const device of devices) {
        for (const kind of ['sessions', 'workouts']) {
          expect(byId(device.state(kind).rows)).toEqual(byId([...user[kind].values()]));
          expect(device.state(kind).rows.map(({ state }) => state)).toEqual(
            Object.keys(byId(device.rows(kind))).fill('synced'),
          );
        }
      }
      for (const [id, strokes] of strokesById) {
        const kept = user.sessions.get(id)?.body?.strokes.length;
        expect(deleted.has(id) ? [strokes, undefined] : [strokes]).toContain(kept);
      }
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 60, endOnFailure: true });
});
