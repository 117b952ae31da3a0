import type { Cancel } from 'drywake-core';
import { VirtualClock } from './virtualClock.ts';

/** Follows real time, and can also be skipped forward or held still. */
export class RunningClock extends VirtualClock {
  private realAtMs = performance.now();
  private standing = false;
  private alarm: ReturnType<typeof setTimeout> | undefined;

  override now(): number {
    if (!this.standing) {
      const realMs = performance.now();
      this.nowMs += realMs - this.realAtMs;
      this.realAtMs = realMs;
    }
    return this.nowMs;
  }

  override after(delayMs: number, task: () => void): Cancel {
    const cancel = super.after(delayMs, task);
    this.setAlarm();
    return cancel;
  }

  override skip(ms: number): void {
    const wasStanding = this.standing;
    this.now();
    this.standing = true;
    try {
      super.skip(ms);
    } finally {
      this.standing = wasStanding;
      this.setAlarm();
    }
  }

  /** While held, only `skip` moves it. */
  hold(held: boolean): void {
    this.now();
    this.standing = held;
    this.realAtMs = performance.now();
    this.setAlarm();
  }

  private setAlarm(): void {
    clearTimeout(this.alarm);
    const [next] = this.timers;
    if (this.standing || !next) return;
    this.alarm = setTimeout(() => this.skip(0), Math.ceil(next.dueMs - this.now()));
  }
}
