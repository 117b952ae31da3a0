import { DASH, formatSigned, type Gap } from 'drywake-core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { SURFACE } from '../ui/Card';

/** At this gap the boats are half as far apart as the lane allows. */
const HALF_SPREAD_M = 25;
const SPREAD_PCT = 42;

const Lanes = memo(function Lanes({
  leadPct,
  shared,
}: {
  leadPct: number;
  shared: boolean;
}): ReactNode {
  const mine = (
    <View className="-ml-5 h-2.5 w-10 rounded-full bg-brand" style={{ left: `${50 + leadPct}%` }} />
  );
  const theirs = (
    <View
      className="absolute -ml-5 h-2.5 w-10 rounded-full bg-ink"
      style={{ left: `${50 - leadPct}%` }}
    />
  );
  return (
    <View className="gap-1">
      <View className="h-2.5 rounded-full bg-line">
        {theirs}
        {shared && mine}
      </View>
      {!shared && <View className="h-2.5 rounded-full bg-line">{mine}</View>}
    </View>
  );
});

interface Props {
  name: string;
  detail: string;
  gap: Gap;
  /** A partner shares the paddler's lane. */
  sameLane?: boolean;
}

export function LaneBar({
  name,
  detail,
  gap: { metres, seconds },
  sameLane = false,
}: Props): ReactNode {
  return (
    <View testID="lane" className={`${SURFACE} px-3 pb-2 pt-1`}>
      <AppText variant="tag" maxFontSizeMultiplier={1}>
        {name}
      </AppText>
      <View className="flex-row items-center gap-2">
        <AppText variant="small" tone="soft" maxFontSizeMultiplier={1} className="flex-1">
          {detail}
        </AppText>
        <AppText
          testID="gap-metres"
          variant="title"
          tone="brand"
          allowFontScaling={false}
        >{`${formatSigned(metres, 0)} m`}</AppText>
        <AppText variant="strong" tone="soft" allowFontScaling={false}>
          {seconds === null ? DASH : `${formatSigned(seconds, 1)} s`}
        </AppText>
      </View>
      <Lanes
        leadPct={Math.round((SPREAD_PCT * metres) / (Math.abs(metres) + HALF_SPREAD_M))}
        shared={sameLane}
      />
    </View>
  );
}
