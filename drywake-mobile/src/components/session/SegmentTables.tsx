import {
  formatMetres,
  formatTenths,
  formatWhole,
  powerUnit,
  type Segment,
  type Series,
  type SessionSummary,
  splitsOf,
  STEP_KINDS,
  stepSegmentsOf,
} from 'drywake-core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { TableRow } from './TableRow';

interface Props {
  summary: SessionSummary;
  series: Series;
}

/** The averages for each step, if there was a workout, and for each 500 m. */
export const SegmentTables = memo(function SegmentTables({ summary, series }: Props): ReactNode {
  function table(
    title: string,
    first: string,
    segments: Segment[],
    nameOf: (segment: Segment, index: number) => string,
  ): ReactNode {
    const columns = { [first]: 6, Time: 6, Pace: 5.5, spm: 3.6, [powerUnit(summary)]: 4, bpm: 3.6 };
    return (
      <Card title={title} testID={title}>
        <View>
          <TableRow columns={columns} />
          {segments.map((segment, index) => (
            <TableRow
              key={index}
              columns={columns}
              cells={[
                nameOf(segment, index),
                formatTenths(segment.durationMs / 1000),
                formatTenths(segment.strokeCount > 0 || first !== 'Step' ? segment.paceS500 : null),
                ...[segment.rateSpm, segment.avgPowerW, segment.avgHr].map(formatWhole),
              ]}
            />
          ))}
        </View>
      </Card>
    );
  }

  return (
    <>
      {series.steps.length > 0 &&
        table(
          'Steps',
          'Step',
          stepSegmentsOf(series),
          ({ distanceM }, index) =>
            `${index + 1} ${STEP_KINDS[series.steps[index]!.kind]}\n${formatMetres(distanceM)} m`,
        )}
      {table(
        '500 m splits',
        'To',
        splitsOf(summary, series),
        ({ end }) => `${formatMetres(end.distanceM)} m`,
      )}
    </>
  );
});
