import { METRICS } from 'drywake-core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApp, useSlice } from '../../hooks/useApp';
import { chosenLayout } from '../../stores/layoutStore';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface Props {
  onChosen?(): void;
  onEdit?(id: string): void;
}

export function LayoutChoices({ onChosen, onEdit }: Props): ReactNode {
  const { layouts } = useApp();
  const state = useSlice('layouts', (all) => all);
  return (
    <RowGroup>
      {state.all.map(({ id, name, tiles }) => (
        <View key={id} className="flex-row items-center">
          <View className="flex-1">
            <ListRow
              title={name}
              detail={tiles.map((metric) => METRICS[metric].label).join(', ')}
              chosen={id === chosenLayout(state).id}
              onPress={() => {
                layouts.choose(id);
                onChosen?.();
              }}
            />
          </View>
          {onEdit && (
            <IconButton
              icon={Pencil}
              tone="soft"
              label={`Edit ${name}`}
              onPress={() => onEdit(id)}
            />
          )}
        </View>
      ))}
    </RowGroup>
  );
}
