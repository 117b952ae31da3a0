import type { ChartPoint } from '../analysis/chartSeries.ts';
import { Mean } from '../analysis/tally.ts';
import { HEART_RATE_STALE_MS } from '../machines/heartRate.ts';
import { ChunkList } from '../strokes/chunkList.ts';
import { heartRateCodec } from '../strokes/codecs.ts';

export type HeartSource = 'strap' | 'machine';

/** The strap wins over the machine. */
const SOURCES: HeartSource[] = ['strap', 'machine'];

/** Heart rate at one value for each second of the session's clock. */
export class HeartTrack {
  readonly stored = new ChunkList(heartRateCodec);
  readonly mean = new Mean();
  private readonly seconds: (number | null)[] = [];
  private readonly latest: Partial<Record<HeartSource, { bpm: number | null; phoneMs: number }>> =
    {};

  hear(source: HeartSource, bpm: number | null, phoneMs: number): void {
    this.latest[source] = { bpm, phoneMs };
  }

  bpmAt(phoneMs: number): number | null {
    for (const source of SOURCES) {
      const reading = this.latest[source];
      if (reading?.bpm && Math.abs(phoneMs - reading.phoneMs) <= HEART_RATE_STALE_MS)
        return reading.bpm;
    }
    return null;
  }

  push(bpm: number | null): void {
    this.seconds.push(bpm);
    this.stored.push(bpm);
    this.mean.add(bpm);
  }

  /** Fills the seconds up to a clock that reads `tMs` at `phoneMs`. */
  extendTo(tMs: number, phoneMs: number): void {
    while (this.seconds.length * 1000 < tMs) {
      this.push(this.bpmAt(phoneMs - tMs + this.seconds.length * 1000));
    }
  }

  /** Drops the seconds after a clock that was put back. */
  cutTo(tMs: number): void {
    const length = Math.ceil(tMs / 1000);
    if (length >= this.seconds.length) return;
    for (const bpm of this.seconds.splice(length)) this.mean.add(bpm, -1);
    this.stored.truncate(length);
  }

  since(fromS: number): ChartPoint[] {
    const first = Math.max(0, Math.ceil(fromS));
    return this.seconds.slice(first).map((bpm, index) => [first + index, bpm]);
  }
}
