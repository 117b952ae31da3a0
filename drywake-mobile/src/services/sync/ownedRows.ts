import { type Page, type Synced, type Tombstone, tombstoneOf } from 'drywake-core';
import type { Stores } from '../../stores';
import { changedRow, type Row, type StoredRow, visibleRows } from '../../stores/rowStore';
import type { AccountApi } from '../../types/api';
import type { Collection } from '../storage/collection';
import type { ServerClock } from './serverClock';

/** What a paddler does to sessions and workouts alike, in the way that lets each change sync. */
export abstract class OwnedRows<T extends Synced> {
  constructor(
    readonly collection: Collection<T>,
    protected readonly stores: Stores,
    protected readonly serverClock: ServerClock,
  ) {}

  abstract push(api: AccountApi, row: StoredRow<T>): Promise<T | Tombstone>;
  abstract pull(api: AccountApi, since: string | undefined): Promise<Page<T>>;

  find(id: string): Row<T> | undefined {
    const owner = this.stores.account.getState().profile?.userId ?? null;
    return visibleRows(this.collection.store.getState().rows, owner).find(
      ({ item }) => item.id === id,
    );
  }

  /** An item that is made on this phone has its id for its slot. */
  add(item: T): Promise<void> {
    const stamped = { ...item, updatedAt: this.serverClock.stamp() };
    return this.collection.change(() => [
      [item.id, changedRow({ slot: item.id, uploaded: false }, stamped)],
    ]);
  }

  edit(id: string, patch: Partial<T>): Promise<void> {
    return this.replace(id, (item) => ({
      ...item,
      ...patch,
      updatedAt: this.serverClock.stamp(item.updatedAt),
    }));
  }

  remove(id: string): Promise<void> {
    return this.replace(id, (item) =>
      item.userId ? tombstoneOf(item, this.serverClock.now()) : null,
    );
  }

  /** Puts a failed row back in the queue. */
  retry(id: string): Promise<void> {
    return this.replace(id, (item) => ({ ...item }));
  }

  private async replace(id: string, next: (item: T) => T | Tombstone | null): Promise<void> {
    const slot = this.find(id)?.slot;
    if (!slot) return;
    await this.collection.changeOne(slot, (row) => {
      if (row.item.deleted) return row;
      const item = next(row.item);
      return item && changedRow(row, item);
    });
  }
}
