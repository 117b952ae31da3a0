import { type Cancel, type Position, type Race, raceGap } from 'drywake-core';
import type { Stores } from '../stores';
import type { LiveState } from '../stores/liveStore';
import { initialRace } from '../stores/raceStore';
import type { RaceChannel } from '../types/api';
import type { Platform } from '../types/platform';
import type { AuthService } from './account/auth.service';
import type { RecorderService } from './recorder/recorder.service';
import type { ServerClock } from './sync/serverClock';

const TIME_CALLS = 5;
/** The recorder listens from a little before the start, to know where the machine's counters stand. */
const ARM_BEFORE_MS = 10_000;

/** Takes an entrant from the lobby through the race to its results. */
export class RaceService {
  private channel: RaceChannel | null = null;
  private cancelTick: Cancel | undefined;
  /** The start on the monotonic clock, which a change of the phone's clock does not move. */
  private startMs = 0;

  constructor(
    private readonly platform: Platform,
    private readonly stores: Stores,
    private readonly auth: AuthService,
    private readonly serverClock: ServerClock,
    private readonly recorder: RecorderService,
  ) {
    stores.live.subscribe((now, before) => {
      if (now.stage !== before.stage) this.followRecorder(now, before);
    });
    platform.onForeground(() => {
      const { stage, race } = stores.race.getState();
      if (stage === 'lobby' && race) this.timeStart(race).catch(() => undefined);
    });
  }

  find(code: string): Promise<Race> {
    return this.auth.call((api) => api.race(code));
  }

  async join(code: string): Promise<void> {
    const race = await this.auth.call((api) => api.joinRace(code));
    await this.timeStart(race);
    const { userId } = this.stores.status.getState();
    const isOver =
      race.status === 'finished' ||
      race.entrants.some((each) => each.userId === userId && each.finishedAt);
    this.stores.race.setState({ ...initialRace, race, stage: isOver ? 'results' : 'lobby' });
    this.watch(race.code);
  }

  /** Leaves the lobby or the results. The entry stands, and joining again comes back to it. */
  leave(): void {
    const wasWaiting = this.stores.race.getState().stage === 'lobby';
    if (wasWaiting) this.recorder.finish();
    this.cancelTick?.();
    this.channel?.close();
    this.channel = null;
    this.stores.race.setState(initialRace);
  }

  private async timeStart({ startAt }: Race): Promise<void> {
    this.startMs = Date.parse(startAt) - (await this.serverClock.measure(TIME_CALLS));
  }

  private watch(code: string): void {
    this.channel?.close();
    this.channel = this.auth.watchRace(code, {
      onState: (race) => this.stores.race.setState({ race }),
      onConnection: (connected) => this.stores.race.setState({ connected }),
    });
    this.tick(code);
  }

  private tick(code: string): void {
    const { stage, race } = this.stores.race.getState();
    const sinceStartMs = this.platform.clock.now() - this.startMs;
    this.cancelTick?.();
    if (stage !== 'lobby' && stage !== 'racing') return;
    const toNextSecondMs = Math.floor(sinceStartMs / 1000 + 1) * 1000 - sinceStartMs;
    this.cancelTick = this.platform.clock.after(Math.ceil(toNextSecondMs), () => this.tick(code));
    if (stage === 'racing') this.report(code, sinceStartMs);
    else if (race) this.countDown(race, -sinceStartMs);
  }

  private countDown({ code, kind, value }: Race, leftMs: number): void {
    if (leftMs <= ARM_BEFORE_MS) {
      void this.recorder.start({
        race: { code, kind, value, startWallMs: this.platform.clock.wall() + leftMs },
      });
    }
    if (leftMs <= 0) this.platform.cues.beep();
    this.stores.race.setState(
      leftMs > 0 ? { secondsToStart: Math.ceil(leftMs / 1000) } : { stage: 'racing' },
    );
  }

  private report(code: string, sinceStartMs: number): void {
    const { race } = this.stores.race.getState();
    const { userId } = this.stores.status.getState();
    const mine = this.recorder.position;
    void this.channel?.send({ code, ...mine, tMs: Math.min(mine.tMs, Math.round(sinceStartMs)) });
    const rivals = race?.entrants.filter((entrant) => entrant.userId !== userId) ?? [];
    this.stores.race.setState({ standing: race && raceGap(race, mine, rivals) });
  }

  private followRecorder(now: LiveState, { plan, stage }: LiveState): void {
    if (!plan?.race || stage === 'summary' || this.stores.race.getState().stage === 'lobby') return;
    const { code, startWallMs } = plan.race;
    const { clock } = this.platform;
    this.stores.race.setState({ stage: now.stage === 'live' ? 'racing' : 'results' });
    if (stage === 'recovered') {
      this.startMs = clock.now() + startWallMs - clock.wall();
      this.watch(code);
    }
    if (!now.finished || !plan.userId) return;
    const { distanceM, durationS } = now.finished.summary;
    void this.handIn(code, plan.userId, { distanceM, tMs: Math.round(durationS * 1000) });
  }

  private async handIn(code: string, owner: string, result: Position): Promise<void> {
    if (await this.channel?.send({ code, ...result })) return;
    this.stores.sync.setState(({ lateResults }) => ({
      lateResults: [
        ...lateResults.filter((each) => each.code !== code || each.owner !== owner),
        { code, owner, ...result },
      ],
    }));
  }
}
