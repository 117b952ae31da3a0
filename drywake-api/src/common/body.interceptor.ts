import {
  type CallHandler,
  type ExecutionContext,
  HttpException,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { json, type Response } from 'express';
import { lastValueFrom, type Observable, of } from 'rxjs';
import type { SignedRequest } from '../auth/auth.guard.ts';
import { UploadQueue } from './uploadQueue.ts';

/** Marks the route that takes whole sessions. */
export const Upload = Reflector.createDecorator<void>();

const LIMITS = { upload: '48 MB', other: '100 kB' };
const STALLED_MS = 30_000;

function readBody(request: SignedRequest, response: Response, limit: string): Promise<void> {
  request.setTimeout(STALLED_MS);
  return new Promise((resolve, reject) => {
    json({ limit, type: () => true })(request, response, (error?: { status?: number }) => {
      if (!error) return resolve();
      const cause = error.status === 413 ? `Larger than ${limit}` : 'Not valid JSON';
      reject(new HttpException(`body: ${cause}`, error.status ?? 400));
    });
  });
}

/** Reads bodies here and not in middleware, so that none is read before its token is checked. */
@Injectable()
export class BodyInterceptor implements NestInterceptor {
  private readonly uploads = new UploadQueue();

  constructor(private readonly reflector: Reflector) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    if (context.getType() !== 'http') return next.handle();
    const request = context.switchToHttp().getRequest<SignedRequest>();
    const response = context.switchToHttp().getResponse<Response>();
    response.setHeader('Cache-Control', 'no-store');
    if (this.reflector.get(Upload, context.getHandler()) === undefined) {
      await readBody(request, response, LIMITS.other);
      return next.handle();
    }
    const reply = await this.uploads.run(request.caller.userId, async () => {
      await readBody(request, response, LIMITS.upload);
      return lastValueFrom(next.handle());
    });
    return of(reply);
  }
}
