import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { PackedSeries, Synced, Tombstone } from 'drywake-core';

const INSTANT = { withTimezone: true, precision: 3 } as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  weightKg: doublePrecision().notNull(),
  units: text({ enum: ['metric', 'imperial'] }).notNull(),
  /** Counts the user's writes. Taking the next one locks this row until the write commits. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
});

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('tokens_by_user').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

export const hourlyCounts = pgTable('hourly_counts', {
  subjectHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

const syncedTables = ['sessions', 'workouts'].map((name) =>
  pgTable(
    name,
    {
      userId: uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' }),
      id: uuid().notNull(),
      revision: bigint({ mode: 'number' }).notNull(),
      item: json().$type<Synced | Tombstone>().notNull(),
      /** A session's chunks. A workout and a tombstone have none. */
      series: json().$type<PackedSeries>(),
    },
    (table) => [
      primaryKey({ columns: [table.userId, table.id] }),
      index(`${name}_by_revision`).on(table.userId, table.revision),
    ],
  ),
);
export const sessions = syncedTables[0]!;
export const workouts = syncedTables[1]!;
export type SyncedTable = typeof sessions;

export const races = pgTable(
  'races',
  {
    code: text().primaryKey(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    title: text().notNull(),
    kind: text({ enum: ['distance', 'time'] }).notNull(),
    value: integer().notNull(),
    startAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('races_by_creator').on(table.creatorId)],
);

export const entries = pgTable(
  'entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    code: text()
      .notNull()
      .references(() => races.code, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    distanceM: doublePrecision().notNull().default(0),
    tMs: integer().notNull().default(0),
    /** When the distance last rose or the entrant finished, while the race was on. */
    movedAt: timestamp(INSTANT),
    late: boolean().notNull().default(false),
    unplaced: boolean().notNull().default(false),
  },
  (table) => [
    unique('entries_once').on(table.code, table.userId),
    index('entries_by_user').on(table.userId),
  ],
);
