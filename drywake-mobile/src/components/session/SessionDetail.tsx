import { FlashList } from '@shopify/flash-list';
import {
  formatMetres,
  formatTenths,
  formatWhole,
  powerUnit,
  rollingFigures,
  type Series,
  type SessionSummary,
  type StrokeRow,
} from 'drywake-core';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Loaded } from '../../hooks/useLoaded';
import { Pending } from '../ui/Pending';
import { GUTTER } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { SegmentTables } from './SegmentTables';
import { SessionCharts } from './SessionCharts';
import { SessionTotals } from './SessionTotals';
import { TableRow } from './TableRow';
import { ZoneTimes } from './ZoneTimes';

const PARTS = { charts: 'Charts', splits: 'Splits', strokes: 'Strokes' };

interface Props {
  summary: SessionSummary;
  series: Loaded<Series>;

  /** Goes under the totals. */
  children: ReactNode;
}

export function SessionDetail({ summary, series: loaded, children }: Props): ReactNode {
  const [part, setPart] = useState<keyof typeof PARTS>('charts');
  const series = loaded.value;
  const rolling = useMemo(
    () => series && rollingFigures(series, summary.wholeMetres),
    [series, summary.wholeMetres],
  );
  const columns = {
    Stroke: 5.6,
    Time: 6.2,
    m: 5,
    Pace: 5,
    spm: 3.2,
    [powerUnit(summary)]: 3.8,
    bpm: 3.2,
  };

  function cellsOf(
    { seq, side, tMs, distanceM, powerW, hrBpm }: StrokeRow,
    index: number,
  ): string[] {
    return [
      side === 'none' ? `${seq}` : `${seq} ${side}`,
      formatTenths(tMs / 1000),
      formatMetres(distanceM),
      formatTenths(rolling?.paceS500[index] ?? null),
      ...[rolling?.rateSpm[index] ?? null, powerW, hrBpm].map(formatWhole),
    ];
  }

  const header = (
    <View className="gap-4">
      <SessionTotals summary={summary} />
      {children}
      {series && rolling ? (
        <>
          <Segmented label="Show" options={PARTS} value={part} onChange={setPart} />
          {part === 'charts' && (
            <SessionCharts summary={summary} series={series} rolling={rolling} />
          )}
          {part === 'charts' && <ZoneTimes heartRate={series.heartRate} maxHr={summary.maxHr} />}
          {part === 'splits' && <SegmentTables summary={summary} series={series} />}
          {part === 'strokes' && <TableRow columns={columns} />}
        </>
      ) : (
        <Pending of={loaded} />
      )}
    </View>
  );

  return (
    <FlashList
      data={part === 'strokes' ? series?.strokes : undefined}
      renderItem={({ item, index }) => <TableRow columns={columns} cells={cellsOf(item, index)} />}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={GUTTER}
    />
  );
}
