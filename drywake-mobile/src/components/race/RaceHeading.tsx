import { describeAmount, formatInstant, type Race } from 'drywake-core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';

const STATUSES: Record<Race['status'], BadgeProps> = {
  scheduled: { label: 'Scheduled' },
  lobby: { label: 'Lobby open', variant: 'tinted' },
  live: { label: 'Live', variant: 'solid' },
  finished: { label: 'Finished' },
};

export function RaceHeading({
  race: { title, kind, value, startAt, status },
}: {
  race: Race;
}): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-2">
        <AppText variant="heading" className="flex-1">
          {title}
        </AppText>
        <Badge {...STATUSES[status]} />
      </View>
      <AppText
        variant="caption"
        tone="soft"
      >{`${describeAmount(kind, value)} · ${formatInstant(startAt)}`}</AppText>
    </View>
  );
}
