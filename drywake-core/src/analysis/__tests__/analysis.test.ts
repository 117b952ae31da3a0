import { sampleSession } from 'dev/server/sampleSession';
import { expect, test } from 'vitest';
import { seriesOf } from '../../strokes/series.ts';
import { thinOut } from '../chartSeries.ts';
import { CurveAverages } from '../forceCurves.ts';
import { matcherFor } from '../logbook.ts';
import { RollingPace } from '../pace.ts';
import { splitsOf } from '../segments.ts';
import { StrokeTally } from '../tally.ts';
import { zoneOf } from '../zones.ts';

const at = (tMs, distanceM, strokeTimeMs = 1000) => ({
  tMs,
  distanceM,
  strokeTimeMs,
  speedMps: null,
  rateSpm: null,
  side: 'none',
  powerW: null,
});

test('pace spans three strokes and never a pause, and rate leaves out a resuming stroke', () => {
  const rolling = new RollingPace();
  for (const stroke of [at(0, 0), at(1000, 1), at(2000, 4), at(3000, 7), at(4000, 10)])
    rolling.add(stroke, false, false);
  expect([rolling.speedMps, rolling.rateSpm]).toEqual([3, 60]);
  rolling.add(at(4200, 11, 200), false, true);
  expect([rolling.speedMps, rolling.rateSpm]).toEqual([null, null]);
  rolling.add(at(6200, 15, 2000), false, false);
  expect([rolling.speedMps, rolling.rateSpm]).toEqual([2, 30]);
});

test('whole metres without the machine’s pace are measured over 25 m', () => {
  const rolling = new RollingPace();
  for (let stroke = 0; stroke < 60; stroke++) {
    rolling.add(at(stroke * 600, Math.floor(stroke * 1.7)), true, false);
    if (stroke > 15) expect(Math.abs(rolling.speedMps / (1.7 / 0.6) - 1)).toBeLessThan(0.04);
  }
});

test('splits are interpolated between strokes', () => {
  const series = seriesOf({
    strokes: [at(100_000, 400), at(200_000, 600)],
    heartRate: [],
    steps: [],
    pauses: [],
  });
  expect(splitsOf({ durationS: 210, distanceM: 620 }, series)).toMatchObject([
    { durationMs: 150_000, distanceM: 500 },
    { durationMs: 60_000, distanceM: 120 },
  ]);
});

test('splits add up to the totals', () => {
  const session = sampleSession({ strokes: 1234 });
  const total = (field) =>
    splitsOf(session, seriesOf(session)).reduce((sum, split) => sum + split[field], 0);
  expect([total('durationMs') / 1000, total('distanceM'), total('strokeCount')]).toEqual([
    session.durationS,
    expect.closeTo(session.distanceM, 6),
    1234,
  ]);
});

test('power is weighted by time, and one side alone is 100:0', () => {
  const tally = new StrokeTally();
  tally.add({ side: 'L', powerW: 100, strokeTimeMs: 3000 });
  tally.add({ side: 'L', powerW: 200, strokeTimeMs: 1000 });
  tally.add({ side: 'L', powerW: null, strokeTimeMs: 1000 });
  expect([tally.avgPowerW, tally.balanceLeftPct]).toEqual([125, 100]);
});

test('average curves are over normalised time, and leave out those under 5 points', () => {
  const averages = new CurveAverages();
  for (const points of [Array(5).fill(100), Array(30).fill(200), [900, 900, 900, 900]])
    averages.add('R', points);
  expect(averages.curves).toEqual([{ side: 'R', points: Array(50).fill(150) }]);
});

test('zones start at 60, 70, 80 and 90% of the maximum', () => {
  expect([null, 119, 120, 140, 160, 180, 210].map((bpm) => zoneOf(bpm, 200))).toEqual([
    null,
    1,
    2,
    3,
    4,
    5,
    5,
  ]);
});

test('a chart’s line breaks where paddling stopped', () => {
  const times = [1000, 3000, 60_000, 62_000];
  expect(thinOut([1, 3, 5, 7], (index) => times[index], 2)).toEqual([
    [2, 2],
    [3, null],
    [61, 6],
  ]);
});

test('a week starts on Monday by each session’s own clock', () => {
  const thisWeek = matcherFor({ period: 'week', workoutId: null }, Date.UTC(2027, 0, 10, 23));
  const sundayInLondon = { startedAt: '2027-01-03T19:00:00.000Z', utcOffsetMin: 0 };
  expect([thisWeek(sundayInLondon), thisWeek({ ...sundayInLondon, utcOffsetMin: 660 })]).toEqual([
    false,
    true,
  ]);
});
