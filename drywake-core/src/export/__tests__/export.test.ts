import { sampleSession } from 'dev/server/sampleSession';
import FitParser from 'fit-file-parser';
import papa from 'papaparse';
import { expect, test } from 'vitest';
import { seriesOf } from '../../strokes/series.ts';
import { exportSession } from '../index.ts';

const startMs = Date.UTC(2027, 0, 4, 6);
const session = sampleSession({ strokes: 600, startMs });
const step = (kind, target, value) => ({
  kind,
  target,
  value,
  paceTargetS500: null,
  spmTarget: null,
});

function decodeFit(exported) {
  const { content } = exportSession('fit', exported, seriesOf(exported));
  return new FitParser({ force: false, mode: 'list' }).parseAsync(content.buffer);
}

test.each([
  ['a steady session', session],
  [
    'no heart rate',
    {
      ...session,
      avgHr: null,
      heartRate: [],
      strokes: session.strokes.map((stroke) => ({ ...stroke, hrBpm: null })),
    },
  ],
  [
    'pauses',
    {
      ...session,
      pauses: [
        { tMs: 50_400, durationMs: 20_000 },
        { tMs: 200_000, durationMs: 7000 },
      ],
    },
  ],
  ['one stroke', sampleSession({ strokes: 1, startMs })],
])('an independent decoder accepts FIT with %s', async (_name, exported) => {
  const { records, sessions, laps, events, activity } = await decodeFit(exported);
  const pausedS = exported.pauses.reduce((sum, { durationMs }) => sum + durationMs / 1000, 0);
  expect(records).toHaveLength(Math.ceil(exported.durationS) + 1);
  expect([records[0].distance, records.at(-1).distance]).toEqual([
    0,
    expect.closeTo(exported.distanceM, 1),
  ]);
  expect(new Set(records.map(({ timestamp }) => +timestamp)).size).toBe(records.length);
  expect(sessions).toMatchObject([
    {
      sport: 'kayaking',
      total_timer_time: expect.closeTo(exported.durationS),
      total_elapsed_time: expect.closeTo(exported.durationS + pausedS),
    },
  ]);
  expect(sessions[0].avg_heart_rate ?? null).toBe(exported.avgHr);
  expect([laps.length, events.length, activity.num_sessions]).toEqual([
    Math.ceil(exported.distanceM / 500),
    2 + 2 * exported.pauses.length,
    1,
  ]);
});

test('FIT has a lap for each step, and the machine’s sport', async () => {
  const workout = {
    id: session.id,
    name: 'Two',
    steps: [step('work', 'distance', 200), step('rest', 'time', 30)],
  };
  const { laps } = await decodeFit({ ...sampleSession({ strokes: 999, workout }), sport: 'row' });
  expect(laps).toMatchObject([
    { total_distance: 200, intensity: 'active', sport: 'rowing', sub_sport: 'indoor_rowing' },
    { total_timer_time: 30, intensity: 'rest' },
  ]);
  expect((await decodeFit({ ...session, sport: 'canoe' })).sessions[0].sport).toBe('paddling');
});

test('CSV holds every stroke, and no text that a spreadsheet could run', () => {
  const { name, content } = exportSession(
    'csv',
    { ...session, utcOffsetMin: 60, note: '=1+1' },
    seriesOf(session),
  );
  const { data } = papa.parse(content, { header: true, dynamicTyping: true });
  expect(data).toEqual(
    session.strokes.map((stroke) => ({ ...stroke, forceCurve: stroke.forceCurve.join(' ') })),
  );
  expect([name, content.includes('=')]).toEqual(['drywake-2027-01-04-0700.csv', false]);
});
