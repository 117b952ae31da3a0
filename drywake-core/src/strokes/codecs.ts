import type { Pause } from '../model/session.ts';
import { SIDES, type StrokeRow } from '../model/stroke.ts';
import type { ChunkReader, ChunkWriter } from './bytes.ts';

/** How one kind of item lies in a chunk. `last` is the codec's own memory, empty at each chunk. */
export interface Codec<T> {
  write(out: ChunkWriter, item: T, last: number[]): void;
  read(from: ChunkReader, last: number[]): T;
}

/** An item as a fixed row of integers, each stored as its change from the row before. */
function rowCodec<T>(
  width: number,
  toRow: (item: T) => number[],
  toItem: (row: number[]) => T,
): Codec<T> {
  return {
    write(out, item, last) {
      const row = toRow(item);
      for (let column = 0; column < width; column++) {
        out.write(row[column]! - (last[column] ?? 0));
        last[column] = row[column]!;
      }
    },
    read(from, last) {
      for (let column = 0; column < width; column++)
        last[column] = (last[column] ?? 0) + from.read();
      return toItem(last);
    },
  };
}

/** No measure is negative, so −1 stands for one that was not reported. */
function toUnits(value: number | null, perUnit: number): number {
  return value === null ? -1 : Math.round(value * perUnit);
}

function fromUnits(units: number, perUnit: number): number | null {
  return units < 0 ? null : units / perUnit;
}

function strokeToRow(stroke: StrokeRow): number[] {
  return [
    stroke.seq,
    SIDES.indexOf(stroke.side),
    toUnits(stroke.tMs, 1),
    toUnits(stroke.distanceM, 1000),
    toUnits(stroke.strokeTimeMs, 1),
    toUnits(stroke.driveTimeMs, 1),
    toUnits(stroke.peakForceN, 10),
    toUnits(stroke.powerW, 10),
    toUnits(stroke.hrBpm, 1),
    toUnits(stroke.speedMps, 1000),
    toUnits(stroke.rateSpm, 10),
  ];
}

function rowToStroke(row: number[]): StrokeRow {
  return {
    seq: row[0]!,
    side: SIDES[row[1]!]!,
    tMs: row[2]!,
    distanceM: row[3]! / 1000,
    strokeTimeMs: row[4]!,
    driveTimeMs: fromUnits(row[5]!, 1),
    peakForceN: fromUnits(row[6]!, 10),
    powerW: fromUnits(row[7]!, 10),
    hrBpm: fromUnits(row[8]!, 1),
    speedMps: fromUnits(row[9]!, 1000),
    rateSpm: fromUnits(row[10]!, 10),
  };
}

/** The one rounding a stroke gets. Chunks and sync are lossless after it. */
export function roundStroke(stroke: StrokeRow): StrokeRow {
  return rowToStroke(strokeToRow(stroke));
}

export const strokeCodec = rowCodec(11, strokeToRow, rowToStroke);

export const heartRateCodec = rowCodec<number | null>(
  1,
  (bpm) => [toUnits(bpm, 1)],
  (row) => fromUnits(row[0]!, 1),
);

export const pauseCodec = rowCodec<Pause>(
  2,
  ({ tMs, durationMs }) => [tMs, durationMs],
  (row) => ({ tMs: row[0]!, durationMs: row[1]! }),
);

/** The number of points, then each point's change from the one before. */
export const curveCodec: Codec<number[]> = {
  write(out, points) {
    out.write(points.length);
    let previous = 0;
    for (let index = 0; index < points.length; index++) {
      out.write(points[index]! - previous);
      previous = points[index]!;
    }
  },
  read(from) {
    const points: number[] = [];
    let point = 0;
    for (let left = from.read(); left > 0; left--) points.push((point += from.read()));
    return points;
  },
};
