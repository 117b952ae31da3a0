import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  type Page,
  type Tombstone,
  tombstoneSchema,
  type Workout,
  workoutSchema,
} from 'drywake-core';
import { UserId } from '../auth/auth.guard.ts';
import { validate, validBy } from '../common/validation.ts';
import { workouts } from '../database/schema.ts';
import { type PullQuery, pullQuery, pushOutline } from '../sync/requests.ts';
import { SyncService } from '../sync/sync.service.ts';

@Controller('workouts')
export class WorkoutsController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @HttpCode(200)
  push(@UserId() userId: string, @Body() body: unknown): Promise<Workout | Tombstone | null> {
    const schema = validate(pushOutline, body).deleted ? tombstoneSchema : workoutSchema;
    return this.sync.push(workouts, userId, validate<Workout | Tombstone>(schema, body));
  }

  @Get()
  pull(
    @UserId() userId: string,
    @Query(validBy(pullQuery)) { since }: PullQuery,
  ): Promise<Page<Workout>> {
    return this.sync.pull(workouts, userId, since);
  }
}
