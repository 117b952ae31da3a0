import { gzipSync } from 'node:zlib';
import { sampleSession } from 'dev/server/sampleSession';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { setUpServer } from '../support/testServer.ts';
import { block, work, workoutOf } from '../support/workouts.ts';

const server = setUpServer();
const session = sampleSession({ strokes: 3 });
let me;
beforeAll(async () => void (me = await server.paddler()));

test.each([
  ['POST /sessions', { ...session, distanceM: -1 }, 'distanceM'],
  ['POST /sessions', { ...session, note: 'x'.repeat(501) }, 'note'],
  ['POST /sessions', { ...session, startedAt: '0000-01-01T00:00:00Z' }, 'startedAt'],
  [
    'POST /sessions',
    { ...session, strokes: [session.strokes[0], { ...session.strokes[1], side: 'up' }] },
    'strokes.1.side',
  ],
  ['POST /sessions', '{"id":', 'body'],
  ['POST /sessions', [], 'body'],
  ['POST /workouts', workoutOf(work('time', 9)), 'items.0.value'],
  ['POST /workouts', workoutOf(block(51, work('time', 10))), 'items.0.repeats'],
  ['POST /workouts', workoutOf(block(50, block(50, work('time', 10)))), 'items'],
  ['PATCH /profile', { weightKg: 201 }, 'weightKg'],
  ['POST /auth/code', { email: 'a@drywake.test\r\nBcc: b@drywake.test' }, 'email'],
  ['GET /sessions?since=2027-01-01', undefined, 'since'],
])('%s refuses bad input, names the field and changes nothing (%#)', async (route, body, field) => {
  const { status, statusCode, message } = await me.send(route, body);
  expect([status, statusCode, message.split(': ')[0]]).toEqual([400, 400, field]);
  expect([(await me.pullSessions()).items, (await me.pullWorkouts()).items]).toEqual([[], []]);
});

test('no value in any field causes a 5xx', async () => {
  const fuzzer = await server.paddler();
  const bodies = {
    'POST /sessions': session,
    'POST /workouts': workoutOf(work('time', 60)),
    'PATCH /profile': { displayName: 'A', weightKg: 70, units: 'metric' },
    'POST /races': { title: 'A', kind: 'time', value: 60, startAt: '2090-01-01T00:00:00Z' },
  };
  const places = Object.entries(bodies).flatMap(([route, body]) =>
    Object.keys(body).map((field) => [route, field]),
  );
  const value = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(1e308, 2 ** 31, '\0', '\ud83d'),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...places),
    value,
    async ([route, field], odd) => {
      const { status } = await fuzzer.send(route, {
        ...bodies[route],
        id: crypto.randomUUID(),
        [field]: odd,
      });
      expect([200, 400, 'scheduled']).toContain(status);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 200 });
  for (const path of [
    '/sessions/%00',
    '/sessions/x',
    '/races/%00',
    '/races/%E0%A4%A',
    '/nowhere',
  ]) {
    expect([400, 404]).toContain((await fuzzer.send(`GET ${path}`)).statusCode);
  }
});

test('the spec’s own fields are enough, gzip is read, and unstorable text is cleaned', async () => {
  const other = await server.paddler();
  const {
    id,
    startedAt,
    updatedAt,
    durationS,
    distanceM,
    avgPowerW,
    avgSpmStrokes,
    avgPaceS500,
    kcal,
  } = session;
  const strokes = session.strokes.map((stroke) => ({
    ...stroke,
    speedMps: undefined,
    rateSpm: undefined,
  }));
  const note = "a\0b\ud83d'); drop table users; -- 🛶";
  const body = {
    id,
    startedAt,
    updatedAt,
    durationS,
    distanceM,
    avgPowerW,
    avgSpmStrokes,
    avgPaceS500,
    kcal,
    strokes,
    note,
  };
  const reply = await other.send('POST /sessions', gzipSync(JSON.stringify(body)), {
    'content-encoding': 'gzip',
  });
  expect(reply).toMatchObject({
    status: 200,
    strokeCount: 3,
    syncState: 'synced',
    note: "ab'); drop table users; -- 🛶",
  });
});

test('limits count inflated bytes, and a body is read only after its token', async () => {
  const huge = gzipSync(JSON.stringify({ note: ' '.repeat(49 * 2 ** 20) }));
  const gzip = { 'content-encoding': 'gzip' };
  expect(await me.send('POST /sessions', huge, gzip)).toMatchObject({
    status: 413,
    message: 'body: Larger than 48 MB',
  });
  expect(await server.send('POST /sessions', huge, gzip)).toMatchObject({ status: 401 });
  expect(await me.send('POST /sessions', 'not gzip', gzip)).toMatchObject({ status: 400 });
  expect(await me.send('POST /workouts', { name: ' '.repeat(110_000) })).toMatchObject({
    status: 413,
  });
  const tooMany = { ...session, strokes: Array(100_001).fill(0) };
  expect((await me.send('POST /sessions', tooMany)).message).toBe('strokes: At most 100000 items');
});

test('a pull among eight writers misses nothing', async () => {
  const writer = await server.paddler();
  let writing = true;
  const write = async () => {
    for (let row = 0; row < 40; row++) await writer.pushWorkout(workoutOf(work('time', 60)));
  };
  const writers = Promise.all(Array.from({ length: 8 }, write)).finally(() => (writing = false));
  const ids = [];
  for (
    let page = { more: true }, last = false;
    !last || page.more;
    ids.push(...page.items.map(({ id }) => id))
  ) {
    last = !writing;
    page = await writer.pullWorkouts(page.cursor);
  }
  await writers;
  expect([ids.length, new Set(ids).size]).toEqual([320, 320]);
  expect(await writer.pullWorkouts()).toMatchObject({ more: true, items: { length: 200 } });
});

test('replies carry security headers, and no other origin is let in by default', async () => {
  const { headers } = await fetch(`${server.url}/time`, {
    headers: { origin: 'https://elsewhere.test' },
  });
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('cache-control')).toBe('no-store');
  expect([headers.get('access-control-allow-origin'), headers.get('x-powered-by')]).toEqual([
    null,
    null,
  ]);
});
