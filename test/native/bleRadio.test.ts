import { setImmediate as flushPromises } from 'node:timers/promises';
import { VirtualClock } from 'dev/clock/virtualClock';
import { BleRadio } from 'drywake-mobile/platform/bleRadio';
import { DeviceEventEmitter } from 'react-native';
import {
  bleModule,
  CHARACTERISTIC_UUID,
  createNativeError,
  DEVICE_ID,
  emitNotification,
  resetBleModule,
} from './fakeBleModule.ts';
// The library reads NativeModules.BlePlx on load, so this import must follow fakeBleModule.
import { BleErrorCode, BleManager } from 'react-native-ble-plx';

let clock, access, radio, onState;

beforeEach(async () => {
  resetBleModule();
  DeviceEventEmitter.removeAllListeners();
  clock = new VirtualClock();
  access = { isGranted: async () => true, request: async () => {} };
  radio = new BleRadio(new BleManager(), access, clock);
  onState = jest.fn();
  radio.watch(onState);
  await flushPromises();
});

describe('adapter state', () => {
  test('is off after a PoweredOff event', async () => {
    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');
    await flushPromises();
    expect(onState.mock.calls).toEqual([['ready'], ['off']]);
  });

  test('is denied after a rejected permission request', async () => {
    access.isGranted = async () => false;
    await radio.requestAccess();
    expect(onState).toHaveBeenLastCalledWith('denied');
  });

  test('is locationOff after a scan fails with LocationServicesDisabled', () => {
    radio.scan(null, () => {});
    DeviceEventEmitter.emit('ScanEvent', [
      createNativeError(BleErrorCode.LocationServicesDisabled).message,
      null,
    ]);
    expect(onState).toHaveBeenLastCalledWith('locationOff');
  });
});

describe('scan', () => {
  test('reports the advertised name instead of the cached name', () => {
    const onScanResult = jest.fn();
    radio.scan(null, onScanResult);
    DeviceEventEmitter.emit('ScanEvent', [
      null,
      { id: DEVICE_ID, name: 'Cached', localName: 'PM5', rssi: -60, serviceUUIDs: null },
    ]);
    expect(onScanResult).toHaveBeenCalledWith({
      id: DEVICE_ID,
      name: 'PM5',
      rssi: -60,
      services: [],
    });
  });

  test('retries a failing scan fewer than five times in 30 s', async () => {
    bleModule.startDeviceScan.mockRejectedValue(createNativeError(BleErrorCode.ScanStartFailed));
    radio.scan(null, () => {});
    await clock.advance(30_000, flushPromises);
    expect(bleModule.startDeviceScan).toHaveBeenCalledTimes(4);
  });
});

describe('connect', () => {
  test('omits the MTU request on the last attempt', async () => {
    const error = createNativeError(BleErrorCode.DeviceConnectionFailed);
    bleModule.connectToDevice.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await Promise.all([radio.connect(DEVICE_ID), clock.advance(2000, flushPromises)]);

    const requestedMtus = bleModule.connectToDevice.mock.calls.map(
      ([, options]) => options.requestMTU,
    );
    expect(requestedMtus).toEqual([185, 185, undefined]);
  });

  test('rejects when every attempt fails', async () => {
    const errorCode = BleErrorCode.DeviceConnectionFailed;
    bleModule.connectToDevice.mockRejectedValue(createNativeError(errorCode));
    const result = radio.connect(DEVICE_ID).catch((error) => error);
    await clock.advance(2000, flushPromises);
    expect(await result).toMatchObject({ errorCode });
  });
});

describe('connection', () => {
  let connection, onLost;

  beforeEach(async () => {
    connection = await radio.connect(DEVICE_ID);
    onLost = jest.fn();
    connection.onLost(onLost);
  });

  test('decodes notifications from base64', () => {
    const onBytes = jest.fn();
    connection.subscribe(CHARACTERISTIC_UUID, onBytes);
    emitNotification('AAH/');
    expect(onBytes).toHaveBeenCalledWith(Uint8Array.of(0, 1, 255));
  });

  test('encodes writes as base64', async () => {
    await connection.write(CHARACTERISTIC_UUID, Uint8Array.of(0, 1, 255));
    expect(bleModule.writeCharacteristic).toHaveBeenCalledWith(
      2,
      'AAH/',
      false,
      expect.any(String),
    );
  });

  test('calls onLost on a disconnection event', () => {
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]);
    expect(onLost).toHaveBeenCalledTimes(1);
  });

  test('calls onLost when a subscription fails', async () => {
    bleModule.monitorCharacteristic.mockRejectedValue(
      createNativeError(BleErrorCode.CharacteristicNotifyChangeFailed),
    );
    connection.subscribe(CHARACTERISTIC_UUID, () => {});
    await flushPromises();
    expect(onLost).toHaveBeenCalledTimes(1);
  });

  test('does not call onLost when a subscription is cancelled', async () => {
    bleModule.monitorCharacteristic.mockRejectedValue(
      createNativeError(BleErrorCode.OperationCancelled),
    );
    connection.subscribe(CHARACTERISTIC_UUID, () => {});
    await flushPromises();
    expect(onLost).not.toHaveBeenCalled();
  });

  test('does not call onLost after close', () => {
    connection.close();
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]);
    expect(onLost).not.toHaveBeenCalled();
  });
});
