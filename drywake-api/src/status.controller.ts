import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Public } from './auth/auth.guard.ts';
import { Clock } from './common/clock.ts';
import { Database } from './database/database.ts';

@Public()
@Controller()
export class StatusController {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  @Get('time')
  time(): { now: string } {
    return { now: this.clock.now().toISOString() };
  }

  @Get('health')
  async health(): Promise<{ status: 'ok' }> {
    await this.database.query.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
