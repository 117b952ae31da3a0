import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApp, useSlice } from '../../hooks/useApp';
import { chosenLayout } from '../../stores/layoutStore';
import { hasRadioProblem, RadioBanner } from '../devices/RadioBanner';
import { MetricSheet } from '../layouts/MetricSheet';
import { StorageBanner } from '../logbook/StorageBanner';
import type { Size } from '../ui/Measured';
import { Challenge } from './Challenge';
import { ChartDeck } from './ChartDeck';
import { LiveControls } from './LiveControls';
import { PhaseBar } from './PhaseBar';
import { TileGrid } from './TileGrid';

const TABLET_DP = 560;

/** Lays out Live within `width` and `height`. It never scrolls, so on a phone a banner replaces the chart. */
export function LiveBoard({ width, height }: Size): ReactNode {
  const { layouts } = useApp();
  const { tiles } = useSlice('layouts', chosenLayout);
  const hasRadioError = useSlice('link', ({ radio }) => hasRadioProblem(radio));
  const hasStorageError = useSlice('status', ({ storageFailing }) => storageFailing);
  // TileGrid remounts on rotation, so the state of its sheet is kept here.
  const [editedTileIndex, setEditedTileIndex] = useState<number | null>(null);
  const isWide = width > height;
  const isTablet = Math.min(width, height) >= TABLET_DP;
  const isChartVisible = isTablet || !(hasRadioError || hasStorageError);
  const tabletChartLayout = isWide ? 'stacked' : 'sideBySide';

  return (
    <View className={`flex-1 gap-2 ${isWide ? 'flex-row' : ''}`}>
      {isWide && <TileGrid shape="wide" onTileLongPress={setEditedTileIndex} />}
      <View className="gap-2" style={isWide ? { width: Math.max(280, width * 0.36) } : { height }}>
        <PhaseBar />
        <Challenge />
        {!isWide && (
          <View style={{ flex: 2.6 }}>
            <TileGrid shape="tall" onTileLongPress={setEditedTileIndex} />
          </View>
        )}
        <RadioBanner brief />
        <StorageBanner brief />
        {isChartVisible && <ChartDeck spread={isTablet ? tabletChartLayout : 'one'} />}
        <View className="mt-auto">
          <LiveControls />
        </View>
      </View>
      {editedTileIndex !== null && (
        <MetricSheet
          chosen={tiles[editedTileIndex]}
          onChoose={(metric) => layouts.setTile(editedTileIndex, metric)}
          onClose={() => setEditedTileIndex(null)}
        />
      )}
    </View>
  );
}
