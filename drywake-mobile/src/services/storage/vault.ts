import pLimit from 'p-limit';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../stores';
import type { Entry, Platform } from '../../types/platform';
import { Refusal } from '../../utils/errors';

/** Stored under `format`, so that a later release knows what to migrate from. */
const FORMAT_VERSION = '1';
const RETRY_MS = 5000;

/** The phone's storage, with its failures made visible and kept to the value they touch. */
export class Vault {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly platform: Pick<Platform, 'storage' | 'clock' | 'report'>,
    private readonly status: Stores['status'],
  ) {}

  async markFormat(): Promise<void> {
    const [format] = await this.read(['format']);
    if (!format) await this.write([['format', FORMAT_VERSION]]).catch(() => undefined);
  }

  /** Null for a value that is missing, and '' for one that cannot be read. */
  async read(keys: readonly string[]): Promise<(string | null)[]> {
    try {
      return keys.length > 0 ? await this.platform.storage.read(keys) : [];
    } catch {
      if (keys.length === 1) return [''];
      return (await Promise.all(keys.map((key) => this.read([key])))).flat();
    }
  }

  /** Null for a value that is missing or damaged. */
  async readJson<T>(keys: readonly string[], schema: z.ZodType<T>): Promise<(T | null)[]> {
    return (await this.read(keys)).map((text) => {
      try {
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch {
        this.noteDamage();
        return null;
      }
    });
  }

  async keysUnder(prefix: string): Promise<string[]> {
    return (await this.platform.storage.keys()).filter((key) => key.startsWith(prefix));
  }

  async write(entries: readonly Entry[]): Promise<void> {
    if (entries.length === 0) return;
    try {
      await this.inTurn(() => this.platform.storage.write(entries));
      this.noteFailing(false);
    } catch {
      this.noteFailing(true);
      throw new Refusal('Could not save. Free some space on this phone and try again');
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.inTurn(() => this.platform.storage.remove(keys));
  }

  /** Resolves once every write asked for so far has been tried. */
  settled(): Promise<void> {
    return this.inTurn(() => undefined);
  }

  /** Fills a store from one key, then writes each change back, retrying until it is in. */
  async keep<T>(key: string, store: StoreApi<T>, schema: z.ZodType<T>): Promise<void> {
    const [stored] = await this.readJson([key], schema);
    if (stored) store.setState(stored);
    const save = (state: T): void => {
      if (state !== store.getState()) return;
      this.write([[key, JSON.stringify(state)]]).catch(() =>
        this.platform.clock.after(RETRY_MS, () => save(state)),
      );
    };
    store.subscribe(save);
  }

  noteDamage(): void {
    if (this.status.getState().foundDamage) return;
    this.platform.report({ code: 'storage-damaged' });
    this.status.setState({ foundDamage: true });
  }

  private noteFailing(storageFailing: boolean): void {
    if (this.status.getState().storageFailing === storageFailing) return;
    if (storageFailing) this.platform.report({ code: 'storage-write-failed' });
    this.status.setState({ storageFailing });
  }
}
