import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { type Profile, type ProfilePatch, profilePatchSchema } from 'drywake-core';
import { UserId } from '../auth/auth.guard.ts';
import { validBy } from '../common/validation.ts';
import { ProfileService } from './profile.service.ts';

@Controller('profile')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  read(@UserId() userId: string): Promise<Profile> {
    return this.profiles.read(userId);
  }

  @Patch()
  update(
    @UserId() userId: string,
    @Body(validBy(profilePatchSchema)) patch: ProfilePatch,
  ): Promise<Profile> {
    return this.profiles.update(userId, patch);
  }

  @Post('deletion')
  @HttpCode(200)
  erase(@UserId() userId: string): Promise<Profile> {
    return this.profiles.erase(userId);
  }
}
