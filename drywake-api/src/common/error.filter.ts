import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Request, Response } from 'express';
import { databaseDown } from '../database/database.ts';
import { logFault } from './faultLog.ts';

function toRefusal(error: unknown): HttpException {
  if (error instanceof HttpException) return error;
  return error instanceof DrizzleQueryError
    ? databaseDown(error)
    : new HttpException('Something went wrong on the server', 500, { cause: error });
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const { method, route } = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const refusal = toRefusal(error);
    const statusCode = refusal.getStatus();
    if (statusCode >= 500) logFault(refusal, `${method} ${route?.path}`, statusCode);
    if (!response.headersSent)
      response.status(statusCode).json({ statusCode, message: refusal.message });
  }
}
