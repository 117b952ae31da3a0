import { type ReactNode, useState } from 'react';
import { useApp, useSlice } from '../../hooks/useApp';
import { useMetricContext } from '../../hooks/useMetricContext';
import { chosenLayout } from '../../stores/layoutStore';
import { MetricSheet } from '../layouts/MetricSheet';
import { Measured } from '../ui/Measured';
import { Tile } from './Tile';
import { tileFrames } from './tileFrames';

export function TileGrid({ shape }: { shape: 'tall' | 'wide' }): ReactNode {
  const { layouts } = useApp();
  const { tiles } = useSlice('layouts', chosenLayout);
  const context = useMetricContext();
  const [held, setHeld] = useState<number | null>(null);
  return (
    <>
      <Measured className="flex-1">
        {(size) =>
          tileFrames(tiles.length, size, size.height < 260 ? 'wide' : shape).map((frame, index) => (
            <Tile
              key={index}
              metric={tiles[index]!}
              frame={frame}
              context={context}
              onLongPress={() => setHeld(index)}
            />
          ))
        }
      </Measured>
      {held !== null && (
        <MetricSheet
          chosen={tiles[held]}
          onChoose={(metric) => layouts.setTile(held, metric)}
          onClose={() => setHeld(null)}
        />
      )}
    </>
  );
}
