import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';

interface Props {
  /** What a screen reader calls the item. */
  name: string;
  index: number;
  count: number;
  fewest?: number;
  onSwap(index: number, other: number): void;
  onRemove(index: number): void;
}

export function OrderButtons({
  name,
  index,
  count,
  fewest = 0,
  onSwap,
  onRemove,
}: Props): ReactNode {
  return (
    <View className="flex-row">
      <IconButton
        icon={ArrowUp}
        tone="soft"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onSwap(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        tone="soft"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onSwap(index, index + 1)}
      />
      <IconButton
        icon={X}
        tone="soft"
        label={`Remove ${name}`}
        disabled={count <= fewest}
        onPress={() => onRemove(index)}
      />
    </View>
  );
}
