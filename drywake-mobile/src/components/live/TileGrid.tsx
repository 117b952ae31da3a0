import type { ReactNode } from 'react';
import { useSlice } from '../../hooks/useApp';
import { useMetricContext } from '../../hooks/useMetricContext';
import { chosenLayout } from '../../stores/layoutStore';
import { Measured, type Size } from '../ui/Measured';
import { Tile } from './Tile';
import { tileFrames } from './tileFrames';

/** Below this height the grid uses the `wide` shape, which has fewer rows. */
const MIN_TALL_HEIGHT_DP = 260;

interface Props {
  shape: 'tall' | 'wide';
  onTileLongPress(tileIndex: number): void;
}

export function TileGrid({ shape, onTileLongPress }: Props): ReactNode {
  const { tiles } = useSlice('layouts', chosenLayout);
  const context = useMetricContext();

  function renderTiles(size: Size): ReactNode {
    const frames = tileFrames(
      tiles.length,
      size,
      size.height < MIN_TALL_HEIGHT_DP ? 'wide' : shape,
    );
    return frames.map((frame, index) => (
      <Tile
        key={index}
        metric={tiles[index]!}
        frame={frame}
        context={context}
        onLongPress={() => onTileLongPress(index)}
      />
    ));
  }

  return <Measured className="flex-1">{renderTiles}</Measured>;
}
