import { Body, Controller, HttpCode, Ip, Post, Req } from '@nestjs/common';
import {
  type CodeRequest,
  codeRequestSchema,
  type Grant,
  type Login,
  loginSchema,
} from 'drywake-core';
import { validBy } from '../common/validation.ts';
import { Public, type SignedRequest } from './auth.guard.ts';
import { CodesService } from './codes.service.ts';
import { TokensService } from './tokens.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: CodesService,
    private readonly tokens: TokensService,
  ) {}

  @Public()
  @Post('code')
  @HttpCode(204)
  requestCode(
    @Body(validBy(codeRequestSchema)) { email }: CodeRequest,
    @Ip() ip: string,
  ): Promise<void> {
    return this.codes.send(email, ip);
  }

  @Public()
  @Post('login')
  @HttpCode(200)
  async login(@Body(validBy(loginSchema)) login: Login): Promise<Grant> {
    await this.codes.redeem(login);
    return this.tokens.issue(login.email);
  }

  @Post('logout')
  @HttpCode(204)
  logout(@Req() { caller }: SignedRequest): Promise<void> {
    return this.tokens.revoke(caller);
  }
}
