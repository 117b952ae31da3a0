import { beforeEach, expect, test, vi } from 'vitest';
import { stayAwake } from '../stayAwake';

let keepAwake, service, access, setAwake;

beforeEach(() => {
  keepAwake = { activateKeepAwakeAsync: vi.fn(), deactivateKeepAwake: vi.fn() };
  service = { start: vi.fn(), stop: vi.fn() };
  access = { isGranted: async () => true };
  setAwake = stayAwake(keepAwake, service, access);
});

test('starts a connectedDevice foreground service', async () => {
  await setAwake(true);
  expect(service.start.mock.lastCall[1].foregroundServiceType).toEqual(['connectedDevice']);
});

test('does not start the service without the Bluetooth permission', async () => {
  access.isGranted = async () => false;
  await setAwake(true);
  expect(service.start).not.toHaveBeenCalled();
});

test('keeps the screen on when the service fails to start', async () => {
  service.start.mockRejectedValue(new Error('ForegroundServiceStartNotAllowedException'));
  await expect(setAwake(true)).rejects.toThrow();
  expect(keepAwake.activateKeepAwakeAsync).toHaveBeenCalledOnce();
});

test('a stop waits for a pending start', async () => {
  await Promise.all([setAwake(true), setAwake(false)]);
  expect(service.stop).toHaveBeenCalledAfter(service.start);
});
