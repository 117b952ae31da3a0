import { formatWhole, isDrawable, type SidedCurve } from 'drywake-core';
import type { ReactNode } from 'react';
import type { Size } from '../ui/Measured';
import { type Axis, ceilingFor } from './axis';
import { type Line, LineChart } from './LineChart';

const DRIVE: Axis = { from: 0, to: 100, format: (percent) => `${percent}%` };

interface Props extends Size {
  strokes: SidedCurve[];
  averages: SidedCurve[];
}

/** Force over normalised drive time: strokes over faint averages, the right side in the text colour. */
export function ForceChart({ strokes, averages, ...size }: Props): ReactNode {
  const curves = [...averages, ...strokes].filter(({ points }) => isDrawable(points));
  const lines = curves.map((curve): Line => ({
    points: curve.points.map((newtons, index) => [
      (100 * index) / (curve.points.length - 1),
      newtons,
    ]),
    tone: curve.side === 'R' ? 'ink' : 'brand',
    faint: averages.includes(curve),
  }));
  const to = ceilingFor(Math.max(...curves.map(({ points }) => Math.max(...points))));
  return (
    <LineChart
      {...size}
      label="Force in newtons over the drive"
      x={DRIVE}
      y={{ from: 0, to, format: formatWhole }}
      lines={lines}
    />
  );
}
