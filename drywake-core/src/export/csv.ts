import papa from 'papaparse';
import type { SessionSummary } from '../model/session.ts';
import type { StrokeRow } from '../model/stroke.ts';
import type { Series } from '../strokes/series.ts';

const COLUMNS: (keyof StrokeRow)[] = [
  'seq',
  'side',
  'tMs',
  'distanceM',
  'strokeTimeMs',
  'driveTimeMs',
  'peakForceN',
  'powerW',
  'hrBpm',
  'speedMps',
  'rateSpm',
];

/** A row for each stroke, with the API's field names. It holds no text that a person wrote. */
export function toCsv({ powerEstimated }: SessionSummary, series: Series): string {
  const names = COLUMNS.map((name) =>
    name === 'powerW' && powerEstimated ? 'estimatedPowerW' : name,
  );
  return papa.unparse({
    fields: [...names, 'forceCurve'],
    data: series.strokes.map((stroke, index) => [
      ...COLUMNS.map((name) => stroke[name]),
      series.curveAt(index).join(' '),
    ]),
  });
}
