import { type Clock, nextStamp } from 'drywake-core';
import type { Stores } from '../../stores';
import type { AuthService } from '../account/auth.service';

/** The server's time, as well as the phone can tell it. */
export class ServerClock {
  constructor(
    private readonly clock: Clock,
    private readonly account: Stores['account'],
    private readonly auth: AuthService,
  ) {}

  /** By the wall clock, because Android's monotonic clock stands while the phone sleeps. */
  now(): number {
    return this.clock.wall() + this.account.getState().clockOffsetMs;
  }

  stamp(previous?: string): string {
    return nextStamp(this.now(), previous);
  }

  /** Asks the server, and gives its clock less the monotonic one, from the fastest of the calls. */
  async measure(calls: number): Promise<number> {
    const { clock } = this;
    let best = { tookMs: Infinity, offsetMs: 0 };
    for (let call = 0; call < calls; call++) {
      const sentMs = clock.now();
      const serverMs = await this.auth.server.api.time();
      const tookMs = clock.now() - sentMs;
      if (tookMs < best.tookMs) best = { tookMs, offsetMs: serverMs - sentMs - tookMs / 2 };
    }
    this.account.setState({
      clockOffsetMs: Math.round(best.offsetMs + clock.now() - clock.wall()),
    });
    return best.offsetMs;
  }
}
