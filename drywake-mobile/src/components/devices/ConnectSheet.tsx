import type { ReactNode } from 'react';
import { Sheet } from '../ui/Sheet';
import { DeviceFinder } from './DeviceFinder';

/** Connect, for a screen that must not be left. */
export function ConnectSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="Connect" onClose={onClose}>
      <DeviceFinder />
    </Sheet>
  );
}
