import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR } from '@nestjs/core';
import { AuthModule } from './auth/auth.module.ts';
import { BodyInterceptor } from './common/body.interceptor.ts';
import { Clock } from './common/clock.ts';
import { ErrorFilter } from './common/error.filter.ts';
import { DatabaseModule } from './database/database.module.ts';
import { ProfileModule } from './profile/profile.module.ts';
import { RacesModule } from './races/races.module.ts';
import { SessionsModule } from './sessions/sessions.module.ts';
import { SETTINGS, type Settings } from './settings.ts';
import { StatusController } from './status.controller.ts';
import { WorkoutsModule } from './workouts/workouts.module.ts';

@Module({
  imports: [DatabaseModule, AuthModule, ProfileModule, SessionsModule, WorkoutsModule, RacesModule],
  controllers: [StatusController],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_INTERCEPTOR, useClass: BodyInterceptor },
  ],
})
export class AppModule {
  static using(settings: Settings, clock: Clock): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: Clock, useValue: clock },
      ],
      exports: [SETTINGS, Clock],
    };
  }
}
