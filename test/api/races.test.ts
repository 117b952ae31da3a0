import { once } from 'node:events';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { setUpServer } from '../support/testServer.ts';

const server = setUpServer();
const SOON = { timeout: 15_000 };
const inMs = (ms) => new Date(+server.now() + ms).toISOString();

async function socketFor({ token }, url = server.url) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  await Promise.race([
    once(socket, 'connect'),
    once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
  ]);
  return socket;
}

/** A race that has been running for `runningMs`, with an entrant and a socket for each name. */
async function raceOf(names, runningMs, course = { kind: 'distance', value: 100 }) {
  const host = await server.paddler();
  const { code, startAt } = await host.createRace({
    title: 'Heat',
    startAt: inMs(300_000),
    ...course,
  });
  const entrants = [];
  for (const displayName of names) {
    const entrant = await server.paddler();
    await entrant.updateProfile({ displayName });
    await entrant.joinRace(code);
    const socket = await socketFor(entrant);
    const report = async (distanceM, tMs) =>
      (await socket.emitWithAck('race:progress', { code, distanceM, tMs })).accepted;
    entrants.push({ ...entrant, socket, report });
  }
  server.aheadMs = Date.parse(startAt) + runningMs - Date.now();
  const standings = async () =>
    (await host.race(code)).entrants.map(({ displayName, place }) => [displayName, place]);
  return { code, startAt, host, entrants, standings };
}

test.each([
  [{ startAt: '2020-01-01T00:00:00Z' }, 'startAt: The start is in the past'],
  [{ value: 1e9 }, 'value: A race is 50 to 42195 m long'],
  [{ kind: 'time', value: 9 }, 'value: A race lasts 10 s to 2 hours'],
  [{ title: ' ' }, 'title: A title is required'],
])('a race with %o is refused', async (fields, message) => {
  const race = { title: 'Heat', kind: 'distance', value: 1000, startAt: inMs(300_000), ...fields };
  await expect((await server.paddler()).createRace(race)).rejects.toMatchObject({
    status: 400,
    message,
  });
});

test('status follows the clock, and the cut-off binds new entrants only', async () => {
  const { code, host, entrants } = await raceOf(['A'], -59_000);
  await expect(host.joinRace(code)).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('Too late'),
  });
  expect((await entrants[0].joinRace(` ${code.toLowerCase()} `)).status).toBe('lobby');
  server.aheadMs += 60_000;
  expect((await host.race(code)).status).toBe('live');
  server.aheadMs += 120_000;
  expect((await host.race(code)).status).toBe('finished');
  expect(await entrants[0].report(50, 20_000)).toBe(false);
});

test('the last of 200 places is given once', async () => {
  const { code } = await raceOf([], -200_000);
  await server.backend.sql(
    `insert into entries (code) select '${code}' from generate_series(1, 199)`,
  );
  const hopefuls = [await server.paddler(), await server.paddler(), await server.paddler()];
  const replies = await Promise.all(hopefuls.map(({ send }) => send(`POST /races/${code}/join`)));
  expect(
    replies.filter(({ statusCode, message }) => statusCode === 409 && /full/.test(message)),
  ).toHaveLength(2);
});

test('a 0.2 s margin is placed rightly, ties share, and then come non-finishers and no-shows', async () => {
  const { code, startAt, host, entrants, standings } = await raceOf(
    ['Absent', 'Slow', 'Second', 'Tied', 'First'],
    40_000,
  );
  const [, slow, second, tied, first] = entrants;
  await slow.report(60, 30_000);
  await second.report(100, 30_200);
  await tied.report(100, 30_220);
  await first.report(98, 29_500);
  await first.report(102, 30_500);
  expect(await standings()).toEqual([
    ['First', 1],
    ['Second', 2],
    ['Tied', 2],
    ['Slow', null],
    ['Absent', null],
  ]);
  expect(Date.parse((await host.race(code)).entrants[0].finishedAt)).toBe(
    Date.parse(startAt) + 30_000,
  );
});

test('a time race goes by distance, and ends when all are done', async () => {
  const { code, host, entrants, standings } = await raceOf(['A', 'B'], 61_000, {
    kind: 'time',
    value: 60,
  });
  await entrants[0].report(200, 60_000);
  await entrants[1].report(200.2, 60_000);
  expect(await standings()).toEqual([
    ['B', 1],
    ['A', 2],
  ]);
  expect((await host.race(code)).status).toBe('finished');
});

test('impossible progress is dropped, and the socket stays open', async () => {
  const { code, host, entrants } = await raceOf(['A'], 20_000);
  const [{ report, socket }] = entrants;
  expect(await report(40, 10_000)).toBe(true);
  for (const [metres, ms] of [
    [39, 11_000],
    [41, 9000],
    [120, 11_000],
    [90, 90_000],
    [NaN, 11_000],
    ['50', 12_000],
  ]) {
    expect(await report(metres, ms)).toBe(false);
  }
  for (const junk of [null, 7, [], { code: {} }])
    expect((await socket.emitWithAck('race:progress', junk)).accepted).toBe(false);
  const outsider = await socketFor(host);
  expect(
    (await outsider.emitWithAck('race:progress', { code, distanceM: 50, tMs: 15_000 })).accepted,
  ).toBe(false);
  expect((await host.race(code)).entrants).toMatchObject([{ distanceM: 40, tMs: 10_000 }]);
});

test('a late result is always marked, and takes a place only within 10 minutes of the end', async () => {
  const { code, entrants } = await raceOf(['Prompt', 'Tardy'], 600_000);
  await expect(entrants[0].sendLateResult(code, { distanceM: 100, tMs: 5000 })).rejects.toThrow(
    'Faster than 10 m/s',
  );
  await entrants[0].sendLateResult(code, { distanceM: 100, tMs: 35_000 });
  server.aheadMs += 130_000;
  expect(await entrants[1].sendLateResult(code, { distanceM: 100, tMs: 30_000 })).toMatchObject({
    status: 'finished',
    entrants: [
      { displayName: 'Prompt', place: 1, late: true },
      { displayName: 'Tardy', place: null, late: true },
    ],
  });
});

test('only entrants and the creator watch, and only while their token is good', async () => {
  const { code, host } = await raceOf([], -200_000);
  await expect(socketFor({ token: 'wrong' })).rejects.toThrow('Sign in again');
  const stranger = await socketFor(await server.paddler());
  expect((await stranger.emitWithAck('race:watch', { code })).accepted).toBe(false);
  const socket = await socketFor(host);
  expect((await socket.emitWithAck('race:watch', { code })).accepted).toBe(true);
  await host.logout();
  await expect.poll(() => socket.connected, SOON).toBe(false);
});

test('misses are capped, which hides right guesses too but not one’s own races', async () => {
  const [{ code: own, host }, { code: others }] = [
    await raceOf([], -200_000),
    await raceOf([], -200_000),
  ];
  for (let miss = 0; miss < 30; miss++)
    await expect(host.race('nope')).rejects.toMatchObject({ status: 404 });
  await expect(host.race(others)).rejects.toMatchObject({ status: 429 });
  expect((await host.race(own)).code).toBe(own);
});

test('a race survives entrants on different servers, and a restart that the app rejoins after', async () => {
  const { code, entrants, standings } = await raceOf(['Here', 'There'], 40_000);
  const [here, there] = entrants;
  const other = await server.start();
  const seen = {};
  const channel = other.raceSocket(there.token, code, {
    onState: (race) => (seen.metres = race.entrants.map(({ distanceM }) => distanceM)),
    onConnection: (connected) => (seen.connected = connected),
  });
  onTestFinished(() => channel.close());
  await here.report(50, 15_000);
  await expect.poll(() => seen, SOON).toEqual({ connected: true, metres: [50, 0] });

  await other.close();
  await expect.poll(() => seen.connected, SOON).toBe(false);
  expect(await channel.send({ code, distanceM: 60, tMs: 18_000 })).toBe(false);
  await here.report(100, 31_000);
  await server.start({ PORT: new URL(other.url).port });
  await expect.poll(() => seen, SOON).toEqual({ connected: true, metres: [100, 0] });
  expect(await channel.send({ code, distanceM: 100, tMs: 30_000 })).toBe(true);
  expect(await standings()).toEqual([
    ['There', 1],
    ['Here', 2],
  ]);
});
