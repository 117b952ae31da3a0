import type { RadioState } from '../types/radio';
import type { DeviceKind } from './deviceStore';

export interface LinkState {
  radio: RadioState;
  connected: Record<DeviceKind, boolean>;
  /** A machine's slow set-up, while it lasts. */
  setup: { deviceId: string; share: number } | null;
  strapBpm: number | null;
  strapBatteryPct: number | null;
}

export const initialLink: LinkState = {
  radio: 'unknown',
  connected: { ergometer: false, hr: false },
  setup: null,
  strapBpm: null,
  strapBatteryPct: null,
};
