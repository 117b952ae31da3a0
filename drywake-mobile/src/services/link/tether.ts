import type { Cancel, MachineReader } from 'drywake-core';
import type { Platform } from '../../types/platform';
import type { Connection } from '../../types/radio';

const RETRY_MS = [500, 1000, 2000, 4000];

interface TetherHost extends Pick<Platform, 'radio' | 'clock'> {
  mayConnect(): boolean;
  onChange(connected: boolean): void;
}

/** Keeps one device connected, by its id and for as long as it takes, until it is released. */
export class Tether {
  private attempt: { done: Promise<void>; connection?: Connection } | null = null;
  private cancelRetry: Cancel | undefined;
  private failures = 0;
  private released = false;

  constructor(
    readonly deviceId: string,
    private readonly reader: MachineReader,
    private readonly host: TetherHost,
  ) {}

  /** Joins the attempt that is under way, or makes one, over `opened` if it is given. */
  connect(opened?: Connection): Promise<void> {
    if (this.attempt) return this.attempt.done;
    const open = async (): Promise<void> => {
      const connection = await (opened ?? this.host.radio.connect(this.deviceId));
      if (this.released) return connection.close();
      attempt.connection = connection;
      connection.onLost(() => this.end(attempt));
      await this.reader.attach(connection);
      if (this.attempt !== attempt) throw new Error('The link dropped during set-up.');
      this.failures = 0;
      this.host.onChange(true);
    };
    const attempt: NonNullable<Tether['attempt']> = { done: open() };
    this.attempt = attempt;
    attempt.done.catch(() => this.end(attempt));
    return attempt.done;
  }

  /** Connects if it is not connected and nothing stands in the way. */
  nudge(): void {
    if (!this.released && this.host.mayConnect()) void this.connect();
  }

  release(): void {
    this.released = true;
    if (this.attempt) this.end(this.attempt);
    this.cancelRetry?.();
  }

  private end(attempt: NonNullable<Tether['attempt']>): void {
    if (this.attempt !== attempt) return;
    this.attempt = null;
    if (attempt.connection) {
      this.reader.detach();
      attempt.connection.close();
      this.host.onChange(false);
    }
    this.cancelRetry?.();
    this.cancelRetry = this.host.clock.after(RETRY_MS[this.failures++] ?? RETRY_MS.at(-1)!, () =>
      this.nudge(),
    );
  }
}
