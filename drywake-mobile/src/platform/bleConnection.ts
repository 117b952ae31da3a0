import { fromByteArray, toByteArray } from 'base64-js';
import type { BleErrorCode, Characteristic, Device } from 'react-native-ble-plx';
import type { Connection } from '../types/radio';

/** The library raises this when we end a subscription ourselves. */
const CANCELLED: BleErrorCode.OperationCancelled = 2;

/** Discovers a connected device. Android forgets its services with each link, so this runs for each. */
export async function openConnection(device: Device): Promise<Connection> {
  await device.discoverAllServicesAndCharacteristics();
  const byUuid = new Map<string, Characteristic>();
  for (const service of await device.services()) {
    for (const each of await service.characteristics()) byUuid.set(each.uuid.toLowerCase(), each);
  }

  let state: 'open' | 'lost' | 'closed' = 'open';
  let onLost: (() => void) | undefined;
  function lose(): void {
    if (state !== 'open') return;
    state = 'lost';
    onLost?.();
  }
  const disconnection = device.onDisconnected(lose);

  return {
    has: (uuid) => byUuid.has(uuid),
    subscribe(uuid, listener) {
      const subscription = byUuid.get(uuid)!.monitor((error, update) => {
        // A subscription that has failed stays dead, and only a new link brings it back.
        if (error && error.errorCode !== CANCELLED) lose();
        if (update?.value && state === 'open') listener(toByteArray(update.value));
      });
      return () => subscription.remove();
    },
    read: async (uuid) => toByteArray((await byUuid.get(uuid)!.read()).value ?? ''),
    async write(uuid, bytes) {
      const target = byUuid.get(uuid)!;
      await target[target.isWritableWithoutResponse ? 'writeWithoutResponse' : 'writeWithResponse'](
        fromByteArray(bytes),
      );
    },
    onLost(listener) {
      onLost = listener;
    },
    close() {
      state = 'closed';
      disconnection.remove();
      device.cancelConnection().catch(() => undefined);
    },
  };
}
