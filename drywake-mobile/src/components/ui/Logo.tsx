import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARK } from '../../constants/mark';
import { useColors } from '../../hooks/useColors';

export function Logo({ size }: { size: number }): ReactNode {
  const { brand, onBrand } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={brand} />
      <Path d={MARK.hull} fill={onBrand} fillRule="evenodd" />
      <Path
        d={MARK.wake}
        fill="none"
        stroke={onBrand}
        strokeWidth={MARK.wakeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
