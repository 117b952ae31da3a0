import type { Machine } from 'drywake-core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSlice } from '../../hooks/useApp';
import { BalanceBar } from '../charts/BalanceBar';
import { ForceChart } from '../charts/ForceChart';
import { Legend } from '../charts/Legend';
import { TrendChart } from '../charts/TrendChart';
import { AppText } from '../ui/AppText';
import type { Size } from '../ui/Measured';

function LiveForce(size: Size): ReactNode {
  const curves = useSlice('live', ({ charts }) => charts)?.force();
  return curves && <ForceChart {...size} strokes={curves.latest} averages={curves.averages} />;
}

function LiveBalance(): ReactNode {
  const leftPct = useSlice('live', ({ view }) => {
    const exact = view?.figures.balanceLeftPct ?? null;
    return exact && Math.round(exact);
  });
  return <BalanceBar leftPct={leftPct} />;
}

function LiveTrend(size: Size): ReactNode {
  const trend = useSlice('live', ({ charts }) => charts)?.trend();
  return trend && <TrendChart {...size} {...trend} />;
}

function Unreported({ what }: { what: string }): ReactNode {
  return (
    <View className="flex-1 justify-center px-4 pb-2">
      <AppText
        variant="caption"
        tone="soft"
        className="text-center"
      >{`This machine does not report ${what}.`}</AppText>
    </View>
  );
}

export interface ChartPage {
  title: string;
  legend?: ReactNode;
  isReported: boolean;
  draw(size: Size): ReactNode;
}

export function chartPagesFor(machine: Machine | null | undefined): ChartPage[] {
  const { reportsForce = false, reportsSide = false, powerEstimated = false } = machine ?? {};
  return [
    {
      title: 'Force curve, N',
      legend: reportsSide && <Legend brand="Left" ink="Right" />,
      isReported: reportsForce,
      draw: (size) => (reportsForce ? <LiveForce {...size} /> : <Unreported what="force" />),
    },
    {
      title: 'Power balance',
      isReported: reportsSide,
      draw: () => (reportsSide ? <LiveBalance /> : <Unreported what="which side a stroke is on" />),
    },
    {
      title: 'Trend',
      legend: <Legend brand={powerEstimated ? 'Est. power, W' : 'Power, W'} ink="Heart, bpm" />,
      isReported: true,
      draw: (size) => <LiveTrend {...size} />,
    },
  ];
}
