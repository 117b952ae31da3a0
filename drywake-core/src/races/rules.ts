import { MAX_ENTRANTS, type Race, type RaceCourse } from '../model/race.ts';
import type { Position } from '../model/stroke.ts';

export const JOIN_CUTOFF_MS = 60_000;
const LOBBY_MS = 10 * 60_000;
const QUIET_END_MS = 2 * 60_000;
const LATE_PLACE_MS = 10 * 60_000;
const TOP_SPEED_MPS = 10;
const CLOCK_SLACK_MS = 2000;

/** What a race's status follows from. All times are the server's. */
export interface RaceTimes {
  startMs: number;
  /** When anybody's distance last rose or anybody last finished, and zero if nobody has moved. */
  lastMoveMs: number;
  allDone: boolean;
}

function endMs({ startMs, lastMoveMs, allDone }: RaceTimes): number {
  return Math.max(startMs, lastMoveMs) + (allDone ? 0 : QUIET_END_MS);
}

export function raceStatus(times: RaceTimes, nowMs: number): Race['status'] {
  if (nowMs < times.startMs) return nowMs < times.startMs - LOBBY_MS ? 'scheduled' : 'lobby';
  return nowMs < endMs(times) ? 'live' : 'finished';
}

/** Why a new entrant cannot join, or null if they can. */
export function joinFault({ startAt, entrants }: Race, nowMs: number): string | null {
  if (Date.parse(startAt) - nowMs < JOIN_CUTOFF_MS) {
    return 'Too late to join. Entries close a minute before the start';
  }
  return entrants.length >= MAX_ENTRANTS
    ? `This race is full, with ${MAX_ENTRANTS} entrants`
    : null;
}

export function lateResultPlaces(times: RaceTimes, nowMs: number): boolean {
  return nowMs <= endMs(times) + LATE_PLACE_MS;
}

export function hasFinished({ kind, value }: RaceCourse, { tMs, distanceM }: Position): boolean {
  return kind === 'distance' ? distanceM >= value : tMs >= value * 1000;
}

/** Why progress cannot be true, naming the field, or null if it can. */
export function progressFault(
  before: Position,
  now: Position,
  sinceStartMs: number,
): string | null {
  if (now.distanceM < before.distanceM) return 'distanceM: Less than was reported before';
  if (now.tMs < before.tMs) return 'tMs: Earlier than was reported before';
  if (now.tMs > sinceStartMs + CLOCK_SLACK_MS) return 'tMs: Ahead of the race clock';
  const tooFast = now.distanceM > 0 && now.distanceM >= (TOP_SPEED_MPS * now.tMs) / 1000;
  return tooFast ? `distanceM: Faster than ${TOP_SPEED_MPS} m/s` : null;
}

/** Progress past the finish is taken back to where it crossed the line. */
export function cutAtFinish(course: RaceCourse, before: Position, now: Position): Position {
  if (!hasFinished(course, now)) return { tMs: now.tMs, distanceM: now.distanceM };
  const metres = now.distanceM - before.distanceM;
  const ms = now.tMs - before.tMs;
  if (course.kind === 'distance') {
    const overshoot = (now.distanceM - course.value) / metres;
    return { distanceM: course.value, tMs: Math.round(now.tMs - overshoot * ms) };
  }
  const tMs = course.value * 1000;
  return { tMs, distanceM: now.distanceM - ((now.tMs - tMs) / ms) * metres };
}
