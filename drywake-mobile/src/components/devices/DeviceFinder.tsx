import Bluetooth from 'lucide-react-native/icons/bluetooth';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useApp, useSlice } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import type { Sighting } from '../../types/radio';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { RowGroup } from '../ui/RowGroup';
import { Spinner } from '../ui/Spinner';
import { DEVICE_KINDS } from './kinds';
import { RadioBanner } from './RadioBanner';
import { Signal } from './Signal';

/** Scans for as long as it is on screen, and pairs the device that is tapped. */
export function DeviceFinder(): ReactNode {
  const { scan, link } = useApp();
  const [everything, setEverything] = useState(false);
  useEffect(() => scan.watch(everything), [scan, everything]);
  const pair = useTask((device: Pick<Sighting, 'id' | 'name'>) => link.pair(device), 'inPlace');
  const { found, pairingId } = useSlice('scan', (state) => state);
  const { connected, setup, radio } = useSlice('link', ({ connected, setup, radio }) => ({
    connected,
    setup,
    radio,
  }));
  const paired = useSlice('devices', (devices) => devices.paired);
  const preferred = paired.filter((device) => device.preferred);
  const nearby = found.filter(({ id }) => preferred.every((device) => device.id !== id));

  function rowFor(
    device: Pick<Sighting, 'id' | 'name'>,
    kind: keyof typeof DEVICE_KINDS,
    trailing: ReactNode,
  ): ReactNode {
    return (
      <View key={device.id}>
        <ListRow
          icon={DEVICE_KINDS[kind].icon}
          title={
            paired.find(({ id }) => id === device.id)?.name ?? (device.name || 'Unnamed device')
          }
          // In a club room, the end of the address is all that tells machines of one name apart.
          detail={`${DEVICE_KINDS[kind].label} · ${device.id.slice(-5)}`}
          trailing={pairingId === device.id ? <Spinner /> : trailing}
          disabled={pairingId !== null}
          onPress={() => pair.run(device)}
        />
        {setup?.deviceId === device.id && (
          <View className="gap-2 px-4 pb-3">
            <ProgressBar label="Set-up" share={setup.share} />
            <AppText variant="caption" tone="soft">
              Setting up the console. This takes about half a minute.
            </AppText>
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <RadioBanner />
      {pair.error !== undefined && <Banner failed icon={TriangleAlert} title={pair.error} />}
      {preferred.length > 0 && (
        <RowGroup title="Yours">
          {preferred.map((device) =>
            rowFor(
              device,
              device.kind,
              connected[device.kind] ? (
                <Badge label="Connected" variant="tinted" />
              ) : (
                <Badge label="Out of reach" />
              ),
            ),
          )}
        </RowGroup>
      )}
      {radio === 'ready' && (
        <>
          {nearby.length > 0 ? (
            <RowGroup title="Nearby">
              {nearby.map((device) =>
                rowFor(device, device.looksLike, <Signal rssi={device.rssi} />),
              )}
            </RowGroup>
          ) : (
            <EmptyState
              icon={Bluetooth}
              title="Looking for devices"
              detail="Take a stroke to wake the console, and wet the strap’s contacts."
            >
              <Spinner />
            </EmptyState>
          )}
          <Button
            label={everything ? 'Show only ergometers and straps' : 'Not listed? Show all devices'}
            variant="quiet"
            onPress={() => setEverything(!everything)}
          />
        </>
      )}
    </>
  );
}
