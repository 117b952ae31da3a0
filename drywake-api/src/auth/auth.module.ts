import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { MailModule } from '../mail/mail.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthGuard } from './auth.guard.ts';
import { CapsService } from './caps.service.ts';
import { CodesService } from './codes.service.ts';
import { KeyedHash } from './keyedHash.ts';
import { TokensService } from './tokens.service.ts';

@Module({
  imports: [MailModule],
  controllers: [AuthController],
  providers: [
    CapsService,
    CodesService,
    KeyedHash,
    TokensService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [CapsService, CodesService, TokensService],
})
export class AuthModule {}
