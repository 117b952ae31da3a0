import type { Pause, Session, SessionBody, SessionSummary, StepRecord } from '../model/session.ts';
import type { StrokeRow } from '../model/stroke.ts';
import type { Chunk } from './bytes.ts';
import { ChunkList, decodeChunk, ITEMS_PER_CHUNK } from './chunkList.ts';
import { type Codec, curveCodec, heartRateCodec, pauseCodec, strokeCodec } from './codecs.ts';

/** In the order of writing, so that a kill never leaves a stroke without its curve. */
export const TRACKS = ['curves', 'heartRate', 'pauses', 'strokes'] as const;
export type Track = (typeof TRACKS)[number];

/** A session's body as the phone and the server store it. */
export interface PackedSeries extends Record<Track, Chunk[]> {
  steps: readonly StepRecord[];
}

/** A session's body, open for reading. */
export interface Series {
  strokes: readonly StrokeRow[];
  heartRate: readonly (number | null)[];
  steps: readonly StepRecord[];
  pauses: readonly Pause[];
  /** Decodes only the chunk that holds the curve. */
  curveAt(strokeIndex: number): number[];
}

export function splitSession(session: Session): { summary: SessionSummary; body: SessionBody } {
  const { strokes, heartRate, steps, pauses, ...summary } = session;
  return {
    summary: { ...summary, strokeCount: strokes.length },
    body: { strokes, heartRate, steps, pauses },
  };
}

export function packSeries({ strokes, heartRate, pauses, steps }: SessionBody): PackedSeries {
  const curves = strokes.map((stroke) => stroke.forceCurve);
  return {
    strokes: new ChunkList(strokeCodec, strokes).chunks,
    curves: new ChunkList(curveCodec, curves).chunks,
    heartRate: new ChunkList(heartRateCodec, heartRate).chunks,
    pauses: new ChunkList(pauseCodec, pauses).chunks,
    steps,
  };
}

/** A damaged chunk costs what it held and no more. Each one found is told to `onDamage`. */
export function openSeries(packed: PackedSeries, onDamage?: () => void): Series {
  function decode<T>(codec: Codec<T>, chunk: Chunk, lost: T[] = []): T[] {
    const items = decodeChunk(codec, chunk);
    if (!items) onDamage?.();
    return items ?? lost;
  }

  const strokes: StrokeRow[] = [];
  const soundChunks: number[] = [];
  packed.strokes.forEach((chunk, index) => {
    const rows = decode(strokeCodec, chunk);
    if (rows.length > 0) soundChunks.push(index);
    strokes.push(...rows);
  });
  const silence = Array<null>(ITEMS_PER_CHUNK).fill(null);
  let open = { index: -1, curves: [] as number[][] };

  return {
    strokes,
    heartRate: packed.heartRate.flatMap((chunk) => decode(heartRateCodec, chunk, silence)),
    pauses: packed.pauses.flatMap((chunk) => decode(pauseCodec, chunk)),
    steps: packed.steps,
    curveAt(strokeIndex) {
      const index = soundChunks[Math.floor(strokeIndex / ITEMS_PER_CHUNK)];
      if (index === undefined) return [];
      if (open.index !== index)
        open = { index, curves: decode(curveCodec, packed.curves[index] ?? '') };
      return open.curves[strokeIndex % ITEMS_PER_CHUNK] ?? [];
    },
  };
}

/** The plain form that the API speaks. */
export function bodyOf(series: Series): SessionBody {
  return {
    strokes: series.strokes.map((row, index) => ({ ...row, forceCurve: series.curveAt(index) })),
    heartRate: [...series.heartRate],
    steps: [...series.steps],
    pauses: [...series.pauses],
  };
}

export function seriesOf(body: SessionBody): Series {
  return { ...body, curveAt: (index) => body.strokes[index]?.forceCurve ?? [] };
}
