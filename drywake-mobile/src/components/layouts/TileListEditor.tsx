import { MAX_TILES, METRIC_KEYS, type MetricKey, METRICS, MIN_TILES } from 'drywake-core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { withTile } from '../../services/layout.service';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { OrderButtons } from '../ui/OrderButtons';
import { RowGroup } from '../ui/RowGroup';
import { MetricSheet } from './MetricSheet';

interface Props {
  tiles: MetricKey[];
  onChange(tiles: MetricKey[]): void;
}

export function TileListEditor({ tiles, onChange }: Props): ReactNode {
  const [open, setOpen] = useState<number | null>(null);
  const isAdding = open === tiles.length;
  return (
    <>
      <RowGroup title={`${MIN_TILES} to ${MAX_TILES} tiles. The first is the largest`}>
        {tiles.map((metric, index) => (
          <View key={metric} className="flex-row items-center">
            <View className="flex-1">
              <ListRow
                title={METRICS[metric].label}
                trailing={null}
                onPress={() => setOpen(index)}
              />
            </View>
            <OrderButtons
              name={METRICS[metric].label}
              index={index}
              count={tiles.length}
              fewest={MIN_TILES}
              onSwap={(_, other) => onChange(withTile(tiles, other, metric))}
              onRemove={() => onChange(tiles.filter((each) => each !== metric))}
            />
          </View>
        ))}
      </RowGroup>
      <Button
        label="Add tile"
        icon={Plus}
        variant="outline"
        disabled={tiles.length >= MAX_TILES}
        onPress={() => setOpen(tiles.length)}
      />
      {open !== null && (
        <MetricSheet
          chosen={tiles[open]}
          offered={METRIC_KEYS.filter((metric) => !isAdding || !tiles.includes(metric))}
          onChoose={(metric) =>
            onChange(isAdding ? [...tiles, metric] : withTile(tiles, open, metric))
          }
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
