import {
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { type Caller, TokensService } from './tokens.service.ts';

export interface SignedRequest extends Request {
  caller: Caller;
}

/** Every route needs a token, unless it has this mark. */
export const Public = Reflector.createDecorator<void>();

/** The owner of whatever a request reads or writes. It comes from the token and never the body. */
export const UserId = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<SignedRequest>().caller.userId,
);

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokensService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const isPublic: unknown = this.reflector.getAllAndOverride(Public, [
      context.getHandler(),
      context.getClass(),
    ]);
    // A socket shows its token once, when it connects.
    if (isPublic || context.getType() === 'ws') return true;
    const request = context.switchToHttp().getRequest<SignedRequest>();
    request.caller = await this.tokens.identify(
      /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1],
    );
    return true;
  }
}
