import { FTMS } from 'drywake-core';
import { expect, test } from 'vitest';
import { frameOf } from '../../machines/device.ts';
import { replay } from '../replay.ts';

const RATE_COUNT_AND_DISTANCE_FLAGS = 0x0004;

/** One frame a second. The machine idles for 10 s, then moves at 2 m/s and counts its first stroke 6 s later. */
function createCapture({ firstStrokeRateSpm }) {
  return Array.from({ length: 41 }, (_, second) => {
    const distanceM = Math.max(0, second - 10) * 2;
    const strokeCount = Math.max(0, Math.floor((second - 13) / 3));
    const rateSpm = strokeCount < 2 ? firstStrokeRateSpm : 20;
    const frame = frameOf([
      [RATE_COUNT_AND_DISTANCE_FLAGS, 2],
      [rateSpm * 2, 1],
      [strokeCount, 2],
      [distanceM, 3],
    ]);
    return {
      tMs: second * 1000,
      characteristic: FTMS.rowerData,
      hex: Buffer.from(frame).toString('hex'),
    };
  });
}

test('a first stroke without a rate starts the session at the last standstill', () => {
  const { session } = replay(createCapture({ firstStrokeRateSpm: 0 }));
  expect(session).toMatchObject({ distanceM: 60, durationS: 30 });
});

test('a first stroke with a rate starts the session one stroke time earlier', () => {
  const { session } = replay(createCapture({ firstStrokeRateSpm: 20 }));
  expect(session).toMatchObject({ distanceM: 54, durationS: 27 });
});
