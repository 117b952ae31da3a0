import { type SessionSummary, tombstoneOf } from 'drywake-core';
import { Refusal } from 'drywake-mobile/utils/errors';
import { useLogbook } from '../stores/logbookStore';
import { call, server } from './account.service';

/** Pages what has changed since the last time into memory. */
export async function pullLogbook(): Promise<void> {
  const before = useLogbook.getState();
  const { items, cursor, more } = await call((api) => api.pullSessions(before.cursor));
  // Of two pulls from one cursor, the later one starts again from where the earlier got to.
  if (useLogbook.getState() !== before) return pullLogbook();
  const sessions = new Map(before.sessions);
  for (const item of items) {
    if (item.deleted) sessions.delete(item.id);
    else sessions.set(item.id, item);
  }
  useLogbook.setState({ sessions, cursor });
  if (more) await pullLogbook();
}

export async function deleteSession(session: SessionSummary): Promise<void> {
  const nowMs = await server.api.time();
  const winner = await call((api) => api.pushSession(tombstoneOf(session, nowMs)));
  if (!winner.deleted)
    throw new Refusal('This session was just changed on another device. Reload it first');
}
