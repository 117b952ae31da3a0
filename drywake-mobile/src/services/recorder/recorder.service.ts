import {
  type Cancel,
  type Chase,
  chaseGhost,
  chasePacer,
  curveOf,
  expandSteps,
  noteField,
  type Opponent,
  openSeries,
  type Position,
  Recording,
  type SessionPlan,
  type Workout,
} from 'drywake-core';
import type { Stores } from '../../stores';
import { initialLive, type LiveState } from '../../stores/liveStore';
import type { Platform } from '../../types/platform';
import { Refusal } from '../../utils/errors';
import type { LinkService } from '../link/link.service';
import type { LogbookService } from '../logbook.service';
import type { Journal } from './journal';
import { chartsAt } from './liveCharts';

/** Without strokes, the rolling chart moves on at this interval. */
const IDLE_CHART_MS = 3000;

export interface SessionChoice {
  workout?: Workout;
  opponent?: Opponent;
  race?: SessionPlan['race'];
}

/** Runs the one session there can be, from Start to Save, whichever screen is mounted. */
export class RecorderService {
  private recording: Recording | null = null;
  private cancelTick: Cancel | undefined;
  private chartedMs = 0;
  private saving: Promise<void> | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly stores: Stores,
    private readonly link: LinkService,
    private readonly journal: Journal,
    private readonly logbook: LogbookService,
  ) {
    link.listener = {
      event: (event, source) => this.tell((recording) => recording.accept(event, source)),
      machineChanged: (machine) => this.tell((recording) => recording.changeMachine(machine)),
      lost: () => this.tell((recording) => recording.linkLost()),
      restored: () => this.tell((recording) => recording.linkRestored()),
    };
  }

  /** The last metre counted. */
  get position(): Position {
    const { tMs = 0, distanceM = 0 } = this.recording?.ledger.course ?? {};
    return { tMs: Math.round(tMs), distanceM };
  }

  async start({ workout, opponent, race }: SessionChoice = {}): Promise<void> {
    const chase = opponent ? await this.chaseOf(opponent) : null;
    const { live, link, settings, status } = this.stores;
    if (live.getState().stage !== 'idle') return;
    if (!race && !link.getState().connected.ergometer)
      throw new Refusal('Connect your ergometer first');
    const plan: SessionPlan = {
      id: this.platform.newId(),
      userId: status.getState().userId,
      utcOffsetMin: this.platform.clock.utcOffsetMin(),
      weightKg: settings.getState().weightKg,
      maxHr: settings.getState().maxHr,
      machine: this.link.machine,
      workout: workout
        ? { id: workout.id, name: workout.name, steps: expandSteps(workout.items) }
        : null,
      opponent: opponent ?? null,
      race: race ?? null,
    };
    this.open(new Recording(plan, this.platform.clock), chase, { stage: 'live' });
  }

  /** Takes up the session that a kill left behind, if there is one. */
  async recover(): Promise<void> {
    const draft = await this.journal.read();
    if (!draft) return;
    const { plan, series, checkpoint, note } = draft;
    if (await this.logbook.has(plan.id)) return this.journal.close();
    const recording = new Recording(plan, this.platform.clock);
    recording.restore(this.logbook.open(series), checkpoint);
    if (note !== null) recording.finish();
    const chase = plan.opponent && (await this.chaseOf(plan.opponent).catch(() => null));
    chase?.follow(recording.ledger.course.work);
    this.open(recording, chase, { stage: 'recovered', note: note ?? '' });
  }

  pause(): void {
    this.tell((recording) => recording.pause());
  }

  resume(): void {
    if (this.stores.live.getState().stage === 'recovered')
      this.stores.live.setState({ stage: 'live' });
    this.tell((recording) => recording.resume());
  }

  skipStep(): void {
    this.tell((recording) => recording.skipStep());
  }

  finish(): void {
    this.tell((recording) => recording.finish());
  }

  setNote(note: string): void {
    this.stores.live.setState({ note });
  }

  save(): Promise<void> {
    return (this.saving ??= this.store().finally(() => (this.saving = null)));
  }

  async discard(): Promise<void> {
    if (!this.saving) await this.close(this.recording?.ledger.plan.id);
  }

  private async store(): Promise<void> {
    const { finished, note } = this.stores.live.getState();
    if (!this.recording || !finished) return;
    const { data, error } = noteField.safeParse(note);
    if (error) throw new Refusal(error.issues[0]!.message);
    await this.journal.write(this.recording, note);
    await this.logbook.add({ ...finished.summary, note: data });
    await this.close();
  }

  private async chaseOf(opponent: Opponent): Promise<Chase> {
    if (opponent.mode !== 'ghost') return chasePacer(opponent);
    const { summary, series } = await this.logbook.load(opponent.ghostSessionId);
    return chaseGhost(curveOf(summary, series, 'work'));
  }

  private open(recording: Recording, chase: Chase | null, state: Partial<LiveState>): void {
    this.recording = recording;
    recording.chase = chase;
    if (!this.stores.link.getState().connected.ergometer) recording.linkLost();
    this.stores.live.setState({ ...initialLive, ...state, plan: recording.ledger.plan });
    this.publish(recording);
  }

  private close(discardedId?: string): Promise<void> {
    this.recording = null;
    this.cancelTick?.();
    this.stores.live.setState(initialLive);
    return this.journal.close(discardedId);
  }

  private tell(change: (recording: Recording) => void): void {
    if (!this.recording || this.stores.live.getState().finished) return;
    change(this.recording);
    this.publish(this.recording);
  }

  private publish(recording: Recording): void {
    const { live } = this.stores;
    const { view: before, charts, finished, note } = live.getState();
    const view = recording.view();
    const { plan, course } = recording.ledger;
    this.cancelTick?.();
    this.cancelTick = this.platform.clock.after(view.changesInMs, () => this.publish(recording));
    if (finished) return this.journal.keepUp(recording, note);

    const stepIndex = view.step?.index ?? course.steps.length;
    const cutShort = view.phase === 'finished' && !course.complete;
    if (before?.step && stepIndex > before.step.index && !cutShort) {
      this.platform.cues.beep();
      this.platform.cues.vibrate();
    }
    if (view.phase === 'finished') return this.conclude(recording, note);

    const { strokeCount, tMs } = view.figures;
    const redraw =
      strokeCount !== before?.figures.strokeCount ||
      Math.abs(tMs - this.chartedMs) >= IDLE_CHART_MS;
    if (redraw) this.chartedMs = tMs;
    live.setState({ plan, view, charts: redraw ? chartsAt(recording, tMs) : charts });
    this.journal.keepUp(recording, null);
  }

  private conclude(recording: Recording, note: string): void {
    const summary = recording.summary();
    if (summary) {
      const series = openSeries(recording.ledger.packed());
      this.stores.live.setState({ stage: 'summary', finished: { summary, series } });
    }
    (summary ? this.journal.write(recording, note) : this.close()).catch(() => undefined);
  }
}
