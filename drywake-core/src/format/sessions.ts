import type { SessionSummary, Sport } from '../model/session.ts';
import { opponentName } from '../workouts/opponents.ts';

export const SPORT_NAMES: Record<Sport, string> = { kayak: 'Kayak', canoe: 'Canoe', row: 'Row' };

export function sessionTitle({ raceId, workoutName, opponentConfig }: SessionSummary): string {
  if (raceId) return `Race ${raceId}`;
  if (workoutName) return workoutName;
  if (!opponentConfig) return 'Just row';
  return `${opponentConfig.asPartner ? 'With' : 'Against'} ${opponentName(opponentConfig)}`;
}

/** A session with rests is judged by its work pace. */
export function headlinePace(session: SessionSummary): { label: string; paceS500: number | null } {
  return session.workPaceS500 === null
    ? { label: 'Average pace', paceS500: session.avgPaceS500 }
    : { label: 'Work pace', paceS500: session.workPaceS500 };
}
