import { greatest, least } from 'd3-array';
import type { Entrant, RaceCourse } from '../model/race.ts';
import type { Position } from '../model/stroke.ts';
import { type Gap, gapOf } from '../workouts/opponents.ts';
import { hasFinished } from './rules.ts';

/** A rival who has not been heard from is carried forward for this long, and no longer. */
const CARRY_MS = 3000;

interface Entry extends Omit<Entrant, 'place' | 'finishedAt'> {
  /** The result came too long after the end to take a place. */
  unplaced: boolean;
}

/** Finishers first, who share a place at 0.1 s or 0.1 m. Then non-finishers, then no-shows. */
export function standingsOf(
  course: RaceCourse,
  startMs: number,
  entries: readonly Entry[],
): Entrant[] {
  const scored = entries.map(({ unplaced, ...entry }) => {
    const finished = entry.distanceM > 0 && hasFinished(course, entry);
    const byTime = finished && course.kind === 'distance';
    return {
      entry,
      finished,
      group: finished ? Number(unplaced) : 2,
      score: byTime ? Math.round(entry.tMs / 100) : -Math.round(entry.distanceM * 10),
    };
  });
  scored.sort((a, b) => a.group - b.group || a.score - b.score);

  let place = 0;
  return scored.map(({ entry, finished, group, score }, index) => {
    if (score !== scored[index - 1]?.score) place = index + 1;
    return {
      ...entry,
      finishedAt: finished ? new Date(startMs + entry.tMs).toISOString() : null,
      place: group === 0 ? place : null,
    };
  });
}

export interface RaceGap {
  rival: string;
  gap: Gap;
  /** The paddler's place on the water. */
  place: number;
}

/** The gap to the boat just ahead, or to second place for the leader, at the paddler's instant. */
export function raceGap(
  course: RaceCourse,
  mine: Position,
  rivals: readonly Entrant[],
): RaceGap | null {
  const boats = rivals.map(({ displayName, tMs, distanceM }) => {
    const speedMps = tMs > 0 ? (distanceM / tMs) * 1000 : 0;
    const carriedM = distanceM + (speedMps * Math.min(CARRY_MS, mine.tMs - tMs)) / 1000;
    const thenM = course.kind === 'distance' ? Math.min(course.value, carriedM) : carriedM;
    return { rival: displayName, gap: gapOf(mine.distanceM - thenM, speedMps) };
  });
  const ahead = boats.filter(({ gap }) => gap.metres < 0);
  const nearest = greatest(ahead, ({ gap }) => gap.metres) ?? least(boats, ({ gap }) => gap.metres);
  return nearest ? { ...nearest, place: ahead.length + 1 } : null;
}
