import type { Cancel, Clock } from 'drywake-core';

interface Timer {
  dueMs: number;
  task(): void;
}

/** A clock that moves only when it is told to. */
export class VirtualClock implements Clock {
  protected nowMs = 0;
  /** Soonest first. */
  protected readonly timers: Timer[] = [];

  /** Changing `wallAtZeroMs` is setting the phone's clock. */
  constructor(
    public wallAtZeroMs: number = Date.now(),
    public offsetMin: number = 0 - new Date().getTimezoneOffset(),
  ) {}

  now(): number {
    return this.nowMs;
  }

  wall(): number {
    return Math.round(this.wallAtZeroMs + this.now());
  }

  utcOffsetMin(): number {
    return this.offsetMin;
  }

  after(delayMs: number, task: () => void): Cancel {
    const timer = { dueMs: this.now() + Math.max(0, delayMs), task };
    const later = this.timers.findIndex(({ dueMs }) => dueMs > timer.dueMs);
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  /** Runs the timers that fall due, each at its own moment, and lets no promise settle meanwhile. */
  skip(ms: number): void {
    const endMs = this.now() + ms;
    while (this.fireNext(endMs));
  }

  /** As `skip`, but waits for `settle` before each timer, so that promises run in between. */
  async advance(ms: number, settle: () => Promise<unknown>): Promise<void> {
    const endMs = this.now() + ms;
    do await settle();
    while (this.fireNext(endMs));
  }

  protected fireNext(endMs: number): boolean {
    const timer = this.timers[0] && this.timers[0].dueMs <= endMs ? this.timers.shift() : undefined;
    this.nowMs = Math.max(this.nowMs, timer?.dueMs ?? endMs);
    timer?.task();
    return timer !== undefined;
  }
}

/** Runs `task` at each interval, for as long as the clock lives. */
export function every(clock: Clock, intervalMs: number, task: () => void): void {
  clock.after(intervalMs, () => {
    every(clock, intervalMs, task);
    task();
  });
}
