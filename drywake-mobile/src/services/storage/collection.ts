import { type Synced, syncStateField, tombstoneSchema } from 'drywake-core';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { RowState, StoredRow } from '../../stores/rowStore';
import type { Entry } from '../../types/platform';
import type { Vault } from './vault';

/** The new row for a slot, or null to empty it. */
export type Change<T> = [slot: string, row: StoredRow<T> | null];

const indexSchema = z.array(z.string());

/**
 * Sessions or workouts: a value for each row, and an index of them, because listing the keys would
 * mean listing every chunk of every session. Memory changes only after storage has.
 */
export class Collection<T extends Synced> {
  readonly loaded: Promise<void>;
  private readonly inTurn = pLimit(1);
  private rows = new Map<string, StoredRow<T>>();
  /** These stay in the index, as what could not be read today may be readable tomorrow. */
  private unreadSlots: string[] = [];

  constructor(
    readonly name: string,
    schema: z.ZodType<T>,
    readonly store: StoreApi<RowState<T>>,
    private readonly vault: Vault,
    private readonly onGone: (slot: string) => Promise<void> = async () => undefined,
  ) {
    this.loaded = this.inTurn(() => this.load(schema));
  }

  get(slot: string): StoredRow<T> | undefined {
    return this.rows.get(slot);
  }

  /** `plan` sees the rows as they are when its turn comes. */
  change(plan: (rows: readonly StoredRow<T>[]) => Change<T>[]): Promise<void> {
    return this.inTurn(async () => {
      await this.loaded;
      const changes = plan(this.store.getState().rows);
      if (changes.length > 0) await this.commit(changes);
    });
  }

  /** Changes each row that `edit` does not give back as it is. */
  changeEach(edit: (row: StoredRow<T>) => StoredRow<T> | null): Promise<void> {
    return this.change((rows) =>
      rows.flatMap((row): Change<T>[] => {
        const edited = edit(row);
        return edited === row ? [] : [[row.slot, edited]];
      }),
    );
  }

  changeOne(slot: string, edit: (row: StoredRow<T>) => StoredRow<T> | null): Promise<void> {
    return this.changeEach((row) => (row.slot === slot ? edit(row) : row));
  }

  private async load(schema: z.ZodType<T>): Promise<void> {
    const rowSchema: z.ZodType<StoredRow<T>> = z.object({
      slot: z.string(),
      item: z.union([schema, tombstoneSchema]),
      state: syncStateField,
      failures: z.number(),
      reason: z.string().nullable(),
      uploaded: z.boolean(),
    });
    const prefix = this.keyOf('');
    const [index] = await this.vault.readJson([this.name], indexSchema);
    const slots =
      index ?? (await this.vault.keysUnder(prefix)).map((key) => key.slice(prefix.length));
    const rows = await this.vault.readJson(
      slots.map((slot) => this.keyOf(slot)),
      rowSchema,
    );
    this.unreadSlots = slots.filter((_, at) => !rows[at]);
    this.publish(new Map(rows.flatMap((row) => (row ? [[row.slot, row]] : []))));
  }

  private async commit(changes: Change<T>[]): Promise<void> {
    const rows = new Map(this.rows);
    const entries: Entry[] = [];
    for (const [slot, row] of changes) {
      if (row) entries.push([this.keyOf(slot), JSON.stringify(row)]);
      if (row) rows.set(slot, row);
      else rows.delete(slot);
    }
    if (changes.some(([slot, row]) => this.rows.has(slot) !== Boolean(row))) {
      entries.push([this.name, JSON.stringify([...rows.keys(), ...this.unreadSlots])]);
    }
    await this.vault.write(entries);
    this.publish(rows);

    await this.vault.remove(changes.flatMap(([slot, row]) => (row ? [] : this.keyOf(slot))));
    for (const [slot, row] of changes) if (!row || row.item.deleted) await this.onGone(slot);
  }

  private publish(rows: Map<string, StoredRow<T>>): void {
    this.rows = rows;
    this.store.setState({ loaded: true, rows: [...rows.values()] });
  }

  private keyOf(slot: string): string {
    return `${this.name}/${slot}`;
  }
}
