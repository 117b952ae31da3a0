import { desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { hasFinished, type Race, raceStatus, standingsOf } from 'drywake-core';
import type { Queries } from '../database/database.ts';
import { entries, races, users } from '../database/schema.ts';

export interface RaceRecord {
  race: Race;
  creatorId: string | null;
}

export function hasEntered({ race }: RaceRecord, userId: string): boolean {
  return race.entrants.some((entrant) => entrant.userId === userId);
}

export function belongsTo(record: RaceRecord, userId: string): boolean {
  return record.creatorId === userId || hasEntered(record, userId);
}

/** Races as they stand at `now`, the latest start first. Nothing about a race is held in memory. */
export async function readRaces(
  queries: Queries,
  which: SQL | undefined,
  now: Date,
): Promise<RaceRecord[]> {
  const found = await queries.select().from(races).where(which).orderBy(desc(races.startAt));
  const entered = await queries
    .select({ ...getTableColumns(entries), displayName: users.displayName })
    .from(entries)
    .leftJoin(users, eq(users.id, entries.userId))
    .where(
      inArray(
        entries.code,
        found.map(({ code }) => code),
      ),
    )
    .orderBy(entries.id);
  const fields = new Map(found.map(({ code }) => [code, [] as typeof entered]));
  for (const entry of entered) fields.get(entry.code)!.push(entry);

  return found.map(({ creatorId, startAt, ...heading }) => {
    const field = fields.get(heading.code)!;
    const times = {
      startMs: +startAt,
      lastMoveMs: Math.max(0, ...field.map(({ movedAt }) => Number(movedAt))),
      allDone: field.every((entry) => hasFinished(heading, entry)),
    };
    const named = field.map(({ userId, displayName, distanceM, tMs, late, unplaced }) => {
      return {
        userId,
        displayName: displayName ?? 'Deleted paddler',
        distanceM,
        tMs,
        late,
        unplaced,
      };
    });
    const entrants = standingsOf(heading, +startAt, named);
    return {
      creatorId,
      race: {
        ...heading,
        startAt: startAt.toISOString(),
        status: raceStatus(times, +now),
        entrants,
      },
    };
  });
}
