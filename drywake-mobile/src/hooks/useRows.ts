import type { SessionSummary, Workout } from 'drywake-core';
import { useMemo } from 'react';
import { type Row, type RowState, visibleRows } from '../stores/rowStore';
import { useSlice } from './useApp';

interface Items {
  sessions: SessionSummary;
  workouts: Workout;
}

/** The rows that the paddler may see, or null until they have been read. */
export function useRows<Kind extends keyof Items>(kind: Kind): Row<Items[Kind]>[] | null {
  const { loaded, rows } = useSlice(kind, (state) => state as RowState<Items[Kind]>);
  const owner = useSlice('account', ({ profile }) => profile?.userId ?? null);
  return useMemo(() => (loaded ? visibleRows(rows, owner) : null), [loaded, rows, owner]);
}
