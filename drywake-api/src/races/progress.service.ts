import {
  BadRequestException,
  ConflictException,
  ForbiddenException,
  Injectable,
} from '@nestjs/common';
import { and, eq, max, sql } from 'drizzle-orm';
import {
  cutAtFinish,
  hasFinished,
  lateResultPlaces,
  progressFault,
  type RaceProgress,
  raceStatus,
} from 'drywake-core';
import { Clock } from '../common/clock.ts';
import { Database } from '../database/database.ts';
import { entries, races } from '../database/schema.ts';

@Injectable()
export class ProgressService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Stores where an entrant is, or throws why it cannot be so. A finish is final. */
  async record(
    userId: string,
    { code, ...sent }: RaceProgress,
    how: 'live' | 'late',
  ): Promise<void> {
    const { query } = this.database;
    const lastMove = query
      .select({ at: max(entries.movedAt) })
      .from(entries)
      .where(eq(entries.code, code));
    const [row] = await query
      .select({
        entry: entries,
        race: races,
        lastMoveAt: sql`(${lastMove})`.mapWith(entries.movedAt),
      })
      .from(entries)
      .innerJoin(races, eq(races.code, entries.code))
      .where(and(eq(entries.code, code), eq(entries.userId, userId)));
    if (!row) throw new ForbiddenException('You have not entered this race');
    const { entry, race, lastMoveAt } = row;
    if (hasFinished(race, entry)) return;

    const now = this.clock.now();
    const times = { startMs: +race.startAt, lastMoveMs: Number(lastMoveAt), allDone: false };
    const isOver = raceStatus(times, +now) === 'finished';
    if (isOver && how === 'live') throw new ConflictException('The race is over');
    const fault = progressFault(entry, sent, +now - times.startMs);
    if (fault) throw new BadRequestException(fault);

    const position = cutAtFinish(race, entry, sent);
    const moved = !isOver && (position.distanceM > entry.distanceM || hasFinished(race, position));
    const { rowCount } = await query
      .update(entries)
      .set({
        ...position,
        ...(moved && { movedAt: now }),
        ...(how === 'late' && { late: true, unplaced: !lateResultPlaces(times, +now) }),
      })
      .where(
        and(
          eq(entries.id, entry.id),
          eq(entries.tMs, entry.tMs),
          eq(entries.distanceM, entry.distanceM),
        ),
      );
    // Another of the entrant's connections wrote first, so this is judged again against that.
    if (!rowCount) await this.record(userId, { code, ...sent }, how);
  }
}
