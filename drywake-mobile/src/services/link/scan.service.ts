import { type Cancel, HEART_RATE } from 'drywake-core';
import type { Stores } from '../../stores';
import type { FoundDevice } from '../../stores/scanStore';
import type { Platform } from '../../types/platform';
import type { Sighting } from '../../types/radio';

/** Past this, Android lets a scan start and then reports nothing. */
const ANDROID_LIMIT = { starts: 5, withinMs: 30_500 };
/** The list is sorted no more often than this, so that a row holds still under a finger. */
const SORT_EVERY_MS = 2000;
const OUT_OF_SIGHT_MS = 15_000;

/** Scans for as long as a screen wants it, the radio allows it and no pairing is under way. */
export class ScanService {
  private wanted: { everything: boolean } | null = null;
  private stop: Cancel | null = null;
  private startsMs: number[] = [];
  private readonly seen = new Map<string, FoundDevice & { seenMs: number }>();

  constructor(
    private readonly platform: Pick<Platform, 'radio' | 'clock' | 'drivers'>,
    private readonly stores: Stores,
  ) {
    stores.link.subscribe(() => this.reconcile());
    stores.scan.subscribe(() => this.reconcile());
  }

  /** With `everything`, it also lists devices that advertise no service we know. */
  watch(everything: boolean): Cancel {
    this.seen.clear();
    this.publish();
    this.wanted = { everything };
    void this.platform.radio.requestAccess();
    this.reconcile();
    return () => {
      this.wanted = null;
      this.reconcile();
    };
  }

  private reconcile(): void {
    const { link, scan } = this.stores;
    const scanning = Boolean(
      this.wanted && link.getState().radio === 'ready' && !scan.getState().pairingId,
    );
    if (scanning === (this.stop !== null)) return;
    this.stop?.();
    this.stop = scanning ? this.run() : null;
    scan.setState({ scanning });
  }

  private run(): Cancel {
    const { radio, clock, drivers } = this.platform;
    const known = [...drivers.map((driver) => driver.advertises), HEART_RATE.service];
    const allowedMs =
      (this.startsMs.at(-ANDROID_LIMIT.starts) ?? -Infinity) + ANDROID_LIMIT.withinMs;
    let stopRadio: Cancel | undefined;
    const sort = (): void => {
      cancelTimer = clock.after(SORT_EVERY_MS, sort);
      this.publish();
    };
    let cancelTimer = clock.after(Math.max(0, allowedMs - clock.now()), () => {
      this.startsMs = [...this.startsMs.slice(-ANDROID_LIMIT.starts), clock.now()];
      stopRadio = radio.scan(this.wanted?.everything ? null : known, (sighting) =>
        this.note(sighting),
      );
      cancelTimer = clock.after(SORT_EVERY_MS, sort);
    });
    return () => {
      cancelTimer();
      stopRadio?.();
    };
  }

  /** A device's name and services can come in different packets. */
  private note(sighting: Sighting): void {
    const before = this.seen.get(sighting.id);
    const services = [...new Set([...sighting.services, ...(before?.services ?? [])])];
    this.seen.set(sighting.id, {
      ...sighting,
      name: sighting.name ?? before?.name ?? null,
      services,
      looksLike: this.guessKind(services),
      seenMs: this.platform.clock.now(),
    });
    if (!before) this.publish();
  }

  private guessKind(services: string[]): FoundDevice['looksLike'] {
    const driver = this.platform.drivers.find(({ advertises }) => services.includes(advertises));
    if (driver && !driver.sharedService) return 'ergometer';
    if (services.includes(HEART_RATE.service)) return 'hr';
    return driver ? 'possibleErgometer' : 'unknown';
  }

  private publish(): void {
    const found = [...this.seen.values()]
      .filter(({ seenMs }) => this.platform.clock.now() - seenMs < OUT_OF_SIGHT_MS)
      .sort((a, b) => (b.rssi ?? -127) - (a.rssi ?? -127));
    this.stores.scan.setState({ found });
  }
}
