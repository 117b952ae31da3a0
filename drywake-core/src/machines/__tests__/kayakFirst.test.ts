import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { KAYAK_FIRST } from '../kayakfirst/conversation.ts';
import { kayakFirstDriver } from '../kayakfirst/driver.ts';
import { decodeConsoleRecord, LineJoiner } from '../kayakfirst/messages.ts';
import { bytesOf, onBench } from './bench.ts';

const RECORD = '6;81250;0;0;0;0.00;0;1;0;256;2.90;3.00;88;90;69;67;172;167;345;333;87;90;88;1';

test('a record is joined from pieces, even where a middle one starts like a record', () => {
  const joiner = new LineJoiner();
  const at = RECORD.indexOf('6;2.90');
  const lines = [RECORD.slice(0, at), `${RECORD.slice(at)}\r`, '\n'].flatMap((piece) =>
    joiner.accept(Buffer.from(piece)),
  );
  expect(lines.map(decodeConsoleRecord)).toEqual([
    {
      strokeClockMs: 81_250,
      paddling: true,
      distanceM: 256,
      speedMps: 3,
      rateSpm: 90,
      started: true,
      fieldCount: 24,
    },
  ]);
  expect(decodeConsoleRecord(RECORD.slice(at))).toBeNull();
});

test('set-up goes in the known order, past an unanswered handshake, and then polls', async () => {
  const bench = onBench(kayakFirstDriver, [KAYAK_FIRST.serial]);
  for (const [afterMs, reply] of [
    [100, bytesOf('310100')],
    [21_100, Buffer.from('5;1\r\n')],
    [5100, Buffer.from('9;1\r\n')],
  ]) {
    await bench.clock.advance(afterMs, settle);
    bench.send(0, reply);
  }
  await bench.clock.advance(1500, settle);
  expect(`${Buffer.concat(bench.written)}`.split('\r\n')).toEqual([
    '1',
    '1',
    '2;0;60;72;2',
    '5;0;2;5;11;15',
    '9;1',
    '6',
    '6',
    '',
  ]);
});

test('power is estimated as 3.45 × speed³', () => {
  const bench = onBench(kayakFirstDriver, [KAYAK_FIRST.serial]);
  for (const record of [RECORD, RECORD.replace('81250', '81917').replace('256', '258')])
    bench.send(1000, Buffer.from(`${record}\r\n`));
  expect(bench.all('stroke')).toMatchObject([
    { powerW: expect.closeTo(93.15), side: 'none', peakForceN: null },
  ]);
});
