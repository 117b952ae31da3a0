import type { LinkingImpl, Permission, PermissionsAndroidStatic } from 'react-native';
import type { RadioState } from '../types/radio';

export interface BluetoothAccess {
  isGranted(): Promise<boolean>;
  request(): Promise<void>;
  openSettings(state: RadioState): Promise<void>;
}

const ANDROID_12 = 31;

const SETTINGS_PAGES: Partial<Record<RadioState, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** react-native-ble-plx declares the permissions, and leaves asking for them to the app. */
export function bluetoothAccess(
  permissions: PermissionsAndroidStatic,
  linking: LinkingImpl,
  apiLevel: number,
): BluetoothAccess {
  const needed: Permission[] =
    apiLevel >= ANDROID_12
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  return {
    isGranted: async () =>
      (await Promise.all(needed.map((each) => permissions.check(each)))).every(Boolean),
    request: async () => void (await permissions.requestMultiple(needed)),
    openSettings: (state) =>
      SETTINGS_PAGES[state] ? linking.sendIntent(SETTINGS_PAGES[state]) : linking.openSettings(),
  };
}
