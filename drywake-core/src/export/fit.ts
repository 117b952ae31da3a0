import { FitWriter } from '@markw65/fit-file-writer';
import { bisectLeft, bisectRight, cumsum } from 'd3-array';
import { rollingFigures } from '../analysis/chartSeries.ts';
import { curveOf, endOfSession } from '../analysis/distanceCurve.ts';
import { SPLIT_M, STOP_MS } from '../analysis/pace.ts';
import { splitsOf, stepSegmentsOf } from '../analysis/segments.ts';
import type { SessionSummary } from '../model/session.ts';
import type { Series } from '../strokes/series.ts';

const SPORTS = {
  row: { sport: 'rowing', sub_sport: 'indoor_rowing' },
  kayak: { sport: 'kayaking', sub_sport: 'generic' },
  canoe: { sport: 'paddling', sub_sport: 'generic' },
} as const;

/** Leaves out what the machine did not report, which FIT would otherwise hold as zero. */
function reported<T extends Record<string, number | null | undefined>>(
  fields: T,
): Record<keyof T, number> {
  const known = {} as Record<keyof T, number>;
  for (const name in fields) if (typeof fields[name] === 'number') known[name] = fields[name];
  return known;
}

function whole(value: number | null | undefined, most: number): number | null {
  return typeof value === 'number' ? Math.min(most, Math.round(value)) : null;
}

function speedOf(paceS500: number | null | undefined): number | null {
  return paceS500 ? Math.min(65, SPLIT_M / paceS500) : null;
}

/** An activity file: a record a second, timer events at pauses, and a lap for each step or 500 m. */
export function toFit(summary: SessionSummary, series: Series): Uint8Array {
  const { strokes, heartRate, pauses, steps } = series;
  const fit = new FitWriter();
  const start = fit.time(new Date(summary.startedAt));
  const end = endOfSession(summary);
  const pauseTimes = pauses.map(({ tMs }) => tMs);
  const pausedS = [0, ...cumsum(pauses, ({ durationMs }) => Math.round(durationMs / 1000))];
  const stampAfter = (tMs: number, pausesPassed: number): number =>
    start + Math.ceil(tMs / 1000) + pausedS[pausesPassed]!;
  const stamp = (tMs: number): number => stampAfter(tMs, bisectLeft(pauseTimes, tMs));
  const timer = (timestamp: number, type: 'start' | 'stop_all'): void =>
    fit.writeMessage('event', { timestamp, event: 'timer', event_type: type }, null, true);

  fit.writeMessage(
    'file_id',
    {
      type: 'activity',
      manufacturer: 'development',
      product: 1,
      time_created: start,
      product_name: 'Drywake',
    },
    null,
    true,
  );
  timer(start, 'start');

  const curve = curveOf(summary, series);
  const rolling = rollingFigures(series, summary.wholeMetres);
  let stroke = -1;
  let passed = 0;
  for (let second = 0; second * 1000 < end.tMs + 1000; second++) {
    const tMs = Math.min(second * 1000, end.tMs);
    for (; passed < pauses.length && pauseTimes[passed]! < tMs; passed++) {
      timer(stampAfter(pauseTimes[passed]!, passed), 'stop_all');
      timer(stampAfter(pauseTimes[passed]!, passed + 1), 'start');
    }
    while (stroke + 1 < strokes.length && strokes[stroke + 1]!.tMs <= tMs) stroke++;
    const at = stroke >= 0 && tMs - strokes[stroke]!.tMs <= STOP_MS ? stroke : -1;
    fit.writeMessage('record', {
      timestamp: stampAfter(tMs, passed),
      distance: curve.distanceAt(tMs),
      speed: speedOf(rolling.paceS500[at]) ?? 0,
      ...reported({
        power: whole(strokes[at]?.powerW, 65_534),
        cadence: whole(rolling.rateSpm[at], 254),
        heart_rate: whole(heartRate[second] ?? strokes[at]?.hrBpm, 254),
      }),
    });
  }
  timer(stamp(end.tMs), 'stop_all');

  const laps = steps.length > 0 ? stepSegmentsOf(series) : splitsOf(summary, series);
  const totalsOf = (segment: (typeof laps)[number]): Record<string, number> => {
    const fromMs = segment.end.tMs - segment.durationMs;
    const timestamp = stamp(segment.end.tMs);
    const pausesBefore = Math.min(
      bisectRight(pauseTimes, fromMs),
      bisectLeft(pauseTimes, segment.end.tMs),
    );
    const pausedInS = pausedS[bisectLeft(pauseTimes, segment.end.tMs)]! - pausedS[pausesBefore]!;
    return reported({
      timestamp,
      start_time: stampAfter(fromMs, pausesBefore),
      total_timer_time: segment.durationMs / 1000,
      total_elapsed_time: segment.durationMs / 1000 + pausedInS,
      total_distance: segment.distanceM,
      total_cycles: segment.strokeCount,
      avg_speed: speedOf(segment.paceS500),
      avg_power: whole(segment.avgPowerW, 65_534),
      avg_cadence: whole(segment.rateSpm, 254),
      avg_heart_rate: whole(segment.avgHr, 254),
    });
  };
  laps.forEach((lap, index) => {
    const intensity = steps[index]?.kind === 'rest' ? 'rest' : 'active';
    const kind = { ...SPORTS[summary.sport], event: 'lap', event_type: 'stop', intensity } as const;
    fit.writeMessage(
      'lap',
      { ...totalsOf(lap), ...kind, message_index: { value: index } },
      null,
      true,
    );
  });

  const totals = totalsOf({
    ...summary,
    end,
    durationMs: end.tMs,
    paceS500: summary.avgPaceS500,
    rateSpm: summary.avgSpmStrokes,
  });
  fit.writeMessage('session', {
    ...totals,
    ...SPORTS[summary.sport],
    ...reported({ total_calories: whole(summary.kcal, 65_534) }),
    event: 'session',
    event_type: 'stop',
    first_lap_index: 0,
    num_laps: laps.length,
  });
  fit.writeMessage('activity', {
    timestamp: stamp(end.tMs),
    local_timestamp: stamp(end.tMs) + (summary.utcOffsetMin ?? 0) * 60,
    total_timer_time: summary.durationS,
    num_sessions: 1,
    type: 'manual',
    event: 'activity',
    event_type: 'stop',
  });
  const file = fit.finish();
  return new Uint8Array(file.buffer, file.byteOffset, file.byteLength).slice();
}
