import {
  type ChartPoint,
  describeAmount,
  formatClock,
  type LiveView,
  type Series,
  type SessionPlan,
  type SessionSummary,
  type SidedCurve,
} from 'drywake-core';

/** Replaced whenever a chart would change. Only the chart that is on screen asks for its data. */
export interface LiveCharts {
  force(): { latest: SidedCurve[]; averages: SidedCurve[] };
  trend(): { fromS: number; power: ChartPoint[]; heartRate: ChartPoint[] };
}

export interface LiveState {
  /** A `recovered` session was cut off by a kill, and waits for Resume or Finish. */
  stage: 'idle' | 'recovered' | 'live' | 'summary';
  plan: SessionPlan | null;
  view: LiveView | null;
  charts: LiveCharts | null;
  finished: { summary: SessionSummary; series: Series } | null;
  note: string;
}

export const initialLive: LiveState = {
  stage: 'idle',
  plan: null,
  view: null,
  charts: null,
  finished: null,
  note: '',
};

/** "0:42", "310 m" or "12 strokes". */
export function stepLeft({ view }: LiveState): string {
  if (!view?.step) return '';
  const { step, left } = view.step;
  return step.target === 'time' ? formatClock(left) : describeAmount(step.target, left);
}
