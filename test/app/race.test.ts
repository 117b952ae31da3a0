import { describe, expect, test } from 'vitest';
import { Phone } from '../support/phone.ts';

/** An entrant in the lobby of a race that starts in 100 s, on a phone whose clock is 7 minutes fast. */
async function inLobby(machine, course = { kind: 'distance', value: 300 }) {
  const phone = await Phone.signedIn('a@drywake.test', machine, { speedMps: 3 });
  phone.skewMs = 420_000;
  const startAt = new Date(phone.clock.wall() + 100_000).toISOString();
  const { code } = await phone.app.auth.call((api) =>
    api.createRace({ title: 'Heat', startAt, ...course }),
  );
  await phone.app.race.join(code);
  return { phone, socket: phone.server.socket, race: phone.state('race').race };
}

describe.each([
  ['reference', 5],
  ['pm5', 60],
  ['ftms', 1000],
  ['kayakFirst', 1000],
])('%s', (machine, withinMs) => {
  test.each([
    ['a flying start', -20_000, 100_000],
    ['a start 3 s late', 3000, 103_000],
    ['a start 20 s late', 20_000, 120_000],
  ])('%s is timed from the server’s start', async (_name, fromMs, tookMs) => {
    const { phone, socket } = await inLobby(machine);
    expect([phone.state('scene'), phone.state('race').secondsToStart]).toEqual(['lobby', 100]);
    await phone.advance(100_000 + fromMs);
    phone.athlete.start();
    await phone.until(() => phone.state('scene') === 'results');
    expect(socket.progress.at(-1).distanceM).toBe(300);
    expect(Math.abs(socket.progress.at(-1).tMs - tookMs)).toBeLessThanOrEqual(withinMs);
    expect(socket.progress.length).toBeCloseTo(tookMs / 1000, -1);
    expect(socket.lateResults).toEqual([]);
  });

  test('the clock runs through a stop, and Pause does nothing', async () => {
    const { phone, socket } = await inLobby(machine, { kind: 'time', value: 100 });
    await phone.advance(100_000);
    for (const ms of [40_000, 20_000]) {
      phone.athlete.start();
      await phone.advance(ms);
      phone.athlete.stop();
      phone.app.recorder.pause();
      await phone.advance(21_000);
    }
    expect(phone.state('scene')).toBe('results');
    expect(socket.progress.at(-1)).toMatchObject({
      tMs: 100_000,
      distanceM: expect.closeTo(180, -0.7),
    });
  });
});

test('the gap is to the boat just ahead, and the session is saved with its race', async () => {
  const { phone, race } = await inLobby();
  await phone.advance(100_000);
  phone.athlete.start();
  await phone.advance(49_500);
  const rival = (displayName, speedMps) => ({
    userId: displayName,
    displayName,
    tMs: 49_000,
    distanceM: 49 * speedMps,
  });
  phone.server.emitState({
    ...race,
    entrants: [rival('Far', 4), rival('Near', 3.2), ...race.entrants, rival('Behind', 2)],
  });
  await phone.advance(600);
  expect(phone.state('race').standing).toMatchObject({
    rival: 'Near',
    place: 3,
    gap: { metres: expect.closeTo(-10, 0) },
  });
  await phone.until(() => phone.state('scene') === 'results');
  phone.app.race.leave();
  expect(phone.state('scene')).toBe('summary');
  await phone.app.recorder.save();
  expect([phone.state('scene'), phone.rows()[0].item.raceId]).toEqual(['home', race.code]);
});

test('with the connection down the result goes in late, without Save and after a kill', async () => {
  const { phone, socket } = await inLobby();
  await phone.advance(100_000);
  phone.athlete.start();
  socket.connected = false;
  await phone.setOnline(false);
  await phone.until(() => phone.state('scene') === 'results');
  await phone.relaunch();
  await phone.setOnline(true);
  expect(socket.lateResults).toEqual([{ distanceM: 300, tMs: 100_000 }]);
});

test('a kill mid-race resumes on the race’s clock', async () => {
  const { phone, socket } = await inLobby();
  await phone.advance(100_000);
  phone.athlete.start();
  await phone.advance(50_000);
  phone.athlete.stop();
  await phone.relaunch(9000);
  await phone.advance(1000);
  phone.app.recorder.resume();
  phone.athlete.start();
  await phone.until(() => phone.state('scene') === 'results');
  expect(socket.progress.at(-1)).toMatchObject({
    distanceM: 300,
    tMs: expect.closeTo(111_000, -3.5),
  });
});

test('leaving the lobby leaves no session behind', async () => {
  const { phone } = await inLobby();
  await phone.advance(95_000);
  phone.app.race.leave();
  await phone.advance(10_000);
  expect([phone.state('scene'), phone.state('live').stage, phone.awake]).toEqual([
    'home',
    'idle',
    false,
  ]);
});
