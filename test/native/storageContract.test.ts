import asyncStorageMock from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { asyncStorage } from 'drywake-mobile/platform/asyncStorage';
import { MemoryStorage } from '../support/memoryStorage.ts';

describe.each([
  ['AsyncStorage', () => asyncStorage(asyncStorageMock)],
  ['MemoryStorage', () => new MemoryStorage()],
])('%s', (_name, createStorage) => {
  let storage;

  beforeEach(async () => {
    storage = createStorage();
    await storage.write(Object.entries({ first: '1', second: '2' }));
  });

  test('reads values in the order of the keys', async () => {
    expect(await storage.read(['second', 'missing', 'first'])).toEqual(['2', null, '1']);
  });

  test('reads a single key', async () => {
    expect(await storage.read(['first'])).toEqual(['1']);
  });

  test('removes keys', async () => {
    await storage.remove(['first']);
    expect(await storage.keys()).toEqual(['second']);
  });
});
