import { supersedes, type Synced, type Tombstone } from 'drywake-core';
import type { Stores } from '../../stores';
import { changedRow, type StoredRow, syncedRow } from '../../stores/rowStore';
import type { Platform } from '../../types/platform';
import { ApiError, messageOf } from '../../utils/errors';
import type { AuthService } from '../account/auth.service';
import type { Change } from '../storage/collection';
import type { OwnedRows } from './ownedRows';

const BACK_OFF_MIN = [1, 5, 30, 60];
const MAX_FAILURES = 10;
export const QUICK_RETRY_MS = 3000;

/** One round of syncing, for one owner. */
export interface Pass {
  owner: string;
  /** False once the phone is offline, the owner has signed out or a session is recording. */
  mayGoOn(): boolean;
  /** A network that has only just come up often fails at first, and that is not held against a row. */
  forgives(): boolean;
}

function isFinal({ status }: ApiError): boolean {
  return status !== null && status >= 400 && status < 500 && status !== 408;
}

/** Keeps one kind of row the same on this phone and on the server. */
export class Replica<T extends Synced> {
  /** When each version that failed is due again. A new version is due at once. */
  private dueMs = new WeakMap<T | Tombstone, number>();

  constructor(
    private readonly source: OwnedRows<T>,
    private readonly platform: Pick<Platform, 'clock' | 'newId' | 'report'>,
    private readonly cursors: Stores['sync'],
    private readonly auth: AuthService,
  ) {}

  /** When the owner's next upload is due, on the monotonic clock. */
  nextDueMs(owner: string): number {
    return Math.min(...this.queueOf(owner).map(({ item }) => this.dueMs.get(item) ?? -Infinity));
  }

  endWaits(): void {
    this.dueMs = new WeakMap();
  }

  async push(pass: Pass): Promise<void> {
    await this.source.collection.loaded;
    for (const { slot } of this.queueOf(pass.owner)) {
      const row = this.source.collection.get(slot);
      const isDue =
        row?.state === 'pending' &&
        (this.dueMs.get(row.item) ?? -Infinity) <= this.platform.clock.now();
      if (isDue && pass.mayGoOn()) await this.upload(row, pass);
    }
  }

  async pull({ owner, mayGoOn }: Pass): Promise<void> {
    const { collection } = this.source;
    const key = `${collection.name} ${owner}`;
    for (let more = true; more && mayGoOn();) {
      const since = this.cursors.getState().cursors[key];
      const page = await this.auth.call((api) => this.source.pull(api, since));
      if (page.items.length === 0) return;
      await collection.change((rows) => this.merge(page.items, rows, owner));
      this.cursors.setState(({ cursors }) => ({ cursors: { ...cursors, [key]: page.cursor } }));
      more = page.more;
    }
  }

  /** Gives one owner's rows to another, or erases them. Null is "no owner". */
  handOver(from: string | null, to: { owner: string | null } | 'erase'): Promise<void> {
    return this.source.collection.changeEach((row) => {
      if (row.item.userId !== from) return row;
      if (to === 'erase' || row.item.deleted) return null;
      return changedRow({ slot: row.slot, uploaded: false }, { ...row.item, userId: to.owner });
    });
  }

  private queueOf(owner: string): StoredRow<T>[] {
    const { rows } = this.source.collection.store.getState();
    return rows.filter(({ state, item }) => state === 'pending' && item.userId === owner);
  }

  private merge(
    items: (T | Tombstone)[],
    rows: readonly StoredRow<T>[],
    owner: string,
  ): Change<T>[] {
    const mine = new Map(
      rows.filter(({ item }) => item.userId === owner).map((row) => [row.item.id, row]),
    );
    return items.flatMap((item): Change<T>[] => {
      const row = mine.get(item.id);
      if (row && row.state !== 'synced' && !supersedes(item, row.item)) return [];
      if (item.deleted) return row ? [[row.slot, null]] : [];
      if (row?.item.updatedAt === item.updatedAt) return [];
      const slot = row?.slot ?? this.platform.newId();
      return [[slot, syncedRow(slot, { ...item, userId: owner })]];
    });
  }

  private async upload(sent: StoredRow<T>, pass: Pass): Promise<void> {
    const { collection } = this.source;
    try {
      const winner = await this.auth.call((api) => this.source.push(api, sent));
      if (winner.id !== sent.item.id) throw new ApiError(`POST /${collection.name}`, null);
      await collection.changeOne(sent.slot, (row) => {
        if (row.item !== sent.item) return row;
        return winner.deleted ? null : syncedRow(row.slot, { ...winner, userId: pass.owner });
      });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await collection.changeOne(sent.slot, (row) =>
        row.item === sent.item ? this.recordFailure(row, error, pass) : row,
      );
    }
  }

  private recordFailure(row: StoredRow<T>, error: ApiError, pass: Pass): StoredRow<T> {
    const isCounted = isFinal(error) || !pass.forgives();
    const failures = row.failures + Number(isCounted);
    const retryDelayMs = isCounted
      ? (BACK_OFF_MIN[failures - 1] ?? BACK_OFF_MIN.at(-1)!) * 60_000
      : QUICK_RETRY_MS;
    this.dueMs.set(row.item, this.platform.clock.now() + retryDelayMs);
    // A tombstone has no Retry button, so its automatic retries are unlimited.
    const isTerminal = !row.item.deleted && (isFinal(error) || failures >= MAX_FAILURES);
    if (isTerminal)
      this.platform.report({ code: 'upload-failed', route: error.route, status: error.status });
    return { ...row, failures, reason: messageOf(error), state: isTerminal ? 'failed' : 'pending' };
  }
}
