import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  failed?: boolean;
  /** Its buttons. They drop under the text where there is no room beside it. */
  children?: ReactNode;
}

export function Banner({ icon, title, detail, failed, children }: Props): ReactNode {
  return (
    <View
      role={failed ? 'alert' : 'status'}
      className={`flex-row flex-wrap items-center justify-end gap-2 rounded-lg border p-2 ${failed ? 'border-danger bg-card' : 'border-tint bg-tint'}`}
    >
      <View
        className={`shrink grow flex-row items-center gap-3 px-2 py-1 ${detail ? 'basis-56' : 'basis-36'}`}
      >
        <Icon of={icon} tone={failed ? 'danger' : 'ink'} />
        <View className="flex-1">
          <AppText variant="label">{title}</AppText>
          {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}
