import { spawnSync } from 'node:child_process';
import { ROOT } from 'dev/scripts/expo';
import { databaseNamed, query } from 'dev/server/databases';
import { FROM_SOURCE } from 'dev/server/localApi';
import { sampleSession } from 'dev/server/sampleSession';
import { httpServer } from 'drywake-mobile/platform/httpServer';
import { Client } from 'pg';
import { expect, test, vi } from 'vitest';
import { createBackend } from '../support/backend.ts';
import { Phone } from '../support/phone.ts';
import { newAddress, setUpServer } from '../support/testServer.ts';

const server = setUpServer();

test('a missing setting stops the server with one line', () => {
  const env = { ...server.backend.environment, AUTH_SECRET: '' };
  const { status, stderr } = spawnSync(process.execPath, FROM_SOURCE, {
    cwd: ROOT,
    env,
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, 'Drywake cannot start: AUTH_SECRET is not set\n']);
});

test('servers that start together on an empty database migrate it once', async () => {
  const empty = await createBackend();
  const servers = await Promise.all([1, 2, 3].map(() => server.start(empty.environment)));
  const applied = await empty.sql('select hash from drizzle.__drizzle_migrations');
  for (const each of servers) await each.close();
  await empty.close();
  expect(applied).toEqual(
    await server.backend.sql('select hash from drizzle.__drizzle_migrations'),
  );
});

test('a dead database gives 503 and logs no data, and the server recovers by itself', async () => {
  const me = await server.paddler();
  const name = new URL(server.backend.databaseUrl).pathname.slice(1);
  const admin = (sql) => query(databaseNamed('postgres'), sql);
  const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  await admin(`alter database ${name} allow_connections false`);
  await admin(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  expect(await server.send('GET /health')).toMatchObject({ status: 503 });
  expect(await me.send('POST /sessions', sampleSession({ strokes: 3 }))).toMatchObject({
    status: 503,
  });
  const logged = log.mock.calls.join();
  log.mockRestore();
  expect(logged).toContain('"route":"POST /sessions","status":503');
  expect(logged).not.toMatch(/select|params/);
  await admin(`alter database ${name} allow_connections true`);
  expect(await server.send('GET /health')).toEqual({ status: 'ok' });
});

test('a dead mail server gives 503, and uses up none of the address’s codes', async () => {
  const email = newAddress();
  const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  server.backend.mail.refusing = true;
  for (let tries = 0; tries < 9; tries++)
    expect(await server.send('POST /auth/code', { email })).toMatchObject({ status: 503 });
  server.backend.mail.refusing = false;
  log.mockRestore();
  expect(await server.send('POST /auth/code', { email })).toEqual({ status: 204 });
});

test('killing the server mid-upload loses nothing, and SIGTERM ends it cleanly', async () => {
  const { backend } = server;
  const doomed = await backend.spawn();
  const phone = await Phone.with(
    'reference',
    { rateSpm: 120 },
    { server: { ...httpServer(doomed.url), codeFor: server.codeFor } },
  );
  const email = newAddress();
  await phone.signIn(email);
  await phone.app.sync.refresh();
  await phone.setOnline(false);
  const { id } = await phone.record(300_000);

  // A lock on the table holds the upload inside its transaction.
  const locker = new Client(backend.databaseUrl);
  await locker.connect();
  await locker.query('begin; lock table sessions in share mode');
  await phone.setOnline(true);
  await expect
    .poll(
      () =>
        backend.sql("select 1 from pg_locks where not granted and relation = 'sessions'::regclass"),
      { timeout: 20_000 },
    )
    .toHaveLength(1);
  await doomed.kill();
  await locker.end();
  await expect
    .poll(() => phone.rows()[0])
    .toMatchObject({ state: 'pending', reason: 'Could not reach the server' });

  const revived = await backend.spawn({ PORT: new URL(doomed.url).port });
  await phone.app.sync.refresh();
  expect(phone.rows()).toMatchObject([{ state: 'synced' }]);
  expect((await (await server.paddler(email)).session(id)).strokes).toHaveLength(600);
  expect(await revived.kill('SIGTERM')).toEqual([0, null]);
});
