import {
  HttpException,
  Inject,
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
  ServiceUnavailableException,
} from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool } from 'pg';
import { logFault } from '../common/faultLog.ts';
import { MIGRATIONS_DIR } from '../paths.ts';
import { SETTINGS, type Settings } from '../settings.ts';

export type Queries = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_MS = 5000;
const QUERY_MS = 20_000;
const OPTIONS = { casing: 'snake_case' } as const;

export function databaseDown(error: unknown): HttpException {
  const cause = (error as Error).cause ?? error;
  return new ServiceUnavailableException('The logbook is out of reach. Try again in a minute', {
    cause,
  });
}

@Injectable()
export class Database implements OnModuleInit, OnApplicationShutdown {
  readonly query: Queries;
  private readonly pool: Pool;
  private readonly address: { connectionString: string; connectionTimeoutMillis: number };

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.address = { connectionString: settings.DATABASE_URL, connectionTimeoutMillis: CONNECT_MS };
    this.pool = new Pool({ ...this.address, query_timeout: QUERY_MS });
    // A connection that dies emits an error, idle or not, and one that nobody hears ends the process.
    this.pool.on('connect', (client) => client.on('error', () => undefined));
    this.pool.on('error', (error) => logFault(error, 'database'));
    this.query = drizzle(this.pool, OPTIONS);
  }

  /** Processes that start together take turns, and the later ones find nothing to do. */
  async onModuleInit(): Promise<void> {
    const client = new Client(this.address);
    await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(`PostgreSQL at DATABASE_URL cannot be used: ${message || code}`);
    });
    try {
      await client.query("select pg_advisory_lock(hashtext('drywake migrations'))");
      await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
    } finally {
      await client.end();
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }

  async transaction<T>(work: (queries: Queries) => Promise<T>): Promise<T> {
    const client = await this.pool
      .connect()
      .catch((error: unknown) => Promise.reject(databaseDown(error)));
    let isSuspect = false;
    try {
      return await drizzle(client, OPTIONS).transaction(work);
    } catch (error) {
      isSuspect = !(error instanceof HttpException);
      throw error;
    } finally {
      client.release(isSuspect);
    }
  }
}
