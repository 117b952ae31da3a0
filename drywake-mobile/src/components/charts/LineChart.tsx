import { line } from 'd3-shape';
import type { ChartPoint } from 'drywake-core';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import type { Size } from '../ui/Measured';
import { type Axis, MARGIN, scaleOf } from './axis';
import { Ticks } from './Ticks';

export interface Line {
  points: ChartPoint[];
  tone: 'brand' | 'ink';
  faint?: boolean;
  onRightAxis?: boolean;
}

interface Props extends Size {
  label: string;
  x: Axis;
  y: Axis;
  rightY?: Axis;
  lines: Line[];
}

export function LineChart({ width, height, label, x, y, rightY, lines }: Props): ReactNode {
  const colors = useColors();
  const edges = {
    right: width - (rightY ? MARGIN.left : MARGIN.right),
    bottom: height - MARGIN.bottom,
  };
  const across = scaleOf(x, MARGIN.left, edges.right);

  function pathOf({ points, onRightAxis }: Line): string {
    const up = scaleOf(onRightAxis && rightY ? rightY : y, edges.bottom, MARGIN.top);
    const draw = line<ChartPoint>(
      (point) => across(point[0]),
      (point) => up(point[1]!),
    );
    return draw.defined((point) => point[1] !== null).digits(1)(points) ?? '';
  }

  return (
    <Svg width={width} height={height} role="img" aria-label={label}>
      <Ticks side="left" {...edges} {...y} />
      <Ticks side="bottom" {...edges} {...x} />
      {rightY && <Ticks side="right" {...edges} {...rightY} />}
      {lines.map((each, index) => (
        <Path
          key={index}
          d={pathOf(each)}
          fill="none"
          stroke={colors[each.tone]}
          strokeWidth={each.faint ? 7 : 2}
          strokeOpacity={each.faint ? 0.16 : 1}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
