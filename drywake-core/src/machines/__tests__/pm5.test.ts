import { frameOf } from 'dev/machines/device';
import { expect, test } from 'vitest';
import { pm5Driver, pm5Uuid } from '../pm5/driver.ts';
import { CurveJoiner, toForceCurve } from '../pm5/forceCurve.ts';
import { decodePm5Record } from '../pm5/records.ts';
import { bytesOf, onBench } from './bench.ts';

const STROKE = {
  elapsedS: 10,
  distanceM: 40,
  driveTimeS: 0.7,
  recoveryTimeS: 2,
  peakForceLbf: 150,
  strokeCount: 4,
};

test.each([
  [0x35, false, 'e80300 900100 8c 46 c800 e803 dc05 2003 a00f 0400', STROKE],
  [0x35, true, 'e80300 900100 8c 46 c800 e803 dc05 2003 0400', STROKE],
  [0x32, false, 'e80300 a00f 18 96', { speedMps: 4, rateSpm: 24, hrBpm: 150 }],
  [0x33, false, 'e80300 00 b400 0c00', { kcal: 12 }],
  [0x33, true, 'e80300 00 0c00', { kcal: 12 }],
  [0x36, false, 'e80300 b400 9303 0400', { powerW: 180, strokeCount: 4 }],
])('decodes record %i, multiplexed: %s', (id, multiplexed, hex, fields) => {
  expect(decodePm5Record(id, bytesOf(hex), multiplexed)).toEqual({ id, ...fields });
  expect(decodePm5Record(id, bytesOf(hex).subarray(0, -1), multiplexed)).toBeNull();
});

test('a curve is joined from its packets, and dropped after a gap', () => {
  const joiner = new CurveJoiner();
  const [first, second, third] = ['3200 0000 0a00', '3201 6400 3200', '3102 0000'].map(bytesOf);
  expect([first, third].map((packet) => joiner.accept(packet))).toEqual([null, null]);
  expect(toForceCurve([first, second, third].map((packet) => joiner.accept(packet))[2])).toEqual([
    44, 445, 222,
  ]);
});

test('a long curve is resampled, not cut', () => {
  const curve = toForceCurve(Array.from({ length: 100 }, (_, index) => index + 1));
  expect([curve.length, curve[0], curve[49]]).toEqual([50, 4, 445]);
});

test('multiplexed strokes count once each and carry on over a new interval', () => {
  const bench = onBench(pm5Driver, [pm5Uuid(0x80)]);
  const stroke = (seconds, metres, count) =>
    frameOf([
      [0x35, 1],
      [seconds * 100, 3],
      [metres * 10, 3],
      [0, 1],
      [70, 1],
      [0, 4],
      [0, 4],
      [count, 2],
    ]);
  for (let interval = 0; interval < 2; interval++) {
    bench.send(1000, stroke(0, 0, 0));
    for (let count = 1; count <= 10; count++) {
      bench.send(1000, stroke(count * 2 - 1, count * 8 - 4, count));
      bench.send(
        0,
        frameOf([
          [0x36, 1],
          [0, 3],
          [200, 2],
          [0, 2],
          [count, 2],
        ]),
      );
      bench.send(1000, stroke(count * 2, count * 8, count));
    }
  }
  expect(bench.all('stroke').map(({ seq, powerW }) => [seq, powerW])).toEqual(
    Array.from({ length: 20 }, (_, index) => [index + 1, 200]),
  );
  expect(bench.events.at(-1)).toMatchObject({ tMs: 40_000, distanceM: 160 });
});
