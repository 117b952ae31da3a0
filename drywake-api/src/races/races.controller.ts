import { Body, Controller, Get, HttpCode, Param, Post } from '@nestjs/common';
import {
  type NewRace,
  newRaceSchema,
  type Position,
  type Race,
  raceResultSchema,
} from 'drywake-core';
import { UserId } from '../auth/auth.guard.ts';
import { validBy } from '../common/validation.ts';
import { ProgressService } from './progress.service.ts';
import { RacesService } from './races.service.ts';

@Controller('races')
export class RacesController {
  constructor(
    private readonly races: RacesService,
    private readonly progress: ProgressService,
  ) {}

  @Post()
  create(@UserId() userId: string, @Body(validBy(newRaceSchema)) race: NewRace): Promise<Race> {
    return this.races.create(userId, race);
  }

  @Get()
  list(@UserId() userId: string): Promise<Race[]> {
    return this.races.listFor(userId);
  }

  @Get(':code')
  async read(@UserId() userId: string, @Param('code') code: string): Promise<Race> {
    return (await this.races.find(userId, code)).race;
  }

  @Post(':code/join')
  @HttpCode(200)
  join(@UserId() userId: string, @Param('code') code: string): Promise<Race> {
    return this.races.join(userId, code);
  }

  @Post(':code/result')
  @HttpCode(200)
  async handIn(
    @UserId() userId: string,
    @Param('code') typedCode: string,
    @Body(validBy(raceResultSchema)) result: Position,
  ): Promise<Race> {
    const { code } = await this.read(userId, typedCode);
    await this.progress.record(userId, { code, ...result }, 'late');
    return this.read(userId, code);
  }
}
