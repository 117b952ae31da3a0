import type { Cancel, Clock, GattLink } from '../driver.ts';
import { standardUuid } from '../driver.ts';
import { encodeLine, LineJoiner } from './messages.ts';

export const KAYAK_FIRST = { service: standardUuid('ffe0'), serial: standardUuid('ffe1') };

const REPLY_MS = 5000;

/** Commands and replies over one link to the console. */
export class Conversation {
  private awaited: { command: string | null; settle(reply: string | null): void } | null = null;
  private cancelTimer: Cancel | undefined;
  private closed = false;

  constructor(
    private readonly link: GattLink,
    private readonly clock: Clock,
    onLine: (line: string) => void,
  ) {
    const joiner = new LineJoiner();
    link.subscribe(KAYAK_FIRST.serial, (bytes) => {
      for (const line of joiner.accept(bytes)) {
        onLine(line);
        if (this.awaited && line[0] === this.awaited.command) this.awaited.settle(line);
      }
    });
  }

  /** The reply, or null if none came in any of the tries. */
  async ask(line: string, tries: number): Promise<string | null> {
    for (let left = tries; left > 0; left--) {
      const reply = this.wait(REPLY_MS, line[0]);
      void this.send(line);
      if ((await reply) !== null) return reply;
    }
    return null;
  }

  /** Waits for a time, or less if `command` is answered. Rejects once the link has closed. */
  async wait(delayMs: number, command: string | null = null): Promise<string | null> {
    const reply = await new Promise<string | null>((settle) => {
      this.awaited = { command, settle };
      this.cancelTimer = this.clock.after(this.closed ? 0 : delayMs, () => settle(null));
    });
    this.cancelTimer?.();
    if (this.closed) throw new Error('The link closed during set-up.');
    return reply;
  }

  /** Sends a line now and at each interval until the link closes. */
  repeat(line: string, everyMs: number): void {
    if (this.closed) return;
    this.cancelTimer = this.clock.after(everyMs, () => this.repeat(line, everyMs));
    void this.send(line);
  }

  close(): void {
    this.closed = true;
    this.cancelTimer?.();
    this.awaited?.settle(null);
  }

  private async send(line: string): Promise<void> {
    try {
      for (const piece of encodeLine(line)) await this.link.write(KAYAK_FIRST.serial, piece);
    } catch {
      // A failed write is a missing reply, and the radio reports a lost link by itself.
    }
  }
}
