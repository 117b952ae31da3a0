import {
  type Checkpoint,
  checkpointSchema,
  type Clock,
  type PackedSeries,
  type Recording,
  type SessionPlan,
  sessionPlanSchema,
} from 'drywake-core';
import pLimit from 'p-limit';
import { z } from 'zod';
import { seriesEntries, type SeriesShelf } from '../storage/seriesShelf';
import type { Vault } from '../storage/vault';

const PLAN = 'draft/plan';
const MARK = 'draft/mark';
/** The recorder calls at least once a second, so a kill costs under 2 s. */
const WRITE_EVERY_MS = 800;

const markSchema = checkpointSchema.extend({
  /** Null until the session is finished. */
  note: z.string().nullable(),
});

interface Draft {
  plan: SessionPlan;
  series: PackedSeries;
  checkpoint: Checkpoint | null;
  note: string | null;
}

/** Keeps the unsaved session in storage as it grows. Its strokes are written where they will stay. */
export class Journal {
  private readonly inTurn = pLimit(1);
  private written: { plan: SessionPlan; series: PackedSeries; mark: string } | null = null;
  private dueMs = 0;

  constructor(
    private readonly vault: Vault,
    private readonly shelf: SeriesShelf,
    private readonly clock: Clock,
  ) {}

  async read(): Promise<Draft | null> {
    const [plan] = await this.vault.readJson([PLAN], sessionPlanSchema);
    const series = plan && (await this.shelf.read(plan.id));
    if (!plan || !series) return null;
    const [mark = null] = await this.vault.readJson([MARK], markSchema);
    return { plan, series, checkpoint: mark, note: mark?.note ?? null };
  }

  /** Writes if it is time to. What a failed write held goes with the next one. */
  keepUp(recording: Recording, note: string | null): void {
    if (this.clock.now() < this.dueMs || this.inTurn.pendingCount > 0) return;
    this.dueMs = this.clock.now() + WRITE_EVERY_MS;
    this.write(recording, note).catch(() => undefined);
  }

  write(recording: Recording, note: string | null): Promise<void> {
    return this.inTurn(async () => {
      const checkpoint = recording.checkpoint();
      if (!checkpoint) return;
      const { plan } = recording.ledger;
      const series = recording.ledger.packed();
      const mark = `${checkpoint.tMs} ${checkpoint.distanceM} ${JSON.stringify(note)}`;
      const entries = seriesEntries(plan.id, series, this.written?.series ?? null);
      if (plan !== this.written?.plan) entries.unshift([PLAN, JSON.stringify(plan)]);
      if (mark !== this.written?.mark)
        entries.push([MARK, JSON.stringify({ ...checkpoint, note })]);
      await this.vault.write(entries);
      this.written = { plan, series, mark };
    });
  }

  /** Ends the draft. The strokes of `discardedId` go with it; otherwise they are a saved session's. */
  close(discardedId?: string): Promise<void> {
    return this.inTurn(async () => {
      this.written = null;
      await this.vault.remove([MARK, PLAN]);
      if (discardedId) await this.shelf.remove(discardedId);
    });
  }
}
