import { Counter, SECONDS } from '../counter.ts';

/** An elapsed field that stands through this much paddling is not a clock. */
const STUCK = { frames: 3, ms: 3000 };

/**
 * FTMS time: the elapsed field plus the time since it last changed, 999 ms at most.
 * On a machine with no such field, or one that never moves, it follows arrivals.
 */
export class ConsoleClock {
  private readonly elapsed = new Counter({ ...SECONDS, wrapsAt: 2 ** 16 });
  private hasField = false;
  private tick: { tMs: number; arrivalMs: number; movingFrames: number } | null = null;
  private tMs = 0;

  read(elapsedS: number | null | undefined, arrivalMs: number): number {
    this.tick ??= { tMs: 0, arrivalMs, movingFrames: 0 };
    const sinceMs = arrivalMs - this.tick.arrivalMs;
    const free = !this.hasField || (this.tick.movingFrames >= STUCK.frames && sinceMs > STUCK.ms);
    let tMs = this.tick.tMs + (free ? sinceMs : Math.min(999, sinceMs));

    const before = this.elapsed.total;
    if (typeof elapsedS === 'number' && this.elapsed.read(elapsedS, arrivalMs)) {
      const riseMs = (this.elapsed.total - before) * 1000;
      if (riseMs > 0 && !free) tMs = this.tick.tMs + riseMs;
      if (riseMs > 0 || !this.hasField) this.tick = { tMs, arrivalMs, movingFrames: 0 };
      this.hasField = true;
    }
    return (this.tMs = Math.max(this.tMs, tMs));
  }

  /** The last frame showed a stroke or a metre. */
  noteMovement(): void {
    if (this.tick && this.tMs - this.tick.tMs >= 999) this.tick.movingFrames++;
  }
}
