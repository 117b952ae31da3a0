import { expect, test } from 'vitest';
import { serverAddress } from '../serverAddress';

test.each([undefined, '', '  '])('the setting %j means no server', (setting) => {
  expect(serverAddress(setting, true)).toBeNull();
});

test('whitespace and trailing slashes are removed', () => {
  expect(serverAddress(' https://logbook.example/ ', true)).toBe('https://logbook.example');
});

test('a release build rejects http', () => {
  expect(() => serverAddress('http://logbook.example', true)).toThrow('must start with https://');
});

test('a development build accepts http', () => {
  expect(serverAddress('http://127.0.0.1:3000', false)).toBe('http://127.0.0.1:3000');
});
