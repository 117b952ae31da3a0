import {
  type Cancel,
  type Clock,
  decodeBatteryPct,
  decodeHeartRate,
  HEART_RATE,
  HEART_RATE_STALE_MS,
  type MachineReader,
} from 'drywake-core';
import type { Stores } from '../../stores';

/** Reads a heart-rate strap into the link store, and hands each reading on. */
export function strapReader(
  clock: Clock,
  store: Stores['link'],
  onBpm: (bpm: number | null) => void,
): MachineReader {
  let cancelStale: Cancel | undefined;

  function hear(strapBpm: number | null): void {
    cancelStale?.();
    if (strapBpm !== null) cancelStale = clock.after(HEART_RATE_STALE_MS, () => hear(null));
    if (strapBpm !== store.getState().strapBpm) store.setState({ strapBpm });
    onBpm(strapBpm);
  }

  return {
    async attach(link) {
      link.subscribe(HEART_RATE.measurement, (bytes) => hear(decodeHeartRate(bytes)));
      const strapBatteryPct = link.has(HEART_RATE.battery)
        ? await link.read(HEART_RATE.battery).then(decodeBatteryPct, () => null)
        : null;
      store.setState({ strapBatteryPct });
    },
    detach: () => hear(null),
  };
}
