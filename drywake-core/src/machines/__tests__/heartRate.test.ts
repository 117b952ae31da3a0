import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeBatteryPct, decodeHeartRate } from '../heartRate.ts';
import { bytesOf } from './bench.ts';

test.each([
  ['00 48', 72],
  ['04 61', 97],
  ['19 9600 1000 9a01', 150],
  ['00 00', null],
  ['01 96', null],
  ['', null],
])('heart rate %s is %s', (hex, bpm) => {
  expect(decodeHeartRate(bytesOf(hex))).toBe(bpm);
});

test('any bytes give a possible reading or none', () => {
  const property = fc.property(fc.uint8Array(), (bytes) => {
    expect(decodeHeartRate(bytes) ?? 60).toSatisfy((bpm) => bpm >= 20 && bpm < 255);
    expect(decodeBatteryPct(bytes) ?? 0).toBeLessThanOrEqual(100);
  });
  fc.assert(property, { seed: 1 });
});
