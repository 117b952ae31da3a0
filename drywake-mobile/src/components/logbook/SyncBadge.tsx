import type { SyncState } from 'drywake-core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../ui/Badge';

const BADGES: Record<SyncState, BadgeProps> = {
  local: { label: 'Local', icon: Smartphone },
  pending: { label: 'Pending', icon: CloudUpload },
  synced: { label: 'Synced', icon: CloudCheck, variant: 'tinted' },
  failed: { label: 'Failed', icon: CloudAlert, variant: 'failed' },
};

export function SyncBadge({ state }: { state: SyncState }): ReactNode {
  return <Badge {...BADGES[state]} />;
}
