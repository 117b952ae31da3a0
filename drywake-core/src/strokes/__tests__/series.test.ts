import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { bodyOf, openSeries, packSeries } from '../series.ts';

const upTo = (most, per = 1) => fc.integer({ min: 0, max: most * per }).map((units) => units / per);
const measure = (per) => fc.option(upTo(1_000_000, per));
const stroke = fc.record({
  seq: upTo(2 ** 32),
  side: fc.constantFrom('L', 'R', 'none'),
  tMs: upTo(2 ** 31 - 1),
  distanceM: upTo(5_000_000, 1000),
  strokeTimeMs: upTo(60_000),
  driveTimeMs: measure(1),
  peakForceN: measure(10),
  powerW: measure(10),
  hrBpm: fc.option(upTo(300)),
  speedMps: measure(1000),
  rateSpm: measure(10),
  forceCurve: fc.array(fc.integer({ min: -1e6, max: 1e6 }), { maxLength: 50 }),
});
const many = (item, minLength = 0) => fc.array(item, { minLength, maxLength: 250, size: 'max' });
const body = (fewest) =>
  fc.record({
    strokes: many(stroke, fewest),
    heartRate: many(fc.option(upTo(300))),
    pauses: fc.array(fc.record({ tMs: upTo(1e9), durationMs: upTo(1e9) })),
    steps: fc.constant([]),
  });

test('chunks are lossless, curves and nulls included', () => {
  fc.assert(
    fc.property(
      body(0),
      (plain) => void expect(bodyOf(openSeries(packSeries(plain)))).toEqual(plain),
    ),
    { seed: 2, numRuns: 30 },
  );
});

test('one wrong character costs its chunk only, and is noticed', () => {
  const property = fc.property(body(201), fc.nat(1000), (plain, at) => {
    const packed = packSeries(plain);
    const chunk = packed.strokes[1];
    packed.strokes[1] = chunk.slice(0, at) + (chunk[at] === 'A' ? 'B' : 'A') + chunk.slice(at + 1);
    const onDamage = vi.fn();
    expect(bodyOf(openSeries(packed, onDamage)).strokes).toEqual(plain.strokes.toSpliced(100, 100));
    expect(onDamage).toHaveBeenCalledOnce();
  });
  fc.assert(property, { seed: 2, numRuns: 10 });
});
