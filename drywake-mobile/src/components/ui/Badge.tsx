import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  plain: { box: 'border-line', tone: 'soft' },
  tinted: { box: 'border-tint bg-tint', tone: 'ink' },
  solid: { box: 'border-brand bg-brand', tone: 'onBrand' },
  failed: { box: 'border-danger', tone: 'danger' },
} as const;

export interface BadgeProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
}

export function Badge({ label, variant = 'plain', icon }: BadgeProps): ReactNode {
  const { box, tone } = VARIANTS[variant];
  return (
    <View className={`flex-row items-center gap-1 rounded-full border px-2 py-1 ${box}`}>
      {icon && <Icon of={icon} tone={tone} size={14} />}
      <AppText variant="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
