import { Logger } from '@nestjs/common';

const logger = new Logger('Drywake');

/** Logs a failure by its code alone. Its message may hold a query's values or an address. */
export function logFault(error: unknown, route: string, status?: number): void {
  const outer = error as Error | undefined;
  const { code, name } = (outer?.cause ?? outer ?? {}) as Partial<NodeJS.ErrnoException>;
  logger.error(JSON.stringify({ code: code ?? name, route, status }));
}
