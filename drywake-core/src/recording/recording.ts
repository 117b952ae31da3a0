import { STOP_MS } from '../analysis/pace.ts';
import { roundTo } from '../format/figures.ts';
import type { Clock, MachineEvent, MachineReading, MachineStroke } from '../machines/driver.ts';
import { MAX_STROKES, type SessionSummary } from '../model/session.ts';
import type { Series } from '../strokes/series.ts';
import type { Chase } from '../workouts/opponents.ts';
import type { Course } from './course.ts';
import type { HeartSource } from './heartTrack.ts';
import { Ledger } from './ledger.ts';
import { MachineFeed } from './machineFeed.ts';
import { Odometer } from './odometer.ts';
import type { Checkpoint, Machine, SessionPlan } from './plan.ts';
import { Timeline } from './timeline.ts';
import type { LiveView, Phase } from './view.ts';

const RECONNECT_MS = 30_000;
/** A reading that is a little late may correct the shown clock by this much. It waits, not jumps. */
const CLOCK_SLIP_MS = 1000;

/** One session, from armed to finished: events and taps in, a view out. It sets no timer. */
export class Recording {
  readonly ledger: Ledger;
  chase: Chase | null = null;
  private mode: 'armed' | 'running' | 'paused' | 'finished' = 'armed';
  private readonly timeline: Timeline;
  private readonly odometer: Odometer;
  private feed: MachineFeed;
  private startedAt: string | null = null;
  private shownMs = 0;
  // These are moments on the phone's monotonic clock.
  private readonly raceStart: number | null;
  private resumed = -Infinity;
  private lastStroke = -Infinity;
  private reconnectUntil: number | null = null;
  /** Metres made before this place on the timeline do not count. */
  private countsFrom = -Infinity;

  constructor(
    plan: SessionPlan,
    private readonly clock: Pick<Clock, 'now' | 'wall'>,
  ) {
    const { race, workout, machine } = plan;
    this.ledger = new Ledger(plan);
    this.feed = new MachineFeed(machine?.wholeMetres ?? false);
    this.timeline = new Timeline(clock.now(), Boolean(race ?? workout), this.apply.bind(this));
    this.odometer = new Odometer(this.ledger.course, race !== null, (pause) =>
      this.ledger.pauses.push(pause),
    );
    this.raceStart = race && clock.now() + race.startWallMs - clock.wall();
  }

  /** Takes up a stored session, paused. */
  restore(series: Series, checkpoint: Checkpoint | null): void {
    const { ledger, clock } = this;
    ledger.restore(series, checkpoint);
    this.mode = 'paused';
    this.startedAt =
      checkpoint?.startedAt ?? new Date(clock.wall() - ledger.course.tMs).toISOString();
    const awayMs = Math.max(0, clock.wall() - (checkpoint?.savedWallMs ?? Infinity));
    const stoppedAt =
      this.raceStart === null ? clock.now() - awayMs : this.raceStart + ledger.course.tMs;
    this.odometer.runFrom(this.timeline.at(stoppedAt));
  }

  accept(event: MachineEvent, source: HeartSource = 'machine'): void {
    if (event.type === 'heartRate') {
      this.catchUp();
      this.ledger.heart.hear(source, event.bpm, this.clock.now());
    } else if (this.feed.admits(event)) {
      this.startRaceWhenDue();
      this.timeline.accept(event, this.clock.now());
    }
  }

  /** Events now come from another reader, whose counters start anywhere. */
  changeMachine(machine: Machine): void {
    this.timeline.forgetMachine();
    this.feed = new MachineFeed(machine.wholeMetres);
    if (this.mode !== 'finished') this.ledger.plan = { ...this.ledger.plan, machine };
  }

  linkLost(): void {
    const runs = this.mode === 'running' && !this.odometer.hasStopped(this.atNow);
    if (runs) this.odometer.runsUnheardUntil = this.atNow + RECONNECT_MS;
    this.reconnectUntil = this.clock.now() + RECONNECT_MS;
  }

  linkRestored(): void {
    this.odometer.runsUnheardUntil = Math.min(this.odometer.runsUnheardUntil, this.atNow + STOP_MS);
    this.reconnectUntil = null;
  }

  pause(): void {
    if (this.mode === 'finished' || this.startedAt === null || this.raceStart !== null) return;
    this.timeline.flush();
    if (this.mode === 'running') this.odometer.settle(this.atNow);
    this.mode = 'paused';
  }

  /** Ends a pause. While the link is down, it also starts the wait for it afresh. */
  resume(): void {
    if (this.reconnectUntil !== null) this.reconnectUntil = this.clock.now() + RECONNECT_MS;
    if (this.mode !== 'paused') return;
    const { step } = this.ledger.course;
    this.mode = this.raceStart === null ? 'armed' : 'running';
    this.resumed = this.clock.now();
    if (step?.kind === 'rest' && step.target === 'time') this.runFrom(this.atNow);
  }

  skipStep(): void {
    if (this.mode === 'finished' || this.raceStart !== null) return;
    this.timeline.flush();
    if (this.mode === 'running') {
      this.odometer.settle(this.atNow);
      if (this.odometer.hasStopped(this.atNow)) this.odometer.runFrom(this.atNow);
    }
    this.ledger.course.endStep();
  }

  finish(): void {
    this.timeline.flush();
    if (this.mode === 'finished') return;
    const { course, heart } = this.ledger;
    if (this.mode === 'running') this.odometer.finish(this.atNow);
    if (Math.round(course.tMs) > course.stepStart.tMs) course.endStep();
    heart.extendTo(Math.round(course.tMs), this.clock.now());
    heart.cutTo(Math.round(course.tMs));
    this.mode = 'finished';
  }

  view(): LiveView {
    const shown = this.catchUp();
    const now = this.clock.now();
    const { step, steps, done, tMs } = shown;
    const phase = this.phase();
    const staleInMs = this.lastStroke + STOP_MS - now;
    const reconnectInMs = (this.reconnectUntil ?? now) - now;
    const changes = [1000 - (tMs % 1000), 1000 - ((tMs - shown.stepStart.tMs) % 1000)].filter(
      () => phase === 'running' || this.atNow < this.odometer.runsUnheardUntil,
    );
    changes.push(1000, staleInMs + 1, reconnectInMs % 1000, (this.raceStart ?? now) - now);
    return {
      phase,
      figures: this.ledger.figures(tMs, this.ledger.heart.bpmAt(now), staleInMs >= 0, done.length),
      step: step
        ? {
            index: done.length,
            count: steps.length,
            step,
            next: steps[done.length + 1] ?? null,
            left: Math.ceil(roundTo(shown.leftOf(step), 1000)),
          }
        : null,
      gap: this.chase?.gap ?? null,
      reconnectLeftS: reconnectInMs > 0 ? Math.ceil(reconnectInMs / 1000) : null,
      changesInMs: Math.ceil(Math.min(...changes.filter((ms) => ms > 0))),
    };
  }

  /** Null until the first stroke, as there is nothing to keep. */
  checkpoint(): Checkpoint | null {
    const { course, log, machineKcal } = this.ledger;
    if (this.startedAt === null || log.tally.count === 0) return null;
    return {
      startedAt: this.startedAt,
      tMs: Math.round(this.mode === 'running' ? this.odometer.firmMsAt(this.atNow) : course.tMs),
      distanceM: course.distanceM,
      machineKcal,
      savedWallMs: this.clock.wall(),
    };
  }

  /** Null until the first stroke. */
  summary(): SessionSummary | null {
    const checkpoint = this.checkpoint();
    return checkpoint && this.ledger.summary(checkpoint.startedAt);
  }

  private get atNow(): number {
    return this.timeline.at(this.clock.now());
  }

  private phase(): Phase {
    if (this.mode === 'finished' || this.mode === 'paused') return this.mode;
    if (this.reconnectUntil !== null) {
      const givesUp = this.raceStart === null && this.clock.now() >= this.reconnectUntil;
      return givesUp ? 'linkLost' : 'reconnecting';
    }
    return this.mode === 'running' && this.odometer.hasStopped(this.atNow)
      ? 'autoPaused'
      : this.mode;
  }

  /** Does what the passing of time calls for, and gives the course as it is shown now. */
  private catchUp(): Course {
    const { course, heart } = this.ledger;
    this.startRaceWhenDue();
    this.timeline.tick(this.clock.now());
    const hasRunOut =
      this.mode === 'running' && !this.timeline.waiting && this.odometer.hasRunOut(this.atNow);
    if (course.complete || hasRunOut) this.finish();

    let shown = this.mode === 'running' ? this.odometer.shownAt(this.atNow) : course;
    const slipMs = this.shownMs - shown.tMs;
    if (this.mode === 'running' && slipMs > 0 && slipMs < CLOCK_SLIP_MS)
      shown = shown.idledTo(this.shownMs);
    this.shownMs = shown.tMs;
    heart.cutTo(Math.round(shown.tMs));
    heart.extendTo(Math.round(shown.tMs), this.clock.now());
    return shown;
  }

  private startRaceWhenDue(): void {
    if (this.mode !== 'armed' || this.raceStart === null || this.clock.now() < this.raceStart)
      return;
    this.runFrom(this.timeline.at(this.raceStart));
  }

  private runFrom(atMs: number): void {
    this.mode = 'running';
    this.countsFrom = atMs;
    this.startedAt ??= new Date(this.clock.wall() - (this.atNow - atMs)).toISOString();
    this.odometer.runFrom(atMs);
  }

  private apply(reading: MachineReading, atMs: number): void {
    const { ledger, odometer } = this;
    const isStroke = reading.type === 'stroke';
    const starts = isStroke && this.mode === 'armed' && this.raceStart === null;
    const change = this.feed.take(reading, this.clock.now(), odometer.speedMps, starts);
    if (starts)
      this.runFrom(atMs - Math.max(1, Math.min(change.spanMs, this.clock.now() - this.resumed)));
    if (change.kcal !== null && this.mode !== 'finished') {
      ledger.machineKcal = (ledger.machineKcal ?? 0) + (this.mode === 'running' ? change.kcal : 0);
    }
    if (this.mode !== 'running' || atMs <= this.countsFrom) return;

    const countedMs = atMs - this.countsFrom;
    const metres = change.metres * Math.min(1, roundTo(countedMs / change.spanMs, 1e6));
    const unheardMs = Math.min(change.unheardMs, countedMs);
    if (metres > 0 && change.spanMs > 0)
      odometer.speedMps ??= (change.metres / change.spanMs) * 1000;
    if (isStroke) odometer.runsUnheardUntil = Math.min(odometer.runsUnheardUntil, atMs);
    const afterStop = odometer.move({ atMs, metres, isStroke, unheardMs });

    // A stroke that ends past the finish line is not part of the session.
    if (isStroke && !odometer.isPastEnd(atMs)) this.enter(reading, starts || afterStop);
    if (ledger.course.complete || ledger.log.tally.count >= MAX_STROKES) this.finish();
  }

  private enter(stroke: MachineStroke, afterPause: boolean): void {
    const { ledger, odometer } = this;
    this.lastStroke = this.clock.now();
    const strokeTimeMs = Math.min(stroke.strokeTimeMs, STOP_MS);
    ledger.enter({ ...stroke, strokeTimeMs }, ledger.heart.bpmAt(this.lastStroke), afterPause);
    odometer.speedMps = ledger.log.rolling.speedMps || odometer.speedMps;
    this.chase?.follow(ledger.course.work);
  }
}
