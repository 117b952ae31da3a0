import type { Sighting } from '../types/radio';
import type { DeviceKind } from './deviceStore';

export interface FoundDevice extends Sighting {
  /** What its advertisement suggests. Only connecting tells for certain. */
  looksLike: DeviceKind | 'possibleErgometer' | 'unknown';
}

export interface ScanState {
  scanning: boolean;
  /** Strongest signal first. */
  found: FoundDevice[];
  pairingId: string | null;
}

export const initialScan: ScanState = { scanning: false, found: [], pairingId: null };
