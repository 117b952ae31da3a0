import { BadRequestException, Injectable, NotFoundException } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import {
  bodyOf,
  idField,
  openSeries,
  packSeries,
  type Page,
  type Session,
  sessionSchema,
  type SessionSummary,
  sessionSummarySchema,
  splitSession,
  type Tombstone,
  tombstoneSchema,
} from 'drywake-core';
import { validate } from '../common/validation.ts';
import { Database } from '../database/database.ts';
import { sessions } from '../database/schema.ts';
import { pushOutline } from '../sync/requests.ts';
import { SyncService } from '../sync/sync.service.ts';

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly sync: SyncService,
  ) {}

  async push(userId: string, body: unknown): Promise<SessionSummary | Tombstone> {
    const winner = await this.store(userId, body);
    if (!winner) throw new BadRequestException('strokes: A new session needs its strokes');
    return winner;
  }

  pull(userId: string, since: number): Promise<Page<SessionSummary>> {
    return this.sync.pull(sessions, userId, since);
  }

  async read(userId: string, typedId: string): Promise<Session> {
    const id = idField.safeParse(typedId).data;
    const [row] = id
      ? await this.database.query
          .select()
          .from(sessions)
          .where(and(eq(sessions.userId, userId), eq(sessions.id, id)))
      : [];
    if (!row?.series) throw new NotFoundException('id: Session not found');
    return { ...(row.item as SessionSummary), ...bodyOf(openSeries(row.series)) };
  }

  private store(userId: string, sent: unknown): Promise<SessionSummary | Tombstone | null> {
    const { deleted, strokes } = validate(pushOutline, sent);
    if (deleted)
      return this.sync.push<SessionSummary>(sessions, userId, validate(tombstoneSchema, sent));
    if (strokes === undefined)
      return this.sync.push(sessions, userId, validate(sessionSummarySchema, sent), 'kept');
    const { summary, body } = splitSession(validate(sessionSchema, sent));
    return this.sync.push(sessions, userId, summary, packSeries(body));
  }
}
