export interface CounterLimits {
  /** The fastest that it can truly rise. */
  perSecond: number;
  /** A rise that is believed however little time has passed, since frames can arrive in a burst. */
  slack: number;
  /** The value at which it goes back to zero. */
  wrapsAt?: number;
}

export const SECONDS: CounterLimits = { perSecond: 1, slack: 30 };
export const METRES: CounterLimits = { perSecond: 10, slack: 30 };
export const STROKES: CounterLimits = { perSecond: 3, slack: 6, wrapsAt: 2 ** 16 };
export const KCAL: CounterLimits = { perSecond: 1, slack: 3, wrapsAt: 2 ** 16 };

const SIGHTINGS_TO_BELIEVE = 3;
/** A fall of this many seconds' worth is a late frame, or the truth after a value that was too high. */
const SMALL_FALL_S = 5;

/**
 * Turns a console's counter into a total that never falls. A value that cannot follow the last one
 * is only doubted: if the counter carries on from it the console was reset, and if not the frame
 * was garbled and costs nothing.
 */
export class Counter {
  total = 0;
  /** Two readings have agreed, so the machine really sends this counter. */
  proven = false;
  private last: { raw: number; atMs: number } | null = null;
  private doubt: { raw: number; sightings: number; fromZero: boolean } | null = null;

  constructor(private readonly limits: CounterLimits) {}

  /** Whether the value was believed. `atMs` is on any clock that runs at least as fast as time. */
  read(raw: number, atMs: number): boolean {
    const rise = this.last ? this.riseTo(raw, this.last.raw, (atMs - this.last.atMs) / 1000) : raw;
    if (rise === null) return false;
    this.total += rise;
    this.proven = this.last !== null;
    this.last = { raw, atMs };
    this.doubt = null;
    return true;
  }

  /** Where a value near the last one lies in the total. */
  totalAt(raw: number): number {
    return this.total + raw - (this.last?.raw ?? 0);
  }

  /** The console is known to have started again from zero. */
  restart(): void {
    if (this.last) this.last.raw = 0;
  }

  private riseTo(raw: number, last: number, seconds: number): number | null {
    const { perSecond, slack, wrapsAt = Infinity } = this.limits;
    const allowed = perSecond * seconds + slack;
    const rise = raw >= last ? raw - last : raw + wrapsAt - last;
    if (rise <= allowed && (raw >= last || last > wrapsAt * 0.99)) return rise;
    if (raw < last && raw > last / 2 && last - raw <= perSecond * SMALL_FALL_S) return null;

    const { doubt } = this;
    if (doubt && raw >= doubt.raw && raw - doubt.raw <= allowed) {
      if (raw === doubt.raw && ++doubt.sightings < SIGHTINGS_TO_BELIEVE) return null;
      return doubt.fromZero ? raw : raw - doubt.raw;
    }
    this.doubt = { raw, sightings: 1, fromZero: raw < last && raw <= perSecond * (seconds + 2) };
    return null;
  }
}
