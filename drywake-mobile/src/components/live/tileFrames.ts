import { sum } from 'd3-array';
import type { Size } from '../ui/Measured';

export interface Frame extends Size {
  left: number;
  top: number;
}

const GAP = 8;

/** By the number of tiles, how many stand in each row. */
const ROWS: Record<'tall' | 'wide', Record<number, number[]>> = {
  tall: { 4: [1, 1, 2], 5: [1, 2, 2], 6: [1, 2, 3], 7: [1, 2, 2, 2], 8: [1, 2, 3, 2] },
  wide: { 4: [1, 3], 5: [1, 2, 2], 6: [1, 2, 3], 7: [1, 3, 3], 8: [2, 3, 3] },
};

/** How much taller the first row is than the others, and wider the first tile than its neighbour. */
const LEAD = 1.5;

function divide(length: number, parts: number, lead: number): { start: number; length: number }[] {
  const weights = Array.from({ length: parts }, (_, index) => (index === 0 ? lead : 1));
  const unit = (length - GAP * (parts - 1)) / sum(weights);
  return weights.map((weight, index) => ({
    start: unit * sum(weights.slice(0, index)) + GAP * index,
    length: unit * weight,
  }));
}

export function tileFrames(
  count: number,
  { width, height }: Size,
  shape: keyof typeof ROWS,
): Frame[] {
  const rows = ROWS[shape][count]!;
  return divide(height, rows.length, LEAD).flatMap((row, index) =>
    divide(width, rows[index]!, index === 0 ? LEAD : 1).map((column) => {
      return { left: column.start, top: row.start, width: column.length, height: row.length };
    }),
  );
}

/** Lato Bold's advances in ems. Its digits are all one width, so a figure never jitters. */
const ADVANCES: Record<string, number> = { ':': 0.265, '.': 0.225, ',': 0.225, '—': 0.842 };
const DIGIT = 0.58;

export function widthInEms(text: string): number {
  return sum(text, (letter) => ADVANCES[letter] ?? DIGIT);
}
