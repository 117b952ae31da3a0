import type { Step } from '../model/workout.ts';
import type { Gap } from '../workouts/opponents.ts';

export type Phase =
  /** Waiting for a stroke, or for a race's start. */
  | 'armed'
  | 'running'
  | 'autoPaused'
  | 'paused'
  /** The link is down and the clock still runs. */
  | 'reconnecting'
  /** The link stayed down, so the paddler is asked what to do. */
  | 'linkLost'
  | 'finished';

/** The numbers behind the tiles, in SI. */
export interface LiveFigures {
  tMs: number;
  distanceM: number;
  strokeCount: number;
  kcal: number;
  speedMps: number | null;
  rateSpm: number | null;
  powerW: number | null;
  metresPerStroke: number | null;
  peakForceN: number | null;
  driveTimeMs: number | null;
  hrBpm: number | null;
  /** Over work only, where there are rests. */
  avgPaceS500: number | null;
  avgPowerW: number | null;
  avgHr: number | null;
  /** Over the current step, in a workout. */
  balanceLeftPct: number | null;
  lastSplitS: number | null;
}

export interface StepView {
  index: number;
  count: number;
  step: Step;
  next: Step | null;
  /** Seconds, metres or strokes, rounded up. */
  left: number;
}

export interface LiveView {
  phase: Phase;
  figures: LiveFigures;
  step: StepView | null;
  gap: Gap | null;
  reconnectLeftS: number | null;
  /** How long until time alone changes something on screen. */
  changesInMs: number;
}
