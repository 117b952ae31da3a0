import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { box: 'bg-brand', tone: 'onBrand' },
  tinted: { box: 'bg-tint', tone: 'ink' },
  outline: { box: 'border border-line bg-card', tone: 'ink' },
  quiet: { box: '', tone: 'brand' },
  destructive: { box: 'bg-danger', tone: 'onBrand' },
  cautious: { box: 'border border-line bg-card', tone: 'danger' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  className = '',
}: Props): ReactNode {
  const { box, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-3 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon of={icon} tone={tone} />}
      <AppText variant="strong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
