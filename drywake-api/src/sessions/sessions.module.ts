import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module.ts';
import { SessionsController } from './sessions.controller.ts';
import { SessionsService } from './sessions.service.ts';

@Module({ imports: [SyncModule], controllers: [SessionsController], providers: [SessionsService] })
export class SessionsModule {}
