import {
  formatBalance,
  formatMetres,
  formatStart,
  formatTenths,
  formatWhole,
  headlinePace,
  powerUnit,
  type SessionSummary,
  SPORT_NAMES,
} from 'drywake-core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Stat } from '../ui/Stat';

const CELL = 'w-1/3 md:w-1/4';

export function SessionTotals({ summary }: { summary: SessionSummary }): ReactNode {
  const pace = headlinePace(summary);
  return (
    <Card testID="session-totals">
      <View>
        <AppText variant="label">{formatStart(summary)}</AppText>
        <AppText variant="caption" tone="soft">
          {[SPORT_NAMES[summary.sport], summary.machineName].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2 border-b border-line pb-3">
        <Stat large label="Distance" value={formatMetres(summary.distanceM)} unit="m" />
        <Stat large label="Time" value={formatTenths(summary.durationS)} />
      </View>
      <View className="flex-row flex-wrap gap-y-3">
        <Stat label={pace.label} value={formatTenths(pace.paceS500)} className={CELL} />
        <Stat
          label="Avg rate"
          value={formatWhole(summary.avgSpmStrokes)}
          unit="spm"
          className={CELL}
        />
        <Stat
          label="Avg power"
          value={formatWhole(summary.avgPowerW)}
          unit={powerUnit(summary)}
          className={CELL}
        />
        <Stat
          label="Avg heart rate"
          value={formatWhole(summary.avgHr)}
          unit="bpm"
          className={CELL}
        />
        <Stat label="Calories" value={formatWhole(summary.kcal)} unit="kcal" className={CELL} />
        <Stat label="Strokes" value={formatWhole(summary.strokeCount)} className={CELL} />
        <Stat
          label="Balance"
          value={formatBalance(summary.balanceLeftPct)}
          unit="L:R"
          className={CELL}
        />
      </View>
    </Card>
  );
}
