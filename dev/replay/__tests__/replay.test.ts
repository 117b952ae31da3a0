import { sessionSchema } from 'drywake-core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { VirtualClock } from '../../clock/virtualClock.ts';
import { createBoathouse } from '../../machines/boathouse.ts';
import { parseCapture } from '../capture.ts';
import { replay } from '../replay.ts';

/** A minute's notifications from simulated devices. */
function capture(...names) {
  const clock = new VirtualClock();
  const boathouse = createBoathouse(clock);
  const lines = [];
  const receive = (characteristic, bytes) =>
    lines.push({ tMs: clock.now(), characteristic, hex: Buffer.from(bytes).toString('hex') });
  for (const name of names) Object.assign(boathouse[name], { central: { receive } }).wake();
  for (let second = 0; second < 60; second++) {
    boathouse.kayakFirst.write('', Buffer.from(second === 0 ? '9;1\r\n6\r\n' : '6\r\n'));
    clock.skip(1000);
  }
  return lines;
}

test('a capture with heart-rate lines gives a session and its tiles', () => {
  const text = `\ufeff${capture('reference', 'strap')
    .map((line) => JSON.stringify(line))
    .join('\r\n')}\r\n`;
  const { session, tiles } = replay(parseCapture(text));
  expect([tiles.length, session.avgPaceS500]).toEqual([
    session.strokes.length,
    expect.closeTo(166.67),
  ]);
  expect(tiles.at(-1)).toMatchObject({
    time: '0:59',
    pace: '2:46.7',
    heartRate: `${session.strokes.at(-1).hrBpm}`,
  });
});

test.each([
  ['{"tMs":1', 'line 3: not valid JSON'],
  [
    '{"tMs":9,"characteristic":"2ad1","hex":"0g"}',
    'line 3: "hex" must be whole bytes in hexadecimal',
  ],
  [
    '{"tMs":1,"characteristic":"2ad1","hex":""}',
    'line 3: "tMs" is earlier than on the line before',
  ],
  ['{"tMs":9,"hex":"00"}', 'line 3: "characteristic" must be a UUID'],
])('a bad line is named with its cause: %s', (line, message) => {
  expect(() => parseCapture(`{"tMs":5,"characteristic":"2AD1","hex":"00 00"}\n\n${line}`)).toThrow(
    message,
  );
});

describe.each(['ftms', 'pm5', 'kayakFirst', 'reference'])('%s', (machine) => {
  const lines = capture(machine);
  const clean = replay(lines).session;
  const noise = fc
    .uint8Array({ maxLength: 40, size: 'max' })
    .map((bytes) => Buffer.from(bytes).toString('hex'));

  test('arbitrary bytes never throw, and make nothing that the server would refuse', () => {
    const frames = fc.array(fc.tuple(fc.constantFrom(...lines), noise, fc.nat(3000)), {
      minLength: 20,
      maxLength: 80,
    });
    const property = fc.property(frames, (junk) => {
      let { tMs } = lines.at(-1);
      const { session } = replay([
        ...lines,
        ...junk.map(([line, hex, gapMs]) => ({ ...line, hex, tMs: (tMs += gapMs) })),
      ]);
      expect(sessionSchema.safeParse(session).error).toBeUndefined();
      expect(session.distanceM).toBeGreaterThanOrEqual(clean.distanceM);
    });
    fc.assert(property, { seed: 7, numRuns: 60 });
  });

  test('a short, overlong, repeated or garbled frame leaves the totals as they were', () => {
    const spoil = fc.oneof(
      fc.nat(19).map((keep) => (hex) => hex.slice(0, keep * 2)),
      noise.map((extra) => (hex) => hex + extra),
      fc.constant((hex) => hex),
      fc.noBias(noise).map((other) => () => other),
    );
    const property = fc.property(
      fc.integer({ min: 20, max: lines.length - 30 }),
      spoil,
      (at, change) => {
        const { session } = replay(
          lines.toSpliced(at + 1, 0, { ...lines[at], hex: change(lines[at].hex) }),
        );
        expect([session.distanceM, session.strokeCount]).toEqual([
          clean.distanceM,
          clean.strokeCount,
        ]);
        expect(session.durationS).toBeCloseTo(clean.durationS, 1);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 150 });
  });
});
