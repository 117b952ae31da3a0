import type { Cancel, Clock, SessionSummary, Workout } from 'drywake-core';
import pLimit from 'p-limit';
import type { Stores } from '../../stores';
import { NEEDS_ACCOUNT, Refusal } from '../../utils/errors';
import type { AuthService } from '../account/auth.service';
import type { ProfileService } from '../account/profile.service';
import { sendLateResults } from './lateResults';
import { type Pass, QUICK_RETRY_MS, type Replica } from './replica';
import type { ServerClock } from './serverClock';

const FRESH_NETWORK_MS = 30_000;
const FAILED_PASS_WAIT_MS = 60_000;

/** Decides when to talk to the server. Passes never overlap. */
export class SyncService {
  private readonly inTurn = pLimit(1);
  private cancelTimer: Cancel | undefined;
  private onlineSinceMs = -Infinity;
  private notBeforeMs = -Infinity;
  private wantsPull = false;

  constructor(
    private readonly clock: Clock,
    private readonly stores: Stores,
    private readonly auth: AuthService,
    private readonly profile: ProfileService,
    private readonly serverClock: ServerClock,
    private readonly replicas: [Replica<Workout>, Replica<SessionSummary>],
  ) {}

  start(): void {
    const { status, sessions, workouts, scene, account, sync } = this.stores;
    status.subscribe((now, before) => {
      if (now.online && !before.online) this.onlineSinceMs = this.clock.now();
      if (now.online !== before.online || now.userId !== before.userId) this.wake();
    });
    for (const store of [sessions, workouts, scene, account, sync])
      store.subscribe(() => this.plan());
    this.onlineSinceMs = this.clock.now();
    this.wake();
  }

  /** Ends every wait: all that is pending goes up, and all that is new comes down. */
  wake(): void {
    for (const replica of this.replicas) replica.endWaits();
    this.wantsPull = true;
    this.notBeforeMs = -Infinity;
    this.plan();
  }

  /** As `wake`, for a paddler who waits for the outcome. */
  async refresh(): Promise<void> {
    if (!this.activeOwner) throw new Refusal(NEEDS_ACCOUNT);
    await this.run(() => this.wake());
  }

  /** Gives the ownerless rows to the signed-in paddler. */
  async attach(): Promise<void> {
    const { status, sessions } = this.stores;
    const owner = status.getState().userId;
    if (!owner) return;
    const slots = sessions.getState().rows.flatMap(({ slot, item }) => (item.userId ? [] : slot));
    for (const replica of this.replicas) await replica.handOver(null, { owner });
    status.setState({ attaching: new Set(slots) });
  }

  /** Leaves nothing under the id of an owner whose account is gone. */
  async disown(owner: string, rows: 'erase' | 'keep'): Promise<void> {
    for (const replica of this.replicas)
      await replica.handOver(owner, rows === 'keep' ? { owner: null } : rows);
    this.stores.sync.setState(({ cursors, lateResults }) => ({
      cursors: Object.fromEntries(Object.entries(cursors).filter(([key]) => !key.endsWith(owner))),
      lateResults: lateResults.filter((result) => result.owner !== owner),
    }));
  }

  /** Nothing is tried while offline, signed out or recording. */
  private get activeOwner(): string | null {
    const { userId, online } = this.stores.status.getState();
    return online && this.stores.live.getState().stage !== 'live' ? userId : null;
  }

  private plan(): void {
    this.cancelTimer?.();
    const owner = this.activeOwner;
    if (!owner || this.inTurn.activeCount + this.inTurn.pendingCount > 0) return;
    const { account, sync } = this.stores;
    const hasErrand =
      this.wantsPull ||
      account.getState().unsent ||
      sync.getState().lateResults.some((each) => each.owner === owner);
    const dueMs = hasErrand
      ? -Infinity
      : Math.min(...this.replicas.map((each) => each.nextDueMs(owner)));
    if (dueMs === Infinity) return;
    const waitMs = Math.max(0, Math.max(dueMs, this.notBeforeMs) - this.clock.now());
    this.cancelTimer = this.clock.after(waitMs, () => void this.run().catch(() => undefined));
  }

  private async run(prepare?: () => void): Promise<void> {
    this.cancelTimer?.();
    try {
      await this.inTurn(() => {
        prepare?.();
        return this.pass();
      });
    } catch (error) {
      this.notBeforeMs =
        this.clock.now() + (this.forgives() ? QUICK_RETRY_MS : FAILED_PASS_WAIT_MS);
      throw error;
    } finally {
      this.clock.after(0, () => this.plan());
    }
  }

  private forgives(): boolean {
    return (
      !this.stores.status.getState().online ||
      this.clock.now() - this.onlineSinceMs < FRESH_NETWORK_MS
    );
  }

  /** One errand that fails does not hold up the others. */
  private async pass(): Promise<void> {
    const owner = this.activeOwner;
    if (!owner) return;
    const pass: Pass = {
      owner,
      mayGoOn: () => this.activeOwner === owner,
      forgives: () => this.forgives(),
    };
    const pulls = this.wantsPull;
    const errands = [
      () => sendLateResults(this.stores.sync, this.auth, owner),
      ...this.replicas.map((replica) => () => replica.push(pass)),
      () =>
        pulls ? this.pull(pass) : this.stores.account.getState().unsent && this.profile.exchange(),
    ];
    this.wantsPull = false;
    const failures: unknown[] = [];
    for (const errand of errands) {
      if (pass.mayGoOn()) await errand()?.catch((error: unknown) => failures.push(error));
    }
    if (pulls && (failures.length > 0 || !pass.mayGoOn())) this.wantsPull = true;
    if (failures.length > 0) throw failures[0];
  }

  private async pull(pass: Pass): Promise<void> {
    await this.profile.exchange();
    await this.serverClock.measure(1);
    for (const replica of this.replicas) await replica.pull(pass);
  }
}
