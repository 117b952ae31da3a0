import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { ProfileController } from './profile.controller.ts';
import { ProfileService } from './profile.service.ts';

@Module({ imports: [AuthModule], controllers: [ProfileController], providers: [ProfileService] })
export class ProfileModule {}
