import type { Synced, SyncState, Tombstone } from 'drywake-core';

/** A session or a workout as the phone holds it. Its owner is the item's `userId`. */
export interface Row<T> {
  /** Its place in storage, which stays the same when its owner changes. */
  slot: string;
  item: T;
  state: SyncState;
  failures: number;
  /** Why the last upload failed. */
  reason: string | null;
  /** The server has had the whole item, so a change need not send a session's strokes again. */
  uploaded: boolean;
}

export type StoredRow<T> = Row<T | Tombstone>;

export interface RowState<T> {
  loaded: boolean;
  rows: readonly StoredRow<T>[];
}

export const initialRows: RowState<never> = { loaded: false, rows: [] };

/** The owner's rows and the ownerless ones. */
export function visibleRows<T extends Synced>(
  rows: readonly StoredRow<T>[],
  owner: string | null,
): Row<T>[] {
  return rows.filter(
    (row): row is Row<T> => !row.item.deleted && (row.item.userId ?? owner) === owner,
  );
}

/** The row for an item that was made or changed on this phone. */
export function changedRow<T extends Synced>(
  { slot, uploaded }: Pick<Row<T>, 'slot' | 'uploaded'>,
  item: T | Tombstone,
): StoredRow<T> {
  return {
    slot,
    item,
    uploaded,
    state: item.userId ? 'pending' : 'local',
    failures: 0,
    reason: null,
  };
}

export function syncedRow<T extends Synced>(slot: string, item: T): StoredRow<T> {
  return { slot, item, uploaded: true, state: 'synced', failures: 0, reason: null };
}
