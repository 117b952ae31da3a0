import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Tone } from './AppText';

export function Spinner({ tone = 'brand' }: { tone?: Tone }): ReactNode {
  return <ActivityIndicator aria-label="Working" color={useColors()[tone]} />;
}
