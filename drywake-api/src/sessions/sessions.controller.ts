import { Body, Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import type { Page, Session, SessionSummary, Tombstone } from 'drywake-core';
import { UserId } from '../auth/auth.guard.ts';
import { Upload } from '../common/body.interceptor.ts';
import { validBy } from '../common/validation.ts';
import { type PullQuery, pullQuery } from '../sync/requests.ts';
import { SessionsService } from './sessions.service.ts';

function synced<T>(session: T): T & { syncState: 'synced' } {
  return { ...session, syncState: 'synced' };
}

@Controller('sessions')
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Post()
  @Upload()
  @HttpCode(200)
  async push(@UserId() userId: string, @Body() body: unknown): Promise<SessionSummary | Tombstone> {
    return synced(await this.sessions.push(userId, body));
  }

  @Get()
  async pull(
    @UserId() userId: string,
    @Query(validBy(pullQuery)) { since }: PullQuery,
  ): Promise<Page<SessionSummary>> {
    const page = await this.sessions.pull(userId, since);
    return { ...page, items: page.items.map(synced) };
  }

  @Get(':id')
  async read(@UserId() userId: string, @Param('id') id: string): Promise<Session> {
    return synced(await this.sessions.read(userId, id));
  }
}
