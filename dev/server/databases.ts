import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/drywake';

const NO_SUCH_DATABASE = '3D000';

export async function query(url: string, sql: string): Promise<Record<string, unknown>[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Another database on the server that `DATABASE_URL` names. */
export function databaseNamed(name: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: `/${name}` }).href;
}

function nameIn(url: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await query(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await query(databaseNamed('postgres'), `create database ${nameIn(url)}`);
  }
}

export async function dropDatabase(url: string): Promise<void> {
  await query(databaseNamed('postgres'), `drop database if exists ${nameIn(url)} with (force)`);
}
