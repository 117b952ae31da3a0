import type { SessionSummary } from 'drywake-core';
import { create } from 'zustand';

interface LogbookState {
  sessions: ReadonlyMap<string, SessionSummary>;
  /** Undefined until the first page has come. */
  cursor: string | undefined;
}

export const NO_SESSIONS: LogbookState = { sessions: new Map(), cursor: undefined };

export const useLogbook = create(() => NO_SESSIONS);
