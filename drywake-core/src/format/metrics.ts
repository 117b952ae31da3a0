import { paceAt } from '../analysis/pace.ts';
import { zoneOf } from '../analysis/zones.ts';
import type { Units } from '../model/profile.ts';
import type { LiveFigures } from '../recording/view.ts';
import {
  formatBalance,
  formatClock,
  formatFixed,
  formatMetres,
  formatTenths,
  formatWhole,
  UNIT_SYSTEMS,
} from './figures.ts';

/** What a tile needs to know besides the figures. */
export interface MetricContext {
  units: Units;
  maxHr: number;
  powerEstimated: boolean;
  hasRests: boolean;
}

interface Metric {
  label: string;
  unit(context: MetricContext): string;
  text(figures: LiveFigures, context: MetricContext): string;
  /** A value of the usual width. Digits are sized for it, so they hold still as the value moves. */
  widest: string;
}

export function powerUnit({ powerEstimated }: { powerEstimated: boolean }): string {
  return powerEstimated ? 'W est.' : 'W';
}

function metric(
  label: string,
  unit: string | Metric['unit'],
  widest: string,
  text: Metric['text'],
): Metric {
  return { label, unit: typeof unit === 'string' ? () => unit : unit, widest, text };
}

function scaled(value: number | null, factor: number): number | null {
  return value === null ? null : value * factor;
}

/** Everything a tile can show. */
export const METRICS = {
  distance: metric('Distance', 'm', '0,000', (f) => formatMetres(f.distanceM)),
  time: metric('Time', '', '00:00', (f) => formatClock(f.tMs / 1000)),
  pace: metric('Pace', '/500 m', '0:00.0', (f) => formatTenths(paceAt(f.speedMps))),
  strokeRate: metric('Stroke rate', 'spm', '000', (f) => formatWhole(f.rateSpm)),
  power: metric('Power', powerUnit, '000', (f) => formatWhole(f.powerW)),
  heartRate: metric('Heart rate', 'bpm', '000', (f) => formatWhole(f.hrBpm)),
  avgPace: metric('Avg pace', '/500 m', '0:00.0', (f) => formatTenths(f.avgPaceS500)),
  speed: metric(
    'Speed',
    ({ units }) => UNIT_SYSTEMS[units].speed,
    '00.0',
    (f, { units }) => formatFixed(scaled(f.speedMps, 3600 / UNIT_SYSTEMS[units].metresPerLong), 1),
  ),
  calories: metric('Calories', 'kcal', '000', (f) => formatWhole(f.kcal)),
  zone: metric('Zone', 'of 5', '000', (f, { maxHr }) => formatWhole(zoneOf(f.hrBpm, maxHr))),
  avgHeartRate: metric('Avg heart rate', 'bpm', '000', (f) => formatWhole(f.avgHr)),
  avgPower: metric('Avg power', powerUnit, '000', (f) => formatWhole(f.avgPowerW)),
  balance: metric('Balance', 'L:R', '00:00', (f) => formatBalance(f.balanceLeftPct)),
  strokeCount: metric('Strokes', '', '000', (f) => formatWhole(f.strokeCount)),
  metresPerStroke: metric('Per stroke', 'm', '00.00', (f) => formatFixed(f.metresPerStroke, 2)),
  peakForce: metric('Peak force', 'N', '000', (f) => formatWhole(f.peakForceN)),
  driveTime: metric('Drive time', 's', '0.00', (f) => formatFixed(scaled(f.driveTimeMs, 0.001), 2)),
  lastSplit: metric('Last 500 m', '', '0:00.0', (f) => formatTenths(f.lastSplitS)),
};

export type MetricKey = keyof typeof METRICS;
export const METRIC_KEYS = Object.keys(METRICS) as MetricKey[];

export function metricLabel(key: MetricKey, { hasRests }: MetricContext): string {
  return key === 'avgPace' && hasRests ? 'Work pace' : METRICS[key].label;
}
