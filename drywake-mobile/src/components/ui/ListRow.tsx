import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** Makes the row one of a set of choices. */
  chosen?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  trailing,
  chosen,
  disabled,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-md bg-tint">
          <Icon of={icon} tone="brand" />
        </View>
      )}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="soft">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
      {chosen !== undefined && (
        <View className="w-5">{chosen && <Icon of={Check} tone="brand" />}</View>
      )}
      {trailing === undefined && chosen === undefined && <Icon of={ChevronRight} tone="soft" />}
    </Pressable>
  );
}
