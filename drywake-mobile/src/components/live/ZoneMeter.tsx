import { zoneOf, ZONES } from 'drywake-core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSlice } from '../../hooks/useApp';
import { AppText } from '../ui/AppText';

export function ZoneMeter({ maxHr }: { maxHr: number }): ReactNode {
  const zone = useSlice('live', ({ view }) => zoneOf(view?.figures.hrBpm ?? null, maxHr));
  if (zone === null) return null;
  return (
    <View role="img" aria-label={`Zone ${zone}`} className="flex-1 flex-row items-center gap-0.5">
      <AppText
        variant="tag"
        tone="brand"
        allowFontScaling={false}
        className="pr-0.5"
      >{`Z${zone}`}</AppText>
      {ZONES.map(({ name }, index) => (
        <View
          key={name}
          className={`h-2 flex-1 rounded-full ${index < zone ? 'bg-brand' : 'bg-line'}`}
        />
      ))}
    </View>
  );
}
