import { sum } from 'd3-array';
import { formatClock, secondsInZones, type Series, ZONES } from 'drywake-core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

interface Props extends Pick<Series, 'heartRate'> {
  maxHr: number;
}

export const ZoneTimes = memo(function ZoneTimes({ heartRate, maxHr }: Props): ReactNode {
  const seconds = secondsInZones(heartRate, maxHr);
  const total = sum(seconds);
  if (total === 0) return null;
  return (
    <Card title="Time in zones">
      {ZONES.map(({ name }, index) => (
        <View key={name} className="gap-1">
          <View className="flex-row justify-between">
            <AppText variant="caption">{`Z${index + 1} ${name}`}</AppText>
            <AppText variant="label">{formatClock(seconds[index]!)}</AppText>
          </View>
          <ProgressBar label={name} share={seconds[index]! / total} />
        </View>
      ))}
      <AppText variant="small" tone="soft">{`By a maximum of ${maxHr} bpm`}</AppText>
    </Card>
  );
});
