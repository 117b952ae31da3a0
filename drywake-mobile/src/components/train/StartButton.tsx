import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSlice } from '../../hooks/useApp';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function StartButton({ busy, onPress }: { busy: boolean; onPress(): void }): ReactNode {
  const isConnected = useSlice('link', ({ connected }) => connected.ergometer);
  return (
    <View className="flex-1 gap-2">
      {!isConnected && (
        <AppText variant="caption" tone="soft" className="text-center">
          Connect your ergometer to start
        </AppText>
      )}
      <Button label="Start" icon={Play} disabled={!isConnected} busy={busy} onPress={onPress} />
    </View>
  );
}
