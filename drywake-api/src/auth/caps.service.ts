import { HttpException, Injectable } from '@nestjs/common';
import { eq, lte, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Database, type Queries } from '../database/database.ts';
import { hourlyCounts } from '../database/schema.ts';
import { KeyedHash } from './keyedHash.ts';

const HOUR_MS = 3_600_000;

const CAPS = {
  codesForAddress: {
    most: 8,
    message: 'email: Too many codes were asked for. Try again in an hour',
  },
  codesFromNetwork: {
    most: 600,
    message: 'Too many codes were asked for from this network. Try again in an hour',
  },
  raceMisses: { most: 30, message: 'code: Too many wrong race codes. Try again in an hour' },
};

type Cap = keyof typeof CAPS;

/** Hourly limits. They are counted in PostgreSQL, so they hold across server processes. */
@Injectable()
export class CapsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hash: KeyedHash,
  ) {}

  /** Counts one use, and answers 429 if it is one too many. */
  async spend(cap: Cap, subject: string): Promise<void> {
    const { query } = this.database;
    const now = this.clock.now();
    await query.delete(hourlyCounts).where(lte(hourlyCounts.expiresAt, now));
    const [row] = await query
      .insert(hourlyCounts)
      .values({
        subjectHash: this.hash.of(cap, subject),
        count: 1,
        expiresAt: new Date(+now + HOUR_MS),
      })
      .onConflictDoUpdate({
        target: hourlyCounts.subjectHash,
        set: { count: sql`${hourlyCounts.count} + 1` },
      })
      .returning();
    if (row!.count > CAPS[cap].most) throw new HttpException(CAPS[cap].message, 429);
  }

  async refund(cap: Cap, subject: string): Promise<void> {
    await this.database.query
      .update(hourlyCounts)
      .set({ count: sql`${hourlyCounts.count} - 1` })
      .where(eq(hourlyCounts.subjectHash, this.hash.of(cap, subject)));
  }

  async erase(queries: Queries, cap: Cap, subject: string): Promise<void> {
    await queries
      .delete(hourlyCounts)
      .where(eq(hourlyCounts.subjectHash, this.hash.of(cap, subject)));
  }
}
