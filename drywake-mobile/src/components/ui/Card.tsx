import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText } from './AppText';

export const SURFACE = 'rounded-lg border border-line bg-card';

interface Props extends ViewProps {
  title?: string;
}

export function Card({ title, className = '', children, ...rest }: Props): ReactNode {
  return (
    <View className={`${SURFACE} gap-3 p-4 ${className}`} {...rest}>
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="strong">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
