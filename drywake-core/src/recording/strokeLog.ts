import type { ChartPoint } from '../analysis/chartSeries.ts';
import { DistanceCurve, endOfStep } from '../analysis/distanceCurve.ts';
import { CurveAverages, type SidedCurve } from '../analysis/forceCurves.ts';
import { RollingPace, SPLIT_M, STOP_MS } from '../analysis/pace.ts';
import { StrokeTally } from '../analysis/tally.ts';
import type { StepRecord } from '../model/session.ts';
import type { StrokeRow } from '../model/stroke.ts';
import { ChunkList } from '../strokes/chunkList.ts';
import { curveCodec, strokeCodec } from '../strokes/codecs.ts';

/** How far back the rolling chart looks. */
export const TREND_S = 120;

/** The strokes so far, kept packed, with running figures that cost the same for every stroke. */
export class StrokeLog {
  readonly rows = new ChunkList(strokeCodec);
  readonly curves = new ChunkList(curveCodec);
  readonly tally = new StrokeTally();
  readonly rolling = new RollingPace();
  readonly averages = new CurveAverages();
  /** The last stroke's curve, and before it the other side's if the paddler alternates. */
  latestCurves: SidedCurve[] = [];
  private readonly recent: StrokeRow[] = [];
  private readonly curve = new DistanceCurve();
  private step = { index: 0, tally: new StrokeTally() };

  get last(): StrokeRow | undefined {
    return this.recent.at(-1);
  }

  add(row: StrokeRow, points: number[], stepsDone: readonly StepRecord[]): void {
    while (this.step.index < stepsDone.length && stepsDone[this.step.index]!.endMs < row.tMs) {
      this.curve.add(endOfStep(stepsDone[this.step.index]));
      this.step = { index: this.step.index + 1, tally: new StrokeTally() };
    }
    this.curve.add(row);
    this.rows.push(row);
    this.curves.push(points);
    this.tally.add(row);
    this.step.tally.add(row);
    this.averages.add(row.side, points);

    const otherSide = this.latestCurves.slice(-1).filter(({ side }) => side !== row.side);
    this.latestCurves = [...otherSide, { side: row.side, points }];
    this.recent.push(row);
    while (this.recent[0]!.tMs < row.tMs - TREND_S * 1000) this.recent.shift();
  }

  balanceIn(stepIndex: number): number | null {
    return stepIndex === this.step.index ? this.step.tally.balanceLeftPct : null;
  }

  /** The time of the last whole 500 m. */
  get lastSplitS(): number | null {
    const markM = Math.floor(this.curve.end.distanceM / SPLIT_M) * SPLIT_M;
    return markM > 0
      ? (this.curve.timeAt(markM) - this.curve.timeAt(markM - SPLIT_M)) / 1000
      : null;
  }

  /** Returns one point per stroke since `fromS`, and a null point at each gap longer than STOP_MS. */
  getPowerTrend(fromS: number): ChartPoint[] {
    const points: ChartPoint[] = [];
    this.recent.forEach((stroke, index) => {
      if (stroke.tMs < fromS * 1000) return;
      const previous = this.recent[index - 1] ?? stroke;
      const followsGap = stroke.tMs - previous.tMs > STOP_MS;
      if (followsGap) points.push([previous.tMs / 1000, null]);
      points.push([
        stroke.tMs / 1000,
        followsGap ? stroke.powerW : getCyclePower(stroke, previous),
      ]);
    });
    return points;
  }
}

/** Averages a left and a right stroke, so that an imbalance does not oscillate in the trend chart. */
function getCyclePower(stroke: StrokeRow, previous: StrokeRow): number | null {
  if (stroke.side === previous.side || stroke.powerW === null || previous.powerW === null)
    return stroke.powerW;
  return (stroke.powerW + previous.powerW) / 2;
}
