import { DeviceEventEmitter, NativeModules } from 'react-native';

export const DEVICE_ID = 'F7:00:00:00:2B:18';
export const CHARACTERISTIC_UUID = '00002ad1-0000-1000-8000-00805f9b34fb';

/** Replaces only the Java half of react-native-ble-plx, so the library's JavaScript runs as shipped. */
export const bleModule = (NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
  createClient() {},
});

export function resetBleModule() {
  const device = { id: DEVICE_ID };
  const characteristic = { id: 2, uuid: CHARACTERISTIC_UUID, isWritableWithoutResponse: true };
  Object.assign(bleModule, {
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    isDeviceConnected: jest.fn(async () => false),
    connectToDevice: jest.fn(async () => device),
    cancelDeviceConnection: jest.fn(async () => device),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => device),
    servicesForDevice: jest.fn(async () => [{ id: 1 }]),
    characteristicsForService: jest.fn(async () => [characteristic]),
    monitorCharacteristic: jest.fn(() => new Promise(() => {})),
    writeCharacteristic: jest.fn(async () => characteristic),
  });
}

export function emitNotification(base64Value) {
  const [, transactionId] = bleModule.monitorCharacteristic.mock.lastCall;
  DeviceEventEmitter.emit('ReadEvent', [null, { value: base64Value }, transactionId]);
}

/** The native module serialises each error as JSON in the message. */
export function createNativeError(errorCode) {
  return new Error(JSON.stringify({ errorCode }));
}
