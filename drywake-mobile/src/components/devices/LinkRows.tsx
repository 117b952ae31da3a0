import type { ReactNode } from 'react';
import { useSlice } from '../../hooks/useApp';
import { type DeviceKind, preferredDevice } from '../../stores/deviceStore';
import type { LinkState } from '../../stores/linkStore';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { DEVICE_KINDS } from './kinds';
import { hasRadioProblem } from './RadioBanner';

function detailOf(
  { connected, setup, radio, strapBpm, strapBatteryPct }: LinkState,
  kind: DeviceKind,
  id?: string,
): string {
  if (!id) return kind === 'hr' ? 'Optional' : 'Not connected';
  if (setup?.deviceId === id) return `Setting up, ${Math.round(setup.share * 100)}%`;
  if (!connected[kind]) return hasRadioProblem(radio) ? 'Not connected' : 'Looking for it…';
  if (kind === 'ergometer') return DEVICE_KINDS.ergometer.label;
  const reading = strapBpm === null ? 'No reading' : `${strapBpm} bpm`;
  return strapBatteryPct === null ? reading : `${reading} · battery\u00a0${strapBatteryPct}%`;
}

function LinkRow({ kind, onPress }: { kind: DeviceKind; onPress(): void }): ReactNode {
  const device = useSlice('devices', (devices) => preferredDevice(devices, kind));
  const { isUp, detail } = useSlice('link', (link) => ({
    isUp: link.connected[kind],
    detail: detailOf(link, kind, device?.id),
  }));
  return (
    <ListRow
      icon={DEVICE_KINDS[kind].icon}
      title={device?.name ?? DEVICE_KINDS[kind].label}
      detail={detail}
      trailing={
        isUp ? (
          <Badge label="Connected" variant="tinted" />
        ) : (
          <AppText variant="label" tone="brand">
            Connect
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}

/** The state of the ergometer and of the strap. */
export function LinkRows({ onPress }: { onPress(): void }): ReactNode {
  return (
    <RowGroup title="Devices">
      <LinkRow kind="ergometer" onPress={onPress} />
      <LinkRow kind="hr" onPress={onPress} />
    </RowGroup>
  );
}
