import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSlice } from '../../hooks/useApp';
import { hasRadioProblem, RadioBanner } from '../devices/RadioBanner';
import { StorageBanner } from '../logbook/StorageBanner';
import type { Size } from '../ui/Measured';
import { Challenge } from './Challenge';
import { ChartDeck } from './ChartDeck';
import { LiveControls } from './LiveControls';
import { PhaseBar } from './PhaseBar';
import { TileGrid } from './TileGrid';

const TABLET_DP = 560;

/** Arranges Live for the room it has. Nothing scrolls, so on a phone a banner takes the chart's place. */
export function LiveBoard({ width, height }: Size): ReactNode {
  const radioFails = useSlice('link', ({ radio }) => hasRadioProblem(radio));
  const storageFails = useSlice('status', ({ storageFailing }) => storageFailing);
  const isWide = width > height;
  const isTablet = Math.min(width, height) >= TABLET_DP;
  const charts = (
    <>
      <RadioBanner brief />
      <StorageBanner brief />
      {(isTablet || !(radioFails || storageFails)) && (
        <ChartDeck spread={isTablet ? (isWide ? 'stacked' : 'sideBySide') : 'one'} />
      )}
    </>
  );

  return (
    <View className={`flex-1 gap-2 ${isWide ? 'flex-row' : ''}`}>
      {isWide && <TileGrid shape="wide" />}
      <View className="gap-2" style={isWide ? { width: Math.max(280, width * 0.36) } : { height }}>
        <PhaseBar />
        <Challenge />
        {!isWide && (
          <View style={{ flex: 2.6 }}>
            <TileGrid shape="tall" />
          </View>
        )}
        {charts}
        <View className="mt-auto">
          <LiveControls />
        </View>
      </View>
    </View>
  );
}
