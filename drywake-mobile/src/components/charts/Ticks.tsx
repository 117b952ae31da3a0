import { memo, type ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { type Axis, MARGIN, scaleOf, ticksOf } from './axis';

interface Props extends Axis {
  side: 'left' | 'right' | 'bottom';
  /** The plot's right and lower edges. */
  right: number;
  bottom: number;
}

const ANCHORS = { left: 'end', right: 'start', bottom: 'middle' } as const;

/** One axis' labels. The left one also draws the grid. */
export const Ticks = memo(function Ticks({ side, right, bottom, ...axis }: Props): ReactNode {
  const { soft, line } = useColors();
  const isAcross = side === 'bottom';
  const scale = isAcross ? scaleOf(axis, MARGIN.left, right) : scaleOf(axis, bottom, MARGIN.top);
  const values = ticksOf(
    axis,
    Math.max(2, isAcross ? right / 70 : bottom / (axis.isTime ? 24 : 36)),
  );
  return (
    <G>
      {side === 'left' && (
        <Path
          stroke={line}
          d={values.map((value) => `M${MARGIN.left} ${scale(value)}H${right}`).join('')}
        />
      )}
      {values.map((value) => (
        <Text
          key={value}
          x={{ left: MARGIN.left - 6, right: right + 6, bottom: scale(value) }[side]}
          y={isAcross ? bottom + 16 : scale(value) + 4}
          textAnchor={ANCHORS[side]}
          fill={soft}
          fontSize={12}
          fontFamily="Lato_400Regular"
        >
          {axis.format(value)}
        </Text>
      ))}
    </G>
  );
});
