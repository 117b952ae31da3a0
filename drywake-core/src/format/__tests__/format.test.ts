import { expect, test } from 'vitest';
import {
  formatClock,
  formatLongDistance,
  formatMetres,
  formatSigned,
  formatTenths,
} from '../figures.ts';
import { readMetres, readPace, readSeconds } from '../typed.ts';

test('figures round as a console does', () => {
  expect([166.667, 119.96, 3599.99, null].map(formatTenths)).toEqual([
    '2:46.7',
    '2:00.0',
    '1:00:00.0',
    '—',
  ]);
  expect([40.99, 14_805].map(formatClock)).toEqual(['0:40', '4:06:45']);
  expect([119.99, 42_195.4, 599.9999999].map(formatMetres)).toEqual(['119', '42,195', '600']);
  expect([-96.2, -0.2, 3].map((metres) => formatSigned(metres, 0))).toEqual(['−96', '0', '+3']);
  expect(formatLongDistance(10_000, 'imperial')).toBe('6.2 mi');
});

test.each([
  [
    readSeconds,
    [
      '1:30',
      ' 01:30 ',
      '90',
      '90 s',
      '1 min 30',
      '1m30s',
      '1,5 min',
      `1'30"`,
      '１：３０',
      '0:01:30',
    ],
    90,
  ],
  [readPace, ['2:05.5', ' 2:05,5', '2 : 05.5 /500m'], 125.5],
  [
    readMetres,
    ['1500', '1 500', '1500m', '1,5 km', '1.5K', '1,500.0', '1’500', '\u200b1500'],
    1500,
  ],
])('%o reads what people type', (read, texts, value) => {
  expect(texts.map(read)).toEqual(texts.map(() => value));
});

test.each([
  [readMetres, '1,000', 'could mean 1000 or 1'],
  [readMetres, '5 mi', '“mi” is not a unit'],
  [readMetres, '', 'Enter a number'],
  [readSeconds, '1.30', 'could be minutes or seconds'],
  [readSeconds, '1:75', 'go up to 59'],
  [readPace, '205', 'could be minutes or seconds'],
])('%o says why it cannot read “%s”', (read, text, message) => {
  expect(read(text)).toContain(message);
});
