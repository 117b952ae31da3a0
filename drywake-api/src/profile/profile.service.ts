import { Injectable } from '@nestjs/common';
import { and, eq, ne, notExists } from 'drizzle-orm';
import type { Profile, ProfilePatch } from 'drywake-core';
import { CapsService } from '../auth/caps.service.ts';
import { CodesService } from '../auth/codes.service.ts';
import { signedOut } from '../auth/tokens.service.ts';
import { Clock } from '../common/clock.ts';
import { Database } from '../database/database.ts';
import { entries, races, users } from '../database/schema.ts';
import { toProfile } from './toProfile.ts';

@Injectable()
export class ProfileService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly codes: CodesService,
    private readonly caps: CapsService,
  ) {}

  async read(userId: string): Promise<Profile> {
    const [user] = await this.database.query.select().from(users).where(eq(users.id, userId));
    if (!user) throw signedOut();
    return toProfile(user);
  }

  async update(userId: string, patch: ProfilePatch): Promise<Profile> {
    if (Object.keys(patch).length > 0)
      await this.database.query.update(users).set(patch).where(eq(users.id, userId));
    return this.read(userId);
  }

  /**
   * Tokens, sessions and workouts go with the user's row, whose lock an upload must wait for.
   * A race stays if others entered it, and so does a result, without its name.
   */
  erase(userId: string): Promise<Profile> {
    return this.database.transaction(async (queries) => {
      const [user] = await queries.select().from(users).where(eq(users.id, userId)).for('update');
      if (!user) throw signedOut();
      const others = queries
        .select()
        .from(entries)
        .where(and(eq(entries.code, races.code), ne(entries.userId, userId)));
      await queries.delete(races).where(and(eq(races.creatorId, userId), notExists(others)));
      await queries
        .delete(entries)
        .where(and(eq(entries.userId, userId), eq(entries.distanceM, 0)));
      await queries.delete(users).where(eq(users.id, userId));
      await this.codes.erase(queries, user.email);
      await this.caps.erase(queries, 'raceMisses', userId);
      return { ...toProfile(user), deletionRequestedAt: this.clock.now().toISOString() };
    });
  }
}
