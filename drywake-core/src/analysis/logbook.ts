import { sum } from 'd3-array';
import { localCalendar, localStartMs } from '../format/dates.ts';
import type { SessionSummary } from '../model/session.ts';

export type Period = 'all' | 'week' | 'month' | 'year';

export interface LogbookFilter {
  period: Period;
  workoutId: string | null;
}

export interface LogbookTotals {
  sessions: number;
  distanceM: number;
  durationS: number;
}

function periodStartMs(period: Period, localNowMs: number): number {
  if (period === 'all') return -Infinity;
  const today = localCalendar(localNowMs).startOf('day');
  const monday = today.subtract((today.day() + 6) % 7, 'day');
  return (period === 'week' ? monday : today.startOf(period)).valueOf();
}

/** Periods are this calendar week (from Monday), month or year, by each session's own local date. */
export function matcherFor(
  { period, workoutId }: LogbookFilter,
  localNowMs: number,
): (session: SessionSummary) => boolean {
  const fromMs = periodStartMs(period, localNowMs);
  return (session) =>
    (workoutId === null || session.workoutId === workoutId) &&
    (period === 'all' || localStartMs(session) >= fromMs);
}

export function newestFirst(a: SessionSummary, b: SessionSummary): number {
  return Number(a.startedAt < b.startedAt) - Number(a.startedAt > b.startedAt);
}

export function totalsOf(sessions: readonly SessionSummary[]): LogbookTotals {
  return {
    sessions: sessions.length,
    distanceM: sum(sessions, (session) => session.distanceM),
    durationS: sum(sessions, (session) => session.durationS),
  };
}

/** The workouts that the sessions (newest first) followed, each under its latest name. */
export function workoutsIn(sessions: readonly SessionSummary[]): Map<string, string> {
  const names = new Map<string, string>();
  for (const { workoutId, workoutName } of sessions) {
    if (workoutId && !names.has(workoutId)) names.set(workoutId, workoutName ?? 'Unnamed workout');
  }
  return names;
}
