import { roundTo } from '../format/figures.ts';
import type { SessionSummary } from '../model/session.ts';
import type { Position } from '../model/stroke.ts';
import type { Series } from '../strokes/series.ts';
import { curveOf, endOfSession, endOfStep } from './distanceCurve.ts';
import { paceOver, rateOver, SPLIT_M } from './pace.ts';
import { Mean, StrokeTally } from './tally.ts';

/** The averages over one split or one step. */
export interface Segment {
  end: Position;
  durationMs: number;
  distanceM: number;
  strokeCount: number;
  paceS500: number | null;
  rateSpm: number | null;
  avgPowerW: number | null;
  avgHr: number | null;
}

function segmentsEndingAt(ends: Position[], { strokes, heartRate }: Series): Segment[] {
  let stroke = 0;
  let second = 0;
  return ends.map((end, index) => {
    const durationMs = end.tMs - (ends[index - 1]?.tMs ?? 0);
    const distanceM = roundTo(end.distanceM - (ends[index - 1]?.distanceM ?? 0), 1000);
    const tally = new StrokeTally();
    while (stroke < strokes.length && strokes[stroke]!.tMs <= end.tMs)
      tally.add(strokes[stroke++]!);
    const heart = new Mean();
    while (second < heartRate.length && second * 1000 < end.tMs) heart.add(heartRate[second++]!);
    return {
      end,
      durationMs,
      distanceM,
      strokeCount: tally.count,
      paceS500: paceOver(durationMs, distanceM),
      rateSpm: rateOver(durationMs, tally.count),
      avgPowerW: tally.avgPowerW,
      avgHr: heart.value,
    };
  });
}

/** Each 500 m and a last partial one. They add up to the session's totals. */
export function splitsOf(summary: SessionSummary, series: Series): Segment[] {
  const curve = curveOf(summary, series);
  const ends: Position[] = [];
  for (let distanceM = SPLIT_M; distanceM < summary.distanceM; distanceM += SPLIT_M) {
    ends.push({ tMs: Math.round(curve.timeAt(distanceM)), distanceM });
  }
  return segmentsEndingAt([...ends, endOfSession(summary)], series);
}

/** One segment for each of the series' steps. */
export function stepSegmentsOf(series: Series): Segment[] {
  return segmentsEndingAt(series.steps.map(endOfStep), series);
}
