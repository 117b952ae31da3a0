import { bodyOf } from 'drywake-core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryStorage } from '../support/memoryStorage.ts';
import { Phone } from '../support/phone.ts';
import { block, rest, work, workoutOf } from '../support/workouts.ts';

test('app killed at stroke 3,000: Resume carries on with 2 s lost at most', async () => {
  const phone = await Phone.with('reference', { rateSpm: 120 });
  await phone.start();
  await phone.advance(1_500_000);
  await phone.relaunch(60_000);
  expect(phone.state('live').stage).toBe('recovered');
  expect(phone.view.figures.tMs).toBeGreaterThanOrEqual(1_498_000);
  phone.app.recorder.resume();
  await phone.advance(100_000);
  const { summary, series } = await phone.finish();
  expect(summary.durationS).toBeGreaterThan(1597);
  expect(summary.avgPaceS500).toBeCloseTo(166.67, 1);
  expect(series.strokes.map(({ seq }) => seq)).toEqual(series.strokes.map((_, index) => index + 1));
});

test('killed at every write of a session, the app always recovers it', async () => {
  const outing = fc.record({
    machine: fc.constantFrom('reference', 'pm5', 'ftms'),
    rateSpm: fc.integer({ min: 60, max: 126 }),
    stopAtMs: fc.integer({ min: 5000, max: 50_000 }),
    inWorkout: fc.boolean(),
  });
  const property = fc.asyncProperty(outing, async ({ machine, rateSpm, stopAtMs, inWorkout }) => {
    const phone = await Phone.with(machine, { rateSpm });
    await phone.pair(phone.boathouse.strap);
    const kills = [];
    let counted = { tMs: 0, distanceM: 0 };
    phone.storage.afterEachChange = () => {
      if (phone.view) counted = phone.app.recorder.position;
      kills.push({ counted, values: new Map(phone.storage.values) });
    };
    await phone.start(
      inWorkout ? { workout: workoutOf(block(9, work('distance', 60), rest('time', 10))) } : {},
    );
    await phone.advance(stopAtMs);
    phone.athlete.stop();
    await phone.advance(8000);
    phone.athlete.start();
    await phone.advance(105_000 - stopAtMs);
    const { summary, series } = await phone.finish();
    await phone.app.recorder.save();
    const whole = bodyOf(series).strokes;

    for (const { counted, values } of kills) {
      const revived = await Phone.launch({ storage: new MemoryStorage(values) });
      revived.app.recorder.finish();
      await revived.app.recorder.save();
      const rows = revived.rows();
      expect(revived.faults).toEqual([]);
      expect(rows.length).toBeLessThanOrEqual(1);
      expect(rows[0]?.item.distanceM ?? 0).toBeGreaterThanOrEqual(
        counted.distanceM - 2 * phone.athlete.effort.speedMps,
      );
      if (rows.length === 0) continue;
      const { strokes } = bodyOf((await revived.app.logbook.load(summary.id)).series);
      expect(JSON.stringify(strokes)).toBe(JSON.stringify(whole.slice(0, strokes.length)));
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 4, endOnFailure: true });
});

test('an unsaved Summary comes back with its note', async () => {
  const phone = await Phone.with();
  await phone.start();
  await phone.advance(30_000);
  const { summary } = await phone.finish();
  phone.app.recorder.setNote('Felt strong');
  await phone.advance(1000);
  await phone.relaunch(3_600_000);
  expect(phone.state('live')).toMatchObject({
    stage: 'summary',
    note: 'Felt strong',
    finished: { summary },
  });
});

test('save does all the work: 20,000 strokes and three taps give one whole session', async () => {
  const phone = await Phone.with('reference', { rateSpm: 120 });
  await phone.start();
  await phone.advance(10_000_000);
  const { summary } = await phone.finish();
  await Promise.all([1, 2, 3].map(() => phone.app.recorder.save()));
  await phone.relaunch();
  expect([phone.rows().length, phone.state('live').stage]).toEqual([1, 'idle']);
  const { series } = await phone.app.logbook.load(summary.id);
  expect([series.strokes.length, series.curveAt(19_999).length]).toEqual([20_000, 50]);
});

test('long history: 2,000 sessions open without reading any strokes', async () => {
  const phone = await Phone.with();
  await phone.record(10_000);
  const [row] = phone.rows();
  const copies = Array.from({ length: 1999 }, () => crypto.randomUUID());
  await phone.app.logbook.collection.change(() =>
    copies.map((id) => [id, { ...row, slot: id, item: { ...row.item, id } }]),
  );
  phone.storage.keysRead = [];
  await phone.relaunch();
  expect(phone.rows()).toHaveLength(2000);
  expect(phone.storage.keysRead.filter((key) => key.startsWith('series/'))).toEqual([]);
});

test('a full disk is shown, and loses nothing', async () => {
  const phone = await Phone.with('reference', { rateSpm: 120 });
  await phone.start();
  await phone.advance(10_000);
  phone.storage.full = true;
  phone.app.layouts.setTile(0, 'balance');
  await phone.advance(190_000);
  const { summary } = await phone.finish();
  await expect(phone.app.recorder.save()).rejects.toThrow('Free some space');
  expect([phone.state('status').storageFailing, phone.state('live').stage]).toEqual([
    true,
    'summary',
  ]);

  phone.storage.full = false;
  await phone.advance(5000);
  await phone.app.recorder.save();
  expect(phone.state('status').storageFailing).toBe(false);
  await phone.relaunch();
  expect((await phone.app.logbook.load(summary.id)).series.strokes).toHaveLength(400);
  expect(phone.state('layouts').all[0].tiles[0]).toBe('balance');
});

test.each(['garbled', 'unreadable'])(
  'a %s value costs that value only, and is reported',
  async (how) => {
    const phone = await Phone.with('reference', { rateSpm: 120 });
    const [first, second] = [await phone.record(150_000), await phone.record(10_000)];
    const damaged = [
      'sessions',
      'layouts',
      `sessions/${second.id}`,
      `series/${first.id}/strokes/1`,
      `series/${first.id}/counts`,
    ];
    for (const key of damaged) {
      if (how === 'garbled') phone.storage.values.set(key, '{"oops');
      else phone.storage.unreadable.add(key);
    }
    await phone.relaunch();
    expect(phone.rows().map(({ item }) => item.id)).toEqual([first.id]);
    const { series } = await phone.app.logbook.load(first.id);
    expect([series.strokes.length, series.strokes[100].seq]).toEqual([200, 201]);
    expect(phone.faults).toEqual([{ code: 'storage-damaged' }]);
    expect(phone.state('status').foundDamage).toBe(true);
  },
);

test('Discard, Delete and a session without strokes leave nothing behind', async () => {
  const phone = await Phone.with();
  await phone.app.recorder.start();
  expect(await phone.finish()).toBeNull();
  await phone.start();
  await phone.advance(100_000);
  await phone.finish();
  await phone.app.recorder.discard();
  await phone.app.logbook.remove((await phone.record(100_000)).id);
  expect([...phone.storage.values.keys()].sort()).toEqual(['devices', 'format', 'sessions']);
});

test('the phone is kept awake while recording, and recording goes on if it cannot be', async () => {
  const phone = await Phone.with();
  await phone.start();
  expect(phone.awake).toBe(true);
  await phone.advance(5000);
  await phone.finish();
  expect(phone.awake).toBe(false);

  const refused = await Phone.with(
    'reference',
    { rateSpm: 120 },
    { overrides: { stayAwake: () => Promise.reject(new Error('Not allowed')) } },
  );
  expect((await refused.record(10_000)).distanceM).toBe(30);
  expect(refused.faults[0]).toEqual({ code: 'stay-awake-failed' });
});
