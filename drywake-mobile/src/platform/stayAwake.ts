import type * as KeepAwake from 'expo-keep-awake';
import pLimit from 'p-limit';
import type BackgroundActions from 'react-native-background-actions';
import palette from '../constants/palette.json';
import type { Platform } from '../types/platform';
import type { BluetoothAccess } from './bluetoothAccess';

export function stayAwake(
  screen: typeof KeepAwake,
  service: typeof BackgroundActions,
  access: BluetoothAccess,
): Platform['stayAwake'] {
  const inTurn = pLimit(1);

  async function startService(): Promise<void> {
    // Without the permission Android throws inside the service, where nothing of ours can catch it.
    if (!(await access.isGranted())) return;
    // The task does no work. While it is pending, React Native keeps its timers running.
    await service.start(() => new Promise(() => undefined), {
      taskName: 'recording',
      taskTitle: 'Drywake is recording',
      taskDesc: 'Tap to go back to your session',
      taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
      color: palette.light.brand,
      foregroundServiceType: ['connectedDevice'],
    });
  }

  return (awake) =>
    inTurn(async () => {
      await Promise.all(
        awake
          ? [screen.activateKeepAwakeAsync(), startService()]
          : [screen.deactivateKeepAwake(), service.stop()],
      );
    });
}
