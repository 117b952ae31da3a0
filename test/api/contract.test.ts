import { randomUUID } from 'node:crypto';
import { signIn } from 'dev/server/localApi';
import { sampleSession } from 'dev/server/sampleSession';
import { nextStamp, splitSession, tombstoneOf } from 'drywake-core';
import { systemClock } from 'drywake-mobile/platform/systemClock';
import { describe, expect, test } from 'vitest';
import { FakeServer } from '../support/fakeServer.ts';
import { newAddress, setUpServer } from '../support/testServer.ts';
import { block, rest, work, workoutOf } from '../support/workouts.ts';

describe.each([
  ['the real server', setUpServer()],
  ['the fake', new FakeServer(systemClock)],
])('%s', (_name, server) => {
  async function paddler(email = newAddress()) {
    const { token, profile } = await signIn(server.api, server, email);
    return { userId: profile.userId, ...server.api.as(token) };
  }
  const refusal = (promise, status) => expect(promise).rejects.toMatchObject({ status });
  const later = (item, patch) => ({ ...item, ...patch, updatedAt: nextStamp(0, item.updatedAt) });

  test('a code works once, one address is one account, and logging out ends one token', async () => {
    const email = newAddress();
    const [first, second] = [await paddler(email), await paddler(email)];
    await refusal(server.api.login({ email, code: server.codeFor(email) ?? '000000' }), 401);
    await first.updateProfile({ weightKg: 72.5 });
    await first.logout();
    await refusal(first.profile(), 401);
    expect(await second.profile()).toMatchObject({
      userId: first.userId,
      weightKg: 72.5,
      units: 'metric',
    });
  });

  test('a session comes back exactly as it went up, under the token’s owner', async () => {
    const me = await paddler();
    const session = { ...sampleSession({ strokes: 250 }), userId: randomUUID() };
    Object.assign(session.strokes[7], {
      side: 'none',
      powerW: null,
      driveTimeMs: null,
      forceCurve: [],
    });
    const summary = { ...splitSession(session).summary, userId: me.userId };
    expect(await me.pushSession(session)).toEqual(summary);
    expect(await me.pushSession(session)).toEqual(summary);
    expect((await me.pullSessions()).items).toEqual([summary]);
    expect(await me.session(session.id)).toMatchObject({ ...session, userId: me.userId });
  });

  test('the newest version wins, a delete wins a tie, and a tombstone keeps nothing', async () => {
    const me = await paddler();
    const session = sampleSession({ strokes: 5 });
    const edited = later(await me.pushSession(session), { note: 'newer' });
    await me.pushSession(edited);
    expect((await me.pushSession(session)).note).toBe('newer');
    expect((await me.session(session.id)).strokes).toHaveLength(5);

    const tombstone = { ...tombstoneOf(edited, 0), updatedAt: edited.updatedAt };
    expect(await me.pushSession(tombstone)).toEqual(tombstone);
    expect(await me.pushSession(later(edited))).toEqual(tombstone);
    await refusal(me.session(session.id), 404);
    await refusal(me.pushSession({ ...edited, id: randomUUID() }), 400);
    expect((await me.pushSession({ ...tombstone, id: randomUUID() })).deleted).toBe(true);
  });

  test('a stamp far ahead is set back', async () => {
    const me = await paddler();
    const stored = await me.pushWorkout({
      ...workoutOf(work('time', 60)),
      updatedAt: '2099-01-01T00:00:00.000Z',
    });
    expect(Date.parse(stored.updatedAt)).toBeLessThanOrEqual(await server.api.time());
  });

  test('a cursor brings only what changed since', async () => {
    const me = await paddler();
    const workout = await me.pushWorkout(
      workoutOf(block(2, work('time', 60), block(3, rest('time', 10)))),
    );
    await me.pushWorkout(workoutOf(work('time', 60)));
    const { cursor } = await me.pullWorkouts();
    expect(await me.pullWorkouts(cursor)).toEqual({ items: [], cursor, more: false });
    const renamed = await me.pushWorkout(later(workout, { name: 'Ladder' }));
    expect((await me.pullWorkouts(cursor)).items).toEqual([renamed]);
  });

  test('one account can neither read nor change another’s rows', async () => {
    const [me, other] = [await paddler(), await paddler()];
    const mine = await me.pushSession(sampleSession({ strokes: 5 }));
    const workout = await me.pushWorkout(workoutOf(work('time', 60)));
    await refusal(other.session(mine.id), 404);
    expect([(await other.pullSessions()).items, (await other.pullWorkouts()).items]).toEqual([
      [],
      [],
    ]);
    await other.pushSession(tombstoneOf(mine, Date.now()));
    await other.pushWorkout(later(workout, { name: 'Theirs' }));
    expect([(await me.pullSessions()).items, (await me.pullWorkouts()).items]).toEqual([
      [mine],
      [workout],
    ]);
  });

  test('deletion revokes every token, and the address starts afresh', async () => {
    const email = newAddress();
    const [phone, tablet] = [await paddler(email), await paddler(email)];
    await phone.pushSession(sampleSession({ strokes: 5 }));
    expect((await phone.requestDeletion()).deletionRequestedAt).toMatch(/^\d{4}-/);
    await refusal(tablet.profile(), 401);
    expect((await (await paddler(email)).pullSessions()).items).toEqual([]);
  });

  test('creating a race does not enter it, joining twice is harmless, and an unknown code is 404', async () => {
    const [host, guest] = [await paddler(), await paddler()];
    const startAt = new Date(Date.now() + 300_000).toISOString();
    const race = await host.createRace({
      title: 'Club 1k',
      kind: 'distance',
      value: 1000,
      startAt,
    });
    expect(race).toMatchObject({ status: 'lobby', entrants: [] });
    await guest.joinRace(race.code);
    expect((await guest.joinRace(race.code)).entrants).toMatchObject([
      { userId: guest.userId, place: null },
    ]);
    expect(await guest.races()).toEqual([await host.race(race.code)]);
    await refusal(guest.race('ZZZZZZ'), 404);
  });
});
