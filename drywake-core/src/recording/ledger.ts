import { paceOver, rateOver } from '../analysis/pace.ts';
import { roundTo } from '../format/figures.ts';
import type { MachineStroke } from '../machines/driver.ts';
import type { SessionSummary } from '../model/session.ts';
import { ChunkList } from '../strokes/chunkList.ts';
import { pauseCodec, roundStroke } from '../strokes/codecs.ts';
import type { PackedSeries, Series } from '../strokes/series.ts';
import { Course } from './course.ts';
import { HeartTrack } from './heartTrack.ts';
import { type Checkpoint, type SessionPlan, stepsOf } from './plan.ts';
import { StrokeLog } from './strokeLog.ts';
import type { LiveFigures } from './view.ts';

/** What a session has counted. The tiles and the saved summary both read it, so they agree. */
export class Ledger {
  readonly course: Course;
  readonly log = new StrokeLog();
  readonly heart = new HeartTrack();
  readonly pauses = new ChunkList(pauseCodec);
  machineKcal: number | null = null;

  constructor(public plan: SessionPlan) {
    this.course = new Course(stepsOf(plan));
  }

  /** Enters a stroke where the course is now. */
  enter(stroke: MachineStroke, hrBpm: number | null, afterPause: boolean): void {
    const { course, log } = this;
    const { tMs, distanceM } = course;
    const row = roundStroke({ ...stroke, seq: log.tally.count + 1, tMs, distanceM, hrBpm });
    log.rolling.add(row, this.plan.machine?.wholeMetres ?? false, afterPause);
    log.add(row, stroke.forceCurve, course.done);
    course.countStroke();
  }

  /** Takes up what was stored. Its parts may be from different moments, so the furthest wins. */
  restore(series: Series, checkpoint: Checkpoint | null): void {
    const { course, log } = this;
    for (const { endMs, endM } of series.steps) {
      course.tMs = endMs;
      course.distanceM = endM;
      course.endStep();
    }
    series.strokes.forEach((row, index) => {
      const isAhead = row.tMs > course.tMs;
      if (isAhead) course.advance(row.tMs, row.distanceM);
      log.add({ ...row, seq: index + 1 }, series.curveAt(index), course.done);
      if (isAhead) course.countStroke();
    });
    if (checkpoint) course.advance(checkpoint.tMs, checkpoint.distanceM);
    this.machineKcal = checkpoint?.machineKcal ?? null;
    for (const bpm of series.heartRate) this.heart.push(bpm);
    for (const pause of series.pauses) this.pauses.push(pause);
  }

  /** With `paddling` false, what describes the present stroke is null. */
  figures(tMs: number, hrBpm: number | null, paddling: boolean, stepIndex: number): LiveFigures {
    const { course, log } = this;
    const stroke = paddling ? log.last : undefined;
    const speedMps = stroke ? log.rolling.speedMps : null;
    const rateSpm = stroke ? log.rolling.rateSpm : null;
    const { work } = course;
    return {
      tMs,
      distanceM: course.distanceM,
      strokeCount: log.tally.count,
      kcal: this.kcal,
      speedMps,
      rateSpm,
      powerW: stroke?.powerW ?? null,
      metresPerStroke: speedMps && rateSpm ? (speedMps * 60) / rateSpm : null,
      peakForceN: stroke?.peakForceN ?? null,
      driveTimeMs: stroke?.driveTimeMs ?? null,
      hrBpm,
      avgPaceS500: paceOver(work.tMs, work.distanceM),
      avgPowerW: log.tally.avgPowerW,
      avgHr: this.heart.mean.value,
      balanceLeftPct: log.balanceIn(stepIndex),
      lastSplitS: log.lastSplitS,
    };
  }

  packed(): PackedSeries {
    return {
      strokes: this.log.rows.chunks,
      curves: this.log.curves.chunks,
      heartRate: this.heart.mean.value === null ? [] : this.heart.stored.chunks,
      pauses: this.pauses.chunks,
      steps: this.plan.workout ? this.course.done : [],
    };
  }

  summary(startedAt: string): SessionSummary {
    const { id, userId, utcOffsetMin, weightKg, maxHr, machine, workout, opponent, race } =
      this.plan;
    const { work } = this.course;
    const { tally } = this.log;
    const tMs = Math.round(this.course.tMs);
    const distanceM = roundTo(this.course.distanceM, 1000);
    const avgHr = this.heart.mean.value;
    return {
      id,
      userId,
      updatedAt: startedAt,
      deleted: false,
      startedAt,
      durationS: tMs / 1000,
      distanceM,
      avgPowerW: tally.avgPowerW,
      avgSpmStrokes: rateOver(tMs, tally.count),
      avgPaceS500: paceOver(tMs, distanceM),
      workPaceS500: Math.round(work.tMs) < tMs ? paceOver(work.tMs, work.distanceM) : null,
      kcal: this.kcal,
      avgHr: avgHr === null ? null : Math.round(avgHr),
      balanceLeftPct: tally.balanceLeftPct,
      strokeCount: tally.count,
      workoutId: workout?.id ?? null,
      workoutName: workout?.name ?? null,
      opponentConfig: opponent,
      raceId: race?.code ?? null,
      note: '',
      sport: machine?.sport ?? 'kayak',
      machineName: machine?.name ?? null,
      powerEstimated: machine?.powerEstimated ?? false,
      wholeMetres: machine?.wholeMetres ?? false,
      utcOffsetMin,
      weightKg,
      maxHr,
    };
  }

  private get kcal(): number {
    return this.machineKcal ?? this.log.tally.kcal(this.course.tMs, this.plan.weightKg);
  }
}
