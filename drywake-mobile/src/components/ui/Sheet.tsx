import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { GUTTER } from './Screen';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} className="justify-end" onDismiss={onClose}>
      <View
        className="max-h-[85%] w-full max-w-xl rounded-t-xl border border-b-0 border-line bg-page"
        style={{ paddingBottom: bottom }}
      >
        <View className="flex-row items-center py-2 pl-5 pr-2">
          <AppText role="heading" variant="heading" className="flex-1">
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[GUTTER, { gap: 16 }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
