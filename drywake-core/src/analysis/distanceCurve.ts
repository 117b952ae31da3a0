import { bisectLeft } from 'd3-array';
import type { SessionSummary, StepRecord } from '../model/session.ts';
import type { Position } from '../model/stroke.ts';

function interpolate(from: number[], to: number[], at: number): number {
  const after = bisectLeft(from, at);
  if (after === 0 || after === from.length) return to[Math.min(after, to.length - 1)]!;
  const share = (at - from[after - 1]!) / (from[after]! - from[after - 1]!);
  return to[after - 1]! + share * (to[after]! - to[after - 1]!);
}

/** Distance by time from (0, 0), straight between its points and level past the last. */
export class DistanceCurve {
  private readonly times = [0];
  private readonly distances = [0];

  add({ tMs, distanceM }: Position): void {
    const last = this.times.length - 1;
    this.times.push(Math.max(tMs, this.times[last]!));
    this.distances.push(Math.max(distanceM, this.distances[last]!));
  }

  get end(): Position {
    return { tMs: this.times.at(-1)!, distanceM: this.distances.at(-1)! };
  }

  distanceAt(tMs: number): number {
    return interpolate(this.times, this.distances, tMs);
  }

  /** When the distance was first reached. */
  timeAt(distanceM: number): number {
    return interpolate(this.distances, this.times, distanceM);
  }
}

export function endOfStep(step: StepRecord | undefined): Position {
  return { tMs: step?.endMs ?? 0, distanceM: step?.endM ?? 0 };
}

export function endOfSession({ durationS, distanceM }: SessionSummary): Position {
  return { tMs: Math.round(durationS * 1000), distanceM };
}

interface Paddled {
  strokes: readonly Position[];
  steps: readonly StepRecord[];
}

/** A session's curve through its strokes and step ends. With 'work', its rests are cut out. */
export function curveOf(
  summary: SessionSummary,
  { strokes, steps }: Paddled,
  over: 'all' | 'work' = 'all',
): DistanceCurve {
  const curve = new DistanceCurve();
  const cut = { tMs: 0, distanceM: 0 };
  const add = (point: Position): void =>
    curve.add({ tMs: point.tMs - cut.tMs, distanceM: point.distanceM - cut.distanceM });

  let next = 0;
  for (const step of [...steps, null]) {
    const end = step ? endOfStep(step) : endOfSession(summary);
    const kept = over === 'all' || step?.kind !== 'rest';
    for (; next < strokes.length && strokes[next]!.tMs <= end.tMs; next++) {
      if (kept) add(strokes[next]!);
    }
    if (kept) {
      add(end);
    } else {
      cut.tMs = end.tMs - curve.end.tMs;
      cut.distanceM = end.distanceM - curve.end.distanceM;
    }
  }
  return curve;
}
