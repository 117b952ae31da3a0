import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';

/** Titles, each with its share of the width. */
export type Columns = Record<string, number>;

/** Without `cells` it is the table's head. */
export function TableRow({ columns, cells }: { columns: Columns; cells?: string[] }): ReactNode {
  const texts = Object.keys(columns).map((title, index) =>
    cells ? `${title} ${cells[index]}` : title,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={texts.join(', ')}
      className={`flex-row items-center border-line py-2 ${cells ? 'border-t' : ''}`}
    >
      {Object.entries(columns).map(([title, flex], index) => (
        <AppText
          key={title}
          variant={cells ? 'caption' : 'tag'}
          tone={cells ? 'ink' : 'soft'}
          maxFontSizeMultiplier={1.15}
          className={index > 0 ? 'text-right' : ''}
          style={{ flex }}
        >
          {cells?.[index] ?? title}
        </AppText>
      ))}
    </View>
  );
}
