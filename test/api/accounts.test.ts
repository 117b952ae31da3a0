import { sampleSession } from 'dev/server/sampleSession';
import { expect, test } from 'vitest';
import { newAddress, setUpServer } from '../support/testServer.ts';
import { work, workoutOf } from '../support/workouts.ts';

const server = setUpServer();

async function everythingStored() {
  const tables = await server.backend.sql(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  return JSON.stringify(
    await Promise.all(
      tables.map(({ tablename }) => server.backend.sql(`select * from ${tablename}`)),
    ),
  );
}

async function askForCode(email = newAddress()) {
  await server.api.requestCode({ email });
  return { email, code: server.codeFor(email) };
}

test('an address ignores case and outer spaces, and a code its spaces', async () => {
  const email = newAddress();
  expect(await server.send('POST /auth/code', { email: ` ${email.toUpperCase()} ` })).toEqual({
    status: 204,
  });
  const code = server.codeFor(email).replace(/^.../, ' $& ');
  expect(await server.send('POST /auth/login', { email, code })).toMatchObject({ status: 200 });
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { email, code } = await askForCode();
  const wrong = code === '000000' ? '000001' : '000000';
  await Promise.all(
    Array.from({ length: tries }, () => server.send('POST /auth/login', { email, code: wrong })),
  );
  expect(await server.send('POST /auth/login', { email, code })).toMatchObject({ status });
});

test('a code lasts 10 minutes', async () => {
  const [early, late] = [await askForCode(), await askForCode()];
  server.aheadMs += 9 * 60_000;
  expect(await server.send('POST /auth/login', early)).toMatchObject({ status: 200 });
  server.aheadMs += 61_000;
  expect(await server.send('POST /auth/login', late)).toMatchObject({ status: 401 });
});

test('code requests are capped by the hour, across processes', async () => {
  const [email, other] = [newAddress(), await server.start()];
  for (let asked = 0; asked < 8; asked++)
    await [server, other][asked % 2].api.requestCode({ email });
  await expect(other.api.requestCode({ email })).rejects.toMatchObject({ status: 429 });
  server.aheadMs += 3_600_000;
  expect(await server.send('POST /auth/code', { email })).toEqual({ status: 204 });
});

test('tokens, codes and addresses that have not signed in are stored only as hashes', async () => {
  const [{ token }, { email, code }] = [await server.paddler(), await askForCode()];
  const stored = await everythingStored();
  for (const secret of [token, email, `"${code}"`]) expect(stored).not.toContain(secret);
});

test('after deletion no table holds anything of the user, even with uploads in flight', async () => {
  const [me, rival] = [await server.paddler(), await server.paddler()];
  await me.updateProfile({ displayName: 'Soon gone' });
  await me.pushWorkout({ ...workoutOf(work('time', 60)), name: 'Private workout' });
  const startAt = new Date(+server.now() + 120_000).toISOString();
  await me.createRace({ title: 'Private race', kind: 'distance', value: 100, startAt });
  const { code } = await me.createRace({
    title: 'Shared race',
    kind: 'distance',
    value: 100,
    startAt,
  });
  for (const entrant of [me, rival]) await entrant.joinRace(code);
  server.aheadMs += 160_000;
  await me.sendLateResult(code, { distanceM: 100, tMs: 30_000 });

  const upload = () =>
    me.send('POST /sessions', { ...sampleSession({ strokes: 300 }), note: 'Private note' });
  const replies = await Promise.all([
    upload(),
    upload(),
    me.send('POST /profile/deletion'),
    upload(),
    upload(),
  ]);
  for (const { status } of replies) expect([200, 401]).toContain(status);
  const stored = await everythingStored();
  for (const trace of [me.userId, me.email, 'Soon gone', 'Private'])
    expect(stored).not.toContain(trace);
  expect((await rival.race(code)).entrants[0]).toMatchObject({
    displayName: 'Deleted paddler',
    place: 1,
  });
});
