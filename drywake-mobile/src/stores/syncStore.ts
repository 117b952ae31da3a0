import { idField, raceProgressSchema } from 'drywake-core';
import { z } from 'zod';

export const syncSchema = z.object({
  /** How far each owner has pulled each kind of row. */
  cursors: z.record(z.string(), z.string()),
  lateResults: z.array(raceProgressSchema.extend({ owner: idField })),
});

export type SyncLedger = z.output<typeof syncSchema>;

export const initialSync: SyncLedger = { cursors: {}, lateResults: [] };
