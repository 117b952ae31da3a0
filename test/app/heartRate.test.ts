import { secondsInZones } from 'drywake-core';
import { expect, test } from 'vitest';
import { Phone } from '../support/phone.ts';

async function withStrap(bpm) {
  const phone = await Phone.with('ftms');
  const { strap } = phone.boathouse;
  strap.bpm = bpm;
  await phone.pair(strap);
  await phone.start();
  return { phone, strap };
}

test('without a strap the tile shows a dash and the average is null', async () => {
  const phone = await Phone.with('ftms');
  await phone.start();
  await phone.advance(10_000);
  expect(phone.tile('heartRate')).toBe('—');
  expect((await phone.finish()).summary.avgHr).toBeNull();
});

test('strap out of range: heart rate returns without a tap', async () => {
  const { phone, strap } = await withStrap(150);
  expect(phone.state('link')).toMatchObject({ strapBpm: 150, strapBatteryPct: 80 });
  strap.setInRange(false);
  await phone.advance(300_000);
  expect([phone.tile('heartRate'), phone.view.phase]).toEqual(['—', 'running']);
  strap.setInRange(true);
  await phone.advance(8000);
  expect(phone.tile('heartRate')).toBe('150');
});

test('strap goes silent: a dash after 5 s, and the average skips the gap', async () => {
  const { phone, strap } = await withStrap(150);
  await phone.advance(60_000);
  strap.silent = true;
  await phone.advance(3000);
  expect(phone.tile('heartRate')).toBe('150');
  await phone.advance(2100);
  expect(phone.tile('heartRate')).toBe('—');
  await phone.advance(60_000);
  const { summary, series } = await phone.finish();
  expect(summary.avgHr).toBe(150);
  expect(series.heartRate).toHaveLength(Math.ceil(summary.durationS));
  expect(new Set(series.heartRate.slice(66))).toEqual(new Set([null]));
  expect(secondsInZones(series.heartRate, 190)).toEqual([0, 0, expect.closeTo(65, -0.5), 0, 0]);
});

test('two heart-rate sources: the strap wins, in pauses too, and the machine stands in for it', async () => {
  const { phone, strap } = await withStrap(150);
  const shown = new Set();
  const stop = phone.app.stores.live.subscribe(() => shown.add(phone.tile('heartRate')));
  await phone.advance(20_000);
  phone.machine.hrBpm = 120;
  phone.athlete.stop();
  await phone.advance(20_000);
  stop();
  expect([...shown]).toEqual(['150']);
  strap.setInRange(false);
  await phone.advance(1000);
  expect(phone.tile('heartRate')).toBe('120');
});

test('a strap can be paired mid-session', async () => {
  const phone = await Phone.with();
  await phone.start();
  await phone.advance(10_000);
  await phone.pair(phone.boathouse.strap);
  await phone.advance(10_000);
  const { summary, series } = await phone.finish();
  expect([series.strokes[0].hrBpm, series.strokes.at(-1).hrBpm, summary.avgHr]).toEqual([
    null,
    142,
    142,
  ]);
});
