import { frameOf } from 'dev/machines/device';
import { expect, test } from 'vitest';
import { FTMS, ftmsDriver } from '../ftms/driver.ts';
import { decodeRowerData } from '../ftms/rowerData.ts';
import { bytesOf, onBench } from './bench.ts';

test.each([
  [
    'a kayak’s frame',
    '2c09 b5 2c01 e80300 a700 5d00 ffff 9001 ff 4d01',
    {
      rateSpm: 90.5,
      strokeCount: 300,
      distanceM: 1000,
      paceS500: 167,
      powerW: 93,
      kcal: null,
      elapsedS: 333,
    },
  ],
  ['More Data, which leaves out rate and count', '0502 0a0000 96', { distanceM: 10, hrBpm: 150 }],
  ['two-byte resistance', '8108 0500 3c00', { elapsedS: 60 }],
  ['one-byte resistance', '8108 05 3c00', { elapsedS: 60 }],
  ['a frame cut short', '0408 30 0200 0a0000 3c', { rateSpm: 24, strokeCount: 2, distanceM: 10 }],
  ['reserved bits and extra bytes', '2120 f6ff 01020304', { powerW: -10 }],
  [
    'values that are not available',
    '2c02 ff 0000 ffffff ffff ff7f ff',
    { rateSpm: null, strokeCount: 0, distanceM: null, paceS500: null, powerW: null, hrBpm: null },
  ],
  ['nothing', '', {}],
])('decodes %s', (_name, hex, fields) => {
  expect(decodeRowerData(bytesOf(hex))).toEqual(fields);
});

const frame = ({ count, metres, seconds, powerW = 100, rate = 60 }) =>
  frameOf([
    [0x0824, 2],
    [rate * 2, 1],
    [count, 2],
    [metres, 3],
    [powerW, 2],
    [seconds, 2],
  ]);
const steady = (second) => ({ count: second, metres: second * 3, seconds: second });

test('strokes that share a frame share its time and distance', () => {
  const bench = onBench(ftmsDriver, [FTMS.rowerData]);
  for (const second of [0, 1])
    bench.send(1000, frame({ count: second * 2, metres: second * 4, seconds: second, rate: 120 }));
  expect(bench.all('stroke')).toMatchObject([
    { tMs: 500, distanceM: 2 },
    { tMs: 1000, distanceM: 4 },
  ]);
});

test('an elapsed time that jumps a minute for one frame is ignored', () => {
  const bench = onBench(ftmsDriver, [FTMS.rowerData]);
  for (let second = 55; second <= 65; second++)
    bench.send(1000, frame({ ...steady(second), seconds: second === 60 ? 119 : second }));
  expect(bench.all('stroke').map(({ tMs }) => Math.round(tMs / 1000))).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
});

test('a count that wraps carries on', () => {
  const bench = onBench(ftmsDriver, [FTMS.rowerData]);
  for (let second = 0; second <= 6; second++)
    bench.send(1000, frame({ ...steady(second), count: 65_533 + second }));
  expect(bench.all('stroke')).toHaveLength(6);
});

test('a lone count in a long stop is no stroke', () => {
  const bench = onBench(ftmsDriver, [FTMS.rowerData]);
  for (let second = 0; second < 30; second++)
    bench.send(1000, frame({ ...steady(Math.min(second, 5)), ...(second > 20 && { count: 6 }) }));
  expect(bench.all('stroke')).toHaveLength(5);
});

test('only a silent machine is written to, and a ComModule never', () => {
  const [talking, silent, stalled] = ['', '', 'S4 Comms 12'].map((name) =>
    onBench(ftmsDriver, [FTMS.rowerData, FTMS.controlPoint], name),
  );
  talking.send(1000, frame(steady(0)));
  for (const bench of [talking, silent, stalled])
    bench.send(4000, bytesOf('800001'), FTMS.controlPoint);
  expect(
    [talking, silent, stalled].map(({ written }) => Buffer.concat(written).toString('hex')),
  ).toEqual(['', '0007', '']);
  expect(stalled.subscribed).toEqual([FTMS.rowerData, FTMS.rowerData]);
});
