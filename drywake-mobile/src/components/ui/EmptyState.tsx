import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-8">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-tint">
        <Icon of={icon} tone="brand" size={28} />
      </View>
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText tone="soft" className="max-w-sm text-center">
          {detail}
        </AppText>
      )}
      <View className="min-w-44 gap-2 pt-1">{children}</View>
    </View>
  );
}
