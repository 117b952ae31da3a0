import { formatInstant, SPORT_NAMES } from 'drywake-core';
import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import { DEVICE_KINDS } from '../../components/devices/kinds';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { useSlice } from '../../hooks/useApp';
import { goBack } from '../../utils/navigation';

export default function DevicesScreen(): ReactNode {
  const paired = useSlice('devices', (devices) => devices.paired);
  return (
    <Screen
      title="Paired devices"
      onBack={goBack}
      footer={
        <Button
          label="Pair a device"
          icon={Bluetooth}
          className="flex-1"
          onPress={() => router.push('/connect')}
        />
      }
    >
      {paired.length === 0 ? (
        <EmptyState
          icon={Bluetooth}
          title="Nothing paired yet"
          detail="A paired ergometer or strap reconnects by itself."
        />
      ) : (
        <RowGroup>
          {paired.map(({ id, kind, name, sport, lastSeen, preferred }) => (
            <ListRow
              key={id}
              icon={DEVICE_KINDS[kind].icon}
              title={name}
              detail={`${sport ? SPORT_NAMES[sport] : DEVICE_KINDS[kind].label} · seen ${formatInstant(lastSeen, 'D MMM')}`}
              trailing={preferred ? <Badge label="Preferred" variant="tinted" /> : undefined}
              onPress={() => router.push({ pathname: '/devices/[id]', params: { id } })}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
