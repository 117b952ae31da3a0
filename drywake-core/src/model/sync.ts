import { z } from 'zod';
import { idField, instantField, orNull } from './fields.ts';

/** What sessions and workouts share, so that one piece of code syncs both. */
export const syncedFields = { id: idField, userId: orNull(z.string()), updatedAt: instantField };

export const tombstoneSchema = z.object({ ...syncedFields, deleted: z.literal(true) });
export type Tombstone = z.output<typeof tombstoneSchema>;

export interface Synced extends Omit<Tombstone, 'deleted'> {
  deleted: false;
}

export interface Page<T> {
  items: (T | Tombstone)[];
  cursor: string;
  more: boolean;
}

interface Version {
  updatedAt: string;
  deleted: boolean;
}

/** The newest version wins, and a delete wins a tie. */
export function supersedes(challenger: Version, holder: Version): boolean {
  return challenger.updatedAt === holder.updatedAt
    ? challenger.deleted && !holder.deleted
    : challenger.updatedAt > holder.updatedAt;
}

/** The stamp of a change. It beats the version it changes even when the clock is behind. */
export function nextStamp(nowMs: number, previous?: string): string {
  return new Date(Math.max(nowMs, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

export function tombstoneOf({ id, userId, updatedAt }: Synced, nowMs: number): Tombstone {
  return { id, userId, updatedAt: nextStamp(nowMs, updatedAt), deleted: true };
}

const STAMP_SLACK_MS = 5 * 60_000;

/** A stamp from a clock that is far ahead would beat every later change, so the server sets it to now. */
export function withSoundStamp<T extends Version>(item: T, nowMs: number): T {
  const isFarAhead = Date.parse(item.updatedAt) > nowMs + STAMP_SLACK_MS;
  return isFarAhead ? { ...item, updatedAt: nextStamp(nowMs) } : item;
}
