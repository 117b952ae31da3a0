import { expect, test } from 'vitest';
import { strokeSchema } from '../stroke.ts';

const { forceCurve: forceCurveField } = strokeSchema.shape;

test.each([
  ['no points', []],
  ['50 points', Array(50).fill(400)],
  ['the range limits', [-1_000_000, 1_000_000]],
])('forceCurve accepts %s', (_name, points) => {
  expect(forceCurveField.parse(points)).toEqual(points);
});

test.each([
  ['undefined', undefined],
  ['a string', '12345'],
  ['51 points', Array(51).fill(400)],
  ['a fractional point', [1.5]],
  ['a null point', [null]],
  ['a string point', ['1']],
  ['a point out of range', [1_000_001]],
])('forceCurve rejects %s', (_name, value) => {
  expect(() => forceCurveField.parse(value)).toThrow('at most 50 integers');
});
