import {
  formatMetres,
  formatTenths,
  formatWhole,
  type RollingFigures,
  type Series,
  type SessionSummary,
  strokeNear,
} from 'drywake-core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useCurveAverages } from '../../hooks/useCurveAverages';
import { ForceChart } from '../charts/ForceChart';
import { Legend } from '../charts/Legend';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Measured, type Size } from '../ui/Measured';
import { TraceChart } from './TraceChart';
import { tracesOf } from './traces';

const SIDE_NAMES = { L: ' · left', R: ' · right', none: '' };

function Panel({
  title,
  reading,
  children,
}: {
  title: string;
  reading: string;
  children(size: Size): ReactNode;
}): ReactNode {
  return (
    <View className="shrink grow basis-80">
      <View className="flex-row justify-between">
        <AppText variant="label" tone="soft">
          {title}
        </AppText>
        <AppText variant="label">{reading}</AppText>
      </View>
      <Measured className="h-24 md:h-36">{children}</Measured>
    </View>
  );
}

interface Props {
  summary: SessionSummary;
  series: Series;
  rolling: RollingFigures;
}

/** Each measure over time, with one cursor that picks a stroke and shows its force curve. */
export const SessionCharts = memo(function SessionCharts({
  summary,
  series,
  rolling,
}: Props): ReactNode {
  const { strokes } = series;
  const traces = useMemo(() => tracesOf(summary, series, rolling), [summary, series, rolling]);
  const averages = useCurveAverages(series);
  const [index, setIndex] = useState(Math.floor(strokes.length / 2));
  const stroke = strokes[index];
  if (!stroke) return null;
  const curve = { side: stroke.side, points: series.curveAt(index) };

  return (
    <>
      <Card>
        <View className="-m-2 mb-0 flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            label="Previous stroke"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <View testID="cursor" className="flex-1 items-center">
            <AppText variant="strong">{`Stroke ${formatWhole(stroke.seq)}${SIDE_NAMES[stroke.side]}`}</AppText>
            <AppText
              variant="caption"
              tone="soft"
            >{`${formatTenths(stroke.tMs / 1000)} · ${formatMetres(stroke.distanceM)} m`}</AppText>
          </View>
          <IconButton
            icon={ChevronRight}
            label="Next stroke"
            disabled={index === strokes.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
        <View className="select-none flex-row flex-wrap gap-x-6 gap-y-3">
          {traces.map((trace) => (
            <Panel
              key={trace.title}
              title={trace.title}
              reading={`${trace.textAt(index)} ${trace.unit}`}
            >
              {(size) => (
                <TraceChart
                  {...size}
                  trace={trace}
                  durationS={summary.durationS}
                  cursorS={stroke.tMs / 1000}
                  onCursor={(seconds) => setIndex(strokeNear(strokes, seconds * 1000))}
                />
              )}
            </Panel>
          ))}
          {(curve.points.length > 0 || averages.length > 0) && (
            <Panel
              title="Force over the drive"
              reading={`Peak ${formatWhole(stroke.peakForceN)} N`}
            >
              {(size) => (
                <ForceChart
                  {...size}
                  strokes={[curve]}
                  averages={averages.filter(({ side }) => side === stroke.side)}
                />
              )}
            </Panel>
          )}
        </View>
      </Card>
      {averages.length > 0 && (
        <Card title="Average force curve, N">
          {averages.some(({ side }) => side !== 'none') && <Legend brand="Left" ink="Right" />}
          <Measured className="h-40">
            {(size) => <ForceChart {...size} strokes={averages} averages={[]} />}
          </Measured>
        </Card>
      )}
    </>
  );
});
