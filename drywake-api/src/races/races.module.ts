import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { ProgressService } from './progress.service.ts';
import { RacesController } from './races.controller.ts';
import { RacesGateway } from './races.gateway.ts';
import { RacesService } from './races.service.ts';

@Module({
  imports: [AuthModule],
  controllers: [RacesController],
  providers: [RacesService, ProgressService, RacesGateway],
})
export class RacesModule {}
