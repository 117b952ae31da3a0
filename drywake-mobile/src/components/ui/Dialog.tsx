import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  message: string;
  onDismiss?(): void;
  /** Its buttons. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: Props): ReactNode {
  return (
    <Overlay label={title} className="justify-center p-5" onDismiss={onDismiss}>
      <View className="max-h-full w-full max-w-sm gap-5 rounded-xl border border-line bg-card p-5">
        <ScrollView contentContainerStyle={{ gap: 8 }}>
          <AppText role="heading" variant="figure">
            {title}
          </AppText>
          <AppText tone="soft">{message}</AppText>
        </ScrollView>
        <View className="flex-row gap-3">{children}</View>
      </View>
    </Overlay>
  );
}
