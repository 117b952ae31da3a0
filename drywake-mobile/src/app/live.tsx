import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveBoard } from '../components/live/LiveBoard';
import { Measured } from '../components/ui/Measured';

export default function LiveScreen(): ReactNode {
  return (
    <View role="main" className="flex-1 bg-page">
      <View className="absolute select-none p-2" style={useSafeAreaInsets()}>
        <Measured className="flex-1">{(size) => <LiveBoard {...size} />}</Measured>
      </View>
    </View>
  );
}
