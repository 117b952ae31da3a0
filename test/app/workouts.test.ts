import { formatTenths, splitsOf, stepSegmentsOf } from 'drywake-core';
import { describe, expect, test } from 'vitest';
import { Phone } from '../support/phone.ts';
import { block, rest, work, workoutOf } from '../support/workouts.ts';

const opponent = (fields) => ({
  opponent: { value: null, ghostSessionId: null, label: '', asPartner: false, ...fields },
});
const untilSummary = (phone) =>
  phone.until(() => phone.state('live').finished).then(() => phone.state('live').finished);

/** Paddles through the work steps and sits through the rests. */
async function follow(phone) {
  await phone.until(() => {
    if (phone.view.step.step.kind === 'work') phone.athlete.start();
    else phone.athlete.stop();
    return phone.state('live').finished;
  });
  return phone.state('live').finished;
}

describe.each(['reference', 'pm5', 'ftms', 'kayakFirst'])('%s', (machine) => {
  test('rest: after sitting through 2:00 the next step begins, with its beep and vibration', async () => {
    const phone = await Phone.with(machine);
    await phone.start({
      workout: workoutOf(work('distance', 100), rest('time', 120), work('distance', 100)),
    });
    await phone.until(() => phone.view.step.index === 1);
    phone.athlete.stop();
    await phone.advance(118_000);
    expect(phone.view).toMatchObject({ phase: 'running', step: { index: 1 } });
    await phone.advance(2001);
    expect(phone.view.step).toMatchObject({ index: 2, left: 100 });
    expect(phone.cues).toEqual(['beep', 'vibrate', 'beep', 'vibrate']);
    const steps = stepSegmentsOf((await follow(phone)).series);
    expect([steps[0].distanceM, steps[1].durationMs, steps[2].distanceM]).toEqual([
      100, 120_000, 100,
    ]);
  });

  test('rest in the average: 8 × 500 m in 2:00 has a work pace of 2:00', async () => {
    const phone = await Phone.with(machine, { speedMps: 500 / 120 });
    await phone.start({ workout: workoutOf(block(8, work('distance', 500), rest('time', 120))) });
    const { summary, series } = await follow(phone);
    expect(series.steps).toHaveLength(16);
    // The paddler answers each beep within a tenth of a second.
    expect(Math.abs(summary.workPaceS500 - 120)).toBeLessThan(summary.wholeMetres ? 1 : 0.11);
    expect(summary.avgPaceS500).toBeGreaterThan(235);
    const splits = splitsOf(summary, series);
    expect(splits.reduce((ms, split) => ms + split.durationMs, 0)).toBe(
      Math.round(summary.durationS * 1000),
    );
  });

  test('pause taken for rest: after a stop at 250 m the same step goes on', async () => {
    const phone = await Phone.with(machine, { speedMps: 2.5, rateSpm: 60 });
    await phone.start({ workout: workoutOf(work('distance', 500), rest('time', 10)) });
    await phone.advance(100_000);
    phone.athlete.stop();
    await phone.advance(20_000);
    expect(phone.view).toMatchObject({ phase: 'autoPaused', step: { index: 0, left: 250 } });
    const [piece] = stepSegmentsOf((await follow(phone)).series);
    expect(Math.abs(piece.durationMs - 200_000)).toBeLessThanOrEqual(1000);
  });
});

test('starved timers: a 20:00 step is recorded as 20:00.0', async () => {
  const phone = await Phone.with();
  await phone.start({ workout: workoutOf(work('time', 1200), rest('time', 60)) });
  phone.shortestTimerMs = 60_000;
  const [step] = stepSegmentsOf((await untilSummary(phone)).series);
  expect([formatTenths(step.durationMs / 1000), step.distanceM]).toEqual(['20:00.0', 3600]);
});

test('50 × 50 m at 30 strokes a minute comes to 2,500 m', async () => {
  const phone = await Phone.with('reference', { rateSpm: 30, speedMps: 3.7 });
  await phone.start({ workout: workoutOf(block(50, work('distance', 50))) });
  const { summary, series } = await untilSummary(phone);
  expect(summary.distanceM).toBe(2500);
  expect(new Set(stepSegmentsOf(series).map((step) => step.distanceM))).toEqual(new Set([50]));
});

test('steps can count strokes, and can be skipped', async () => {
  const phone = await Phone.with();
  await phone.start({
    workout: workoutOf(work('strokes', 10), work('time', 600), work('strokes', 5)),
  });
  await phone.advance(20_000);
  phone.app.recorder.skipStep();
  const steps = stepSegmentsOf((await untilSummary(phone)).series);
  expect(steps.map((step) => step.strokeCount)).toEqual([10, 19, 5]);
});

test('a workout resumes at the right place after a kill, in work and in rest', async () => {
  const phone = await Phone.with('reference', { rateSpm: 120 });
  await phone.start({ workout: workoutOf(block(2, work('distance', 300), rest('time', 60))) });
  for (const [ms, index] of [
    [50_000, 0],
    [70_000, 1],
  ]) {
    await phone.advance(ms);
    const { left } = phone.view.step;
    await phone.relaunch(30_000);
    await phone.advance(1000);
    expect(phone.view.step.index).toBe(index);
    expect(phone.view.step.left - left).toBeLessThanOrEqual(index === 0 ? 6 : 2);
    phone.app.recorder.resume();
  }
  const steps = stepSegmentsOf((await untilSummary(phone)).series);
  expect([steps[0].distanceM, steps[1].durationMs, steps[2].distanceM]).toEqual([300, 60_000, 300]);
});

test('at 2:10 against 2:00, five minutes leave the paddler 96 m and 23 s behind', async () => {
  const phone = await Phone.with('reference', { speedMps: 500 / 130, rateSpm: 120 });
  await phone.start(opponent({ mode: 'pace', value: 120 }));
  await phone.advance(300_000);
  expect(phone.view.gap).toEqual({
    metres: expect.closeTo(-96.15, 1),
    seconds: expect.closeTo(-23.08, 1),
    frozen: false,
  });
});

test('a power opponent moves at the cube root of its watts over 2.8', async () => {
  const phone = await Phone.with('reference', { rateSpm: 120 });
  await phone.start(opponent({ mode: 'power', value: 2.8 * 2 ** 3 }));
  await phone.advance(100_000);
  expect(phone.view.gap.metres).toBeCloseTo(100, 2);
});

test('a ghost at the same pace stays level, and its gap freezes at its end', async () => {
  const phone = await Phone.with();
  const { id } = await phone.record(120_000);
  await phone.start(opponent({ mode: 'ghost', ghostSessionId: id }));
  await phone.advance(100_000);
  expect(phone.view.gap).toMatchObject({ metres: expect.closeTo(0, 1), frozen: false });
  phone.athlete.effort.speedMps = 4;
  await phone.advance(100_000);
  expect(phone.view.gap).toMatchObject({ metres: expect.closeTo(19.3, 0), frozen: true });
});
