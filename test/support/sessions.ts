import { randomUUID } from 'node:crypto';
import { sampleSession } from 'dev/server/sampleSession';

export const RATE_SPM = 110;
export const STROKE_COUNTS = {
  tenMinutes: 1100,
  oneHour: 6600,
  marathon: 25_000,
  tenHours: 66_000,
};
const DAY_MS = 86_400_000;

export function createSession(strokeCount) {
  return sampleSession({ strokes: strokeCount, rateSpm: RATE_SPM, startMs: Date.now() - DAY_MS });
}

/** Uploads `sessionCount` short sessions, one per day, all older than those of `createSession`. */
export async function uploadHistory(accountApi, sessionCount) {
  const template = createSession(20);
  for (let index = 0; index < sessionCount; index++) {
    const startedAt = new Date(Date.now() - (index + 2) * DAY_MS).toISOString();
    await accountApi.pushSession({ ...template, id: randomUUID(), startedAt });
  }
}
