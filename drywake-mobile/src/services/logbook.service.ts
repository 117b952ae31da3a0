import {
  bodyOf,
  openSeries,
  type PackedSeries,
  packSeries,
  type Page,
  type Series,
  seriesOf,
  type SessionBody,
  type SessionSummary,
  sessionSummarySchema,
  type Tombstone,
} from 'drywake-core';
import type { Stores } from '../stores';
import type { StoredRow } from '../stores/rowStore';
import type { AccountApi } from '../types/api';
import { messageOf, Refusal } from '../utils/errors';
import type { AuthService } from './account/auth.service';
import { Collection } from './storage/collection';
import type { SeriesShelf } from './storage/seriesShelf';
import type { Vault } from './storage/vault';
import { OwnedRows } from './sync/ownedRows';
import type { ServerClock } from './sync/serverClock';

const NO_BODY: SessionBody = { strokes: [], heartRate: [], steps: [], pauses: [] };

export class LogbookService extends OwnedRows<SessionSummary> {
  constructor(
    stores: Stores,
    serverClock: ServerClock,
    private readonly vault: Vault,
    private readonly shelf: SeriesShelf,
    private readonly auth: AuthService,
  ) {
    super(
      new Collection('sessions', sessionSummarySchema, stores.sessions, vault, (slot) =>
        shelf.remove(slot),
      ),
      stores,
      serverClock,
    );
  }

  /** Whether a session that was recorded on this phone has been saved. */
  async has(id: string): Promise<boolean> {
    await this.collection.loaded;
    return this.collection.get(id) !== undefined;
  }

  open(packed: PackedSeries): Series {
    // A curve is decoded while a chart renders, which is no moment to change a store.
    return openSeries(packed, () => queueMicrotask(() => this.vault.noteDamage()));
  }

  /** Strokes that are not on the phone are fetched, and then stay. */
  async load(id: string): Promise<{ summary: SessionSummary; series: Series }> {
    await this.collection.loaded;
    const row = this.find(id);
    if (!row) throw new Refusal('That session is no longer in the logbook');
    const stored = await this.shelf.read(row.slot);
    if (stored || !row.uploaded)
      return { summary: row.item, series: stored ? this.open(stored) : seriesOf(NO_BODY) };

    const body = await this.auth
      .call((api) => api.session(id))
      .catch((error: unknown) => {
        throw new Refusal(`This session’s strokes are not on this phone yet. ${messageOf(error)}`);
      });
    if (this.find(id)) await this.shelf.write(row.slot, packSeries(body)).catch(() => undefined);
    return { summary: row.item, series: seriesOf(body) };
  }

  async push(
    api: AccountApi,
    { slot, item, uploaded }: StoredRow<SessionSummary>,
  ): Promise<SessionSummary | Tombstone> {
    if (item.deleted) return api.pushSession(item);
    const winner = uploaded ? await api.pushSession(item) : null;
    if (winner && !winner.deleted) return winner;
    // A tombstone has no strokes, so an edit that is newer than a delete has to bring them along.
    const stored = await this.shelf.read(slot);
    if (winner && (!stored || winner.updatedAt >= item.updatedAt)) return winner;
    return api.pushSession({ ...item, ...(stored ? bodyOf(this.open(stored)) : NO_BODY) });
  }

  pull(api: AccountApi, since: string | undefined): Promise<Page<SessionSummary>> {
    return api.pullSessions(since);
  }
}
