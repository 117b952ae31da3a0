import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Tone } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
  busy?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled, busy }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-30' : ''}`}
    >
      {busy ? <Spinner /> : <Icon of={icon} tone={tone} size={22} />}
    </Pressable>
  );
}
