import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { SURFACE } from './Card';

/** Rows on one card, with a hairline between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="label" tone="soft">
          {title}
        </AppText>
      )}
      <View className={`${SURFACE} overflow-hidden`}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} className={`border-line ${index > 0 ? 'border-t' : ''}`}>
              {row}
            </View>
          ))}
      </View>
    </View>
  );
}
