import { formatStart } from '../format/dates.ts';
import type { SessionSummary } from '../model/session.ts';
import type { Series } from '../strokes/series.ts';
import { toCsv } from './csv.ts';
import { toFit } from './fit.ts';

const FORMATS = {
  csv: { mimeType: 'text/csv', write: toCsv },
  fit: { mimeType: 'application/vnd.ant.fit', write: toFit },
};

export type ExportFormat = keyof typeof FORMATS;

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export function exportSession(
  format: ExportFormat,
  summary: SessionSummary,
  series: Series,
): ExportedFile {
  const { mimeType, write } = FORMATS[format];
  const name = `drywake-${formatStart(summary, 'YYYY-MM-DD-HHmm')}.${format}`;
  return { name, mimeType, content: write(summary, series) };
}
