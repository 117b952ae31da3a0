import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module.ts';
import { WorkoutsController } from './workouts.controller.ts';

@Module({ imports: [SyncModule], controllers: [WorkoutsController] })
export class WorkoutsModule {}
