import { beforeEach, describe, expect, test } from 'vitest';
import storedValues from '../fixtures/phoneStorageV1.json';
import { MemoryStorage } from '../support/memoryStorage.ts';
import { Phone } from '../support/phone.ts';

// The fixture is storage as release 1.0.0 writes it. A later format adds a fixture and leaves this one unchanged.
describe('phone storage format 1', () => {
  let phone;

  beforeEach(async () => {
    phone = await Phone.launch({
      storage: new MemoryStorage(new Map(Object.entries(storedValues))),
    });
  });

  test('loads without a corruption report', () => {
    expect(phone.faults).toEqual([]);
  });

  test('loads the settings', () => {
    expect(phone.state('settings')).toMatchObject({
      weightKg: 81.5,
      units: 'imperial',
      maxHr: 183,
    });
  });

  test('loads the account', () => {
    expect(phone.state('account').email).toBe('paddler@drywake.test');
  });

  test('loads the layouts', () => {
    expect(phone.state('layouts').all[0].tiles[0]).toBe('peakForce');
  });

  test('loads the paired devices', async () => {
    await phone.advance(5000);
    expect(phone.state('link').connected).toEqual({ ergometer: true, hr: true });
  });

  test('loads a workout', () => {
    expect(phone.rows('workouts')).toMatchObject([
      { item: { name: '2 × 50 m', items: [{ repeats: 2 }] } },
    ]);
  });

  test('loads a session summary', () => {
    expect(phone.rows()).toMatchObject([
      { state: 'synced', item: { distanceM: 160.002, avgHr: 142, workoutName: '2 × 50 m' } },
    ]);
  });

  test('loads a session series', async () => {
    const { series } = await phone.app.logbook.load(phone.rows()[0].item.id);
    expect(series.strokes).toHaveLength(106);
    expect(series.strokes[100]).toMatchObject({
      seq: 101,
      side: 'L',
      tMs: 50_500,
      distanceM: 151.5,
      powerW: 96.9,
    });
    expect(Math.max(...series.curveAt(100))).toBe(73);
    expect(series.heartRate).toEqual(Array(54).fill(142));
    expect(series.steps.map((step) => Math.round(step.endM))).toEqual([50, 80, 130, 160]);
  });

  test('recovers an unfinished session', () => {
    expect(phone.state('live')).toMatchObject({
      stage: 'recovered',
      view: { figures: { strokeCount: 20 } },
    });
  });
});
