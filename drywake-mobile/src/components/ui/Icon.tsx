import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Tone } from './AppText';

interface Props {
  of: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ of: Glyph, tone = 'ink', size = 20 }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[tone]} size={size} />
    </View>
  );
}
