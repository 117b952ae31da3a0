import { expect, test, vi } from 'vitest';
import { bluetoothAccess } from '../bluetoothAccess';

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
  const permissions = { requestMultiple: vi.fn() };
  await bluetoothAccess(permissions, {}, apiLevel).request();
  expect(permissions.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test('access is not granted while one permission is missing', async () => {
  const permissions = { check: async (name) => name.endsWith('BLUETOOTH_SCAN') };
  expect(await bluetoothAccess(permissions, {}, 34).isGranted()).toBe(false);
});

test.each([
  ['off', 'android.settings.BLUETOOTH_SETTINGS'],
  ['locationOff', 'android.settings.LOCATION_SOURCE_SETTINGS'],
])('state %s opens %s', async (state, expectedIntent) => {
  const linking = { sendIntent: vi.fn() };
  await bluetoothAccess({}, linking, 34).openSettings(state);
  expect(linking.sendIntent).toHaveBeenCalledWith(expectedIntent);
});

test('state denied opens the app settings', async () => {
  const linking = { openSettings: vi.fn() };
  await bluetoothAccess({}, linking, 34).openSettings('denied');
  expect(linking.openSettings).toHaveBeenCalledOnce();
});
