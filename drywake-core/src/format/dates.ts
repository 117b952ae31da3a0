import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { SessionSummary } from '../model/session.ts';

dayjs.extend(utc);

const DATE_AND_TIME = 'ddd D MMM YYYY, HH:mm';

type Started = Pick<SessionSummary, 'startedAt' | 'utcOffsetMin'>;

/** What the paddler's own clock showed at the start, held as if it were UTC. */
export function localStartMs({ startedAt, utcOffsetMin }: Started): number {
  const start = new Date(startedAt);
  return start.getTime() + (utcOffsetMin ?? -start.getTimezoneOffset()) * 60_000;
}

/** The calendar over a time from `localStartMs`, untouched by the viewer's zone. */
export function localCalendar(localMs: number): Dayjs {
  return dayjs.utc(localMs);
}

/** A session keeps its local date wherever it is viewed. */
export function formatStart(session: Started, pattern: string = DATE_AND_TIME): string {
  return localCalendar(localStartMs(session)).format(pattern);
}

/** An instant in the viewer's zone. */
export function formatInstant(instant: string | number, pattern: string = DATE_AND_TIME): string {
  return dayjs(instant).format(pattern);
}
