import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import {
  type PackedSeries,
  type Page,
  supersedes,
  type Synced,
  type Tombstone,
  withSoundStamp,
} from 'drywake-core';
import { signedOut } from '../auth/tokens.service.ts';
import { Clock } from '../common/clock.ts';
import { Database } from '../database/database.ts';
import { type SyncedTable, users } from '../database/schema.ts';

const PAGE_SIZE = 200;

/** Stores and pages sessions and workouts, by the same rules. */
@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * Gives back the version that won. With `series` as 'kept', the item can only replace one that is
   * stored with its own, and the answer is null if its id is unknown.
   */
  push<T extends Synced>(
    table: SyncedTable,
    userId: string,
    sent: T | Tombstone,
    series: PackedSeries | null | 'kept' = null,
  ): Promise<T | Tombstone | null> {
    const item = withSoundStamp({ ...sent, userId }, +this.clock.now());
    return this.database.transaction(async (queries) => {
      // The lock makes revisions commit in order, so that a pull never steps over one.
      const ofUser = eq(users.id, userId);
      const [user] = await queries
        .select({ revision: users.revision })
        .from(users)
        .where(ofUser)
        .for('no key update');
      if (!user) throw signedOut();
      const ofItem = and(eq(table.userId, userId), eq(table.id, item.id));
      const [row] = await queries.select({ item: table.item }).from(table).where(ofItem);
      const held = (row?.item ?? null) as T | Tombstone | null;
      if ((held && !supersedes(item, held)) || (series === 'kept' && held?.deleted !== false))
        return held;

      const change = { revision: user.revision + 1, item, ...(series !== 'kept' && { series }) };
      await queries.update(users).set({ revision: change.revision }).where(ofUser);
      if (row) await queries.update(table).set(change).where(ofItem);
      else await queries.insert(table).values({ userId, id: item.id, ...change });
      return item;
    });
  }

  async pull<T extends Synced>(
    table: SyncedTable,
    userId: string,
    since: number,
  ): Promise<Page<T>> {
    const rows = await this.database.query
      .select({ item: table.item, revision: table.revision })
      .from(table)
      .where(and(eq(table.userId, userId), gt(table.revision, since)))
      .orderBy(table.revision)
      .limit(PAGE_SIZE + 1);
    const page = rows.slice(0, PAGE_SIZE);
    return {
      items: page.map(({ item }) => item as T | Tombstone),
      cursor: `${page.at(-1)?.revision ?? since}`,
      more: rows.length > PAGE_SIZE,
    };
  }
}
