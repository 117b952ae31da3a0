import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';

const BARS_FROM_DBM = [-100, -80, -68, -56];

export function Signal({ rssi }: { rssi: number | null }): ReactNode {
  if (rssi === null) return null;
  return (
    <View className="items-end gap-1">
      <View className="flex-row items-end gap-0.5">
        {BARS_FROM_DBM.map((least, index) => (
          <View
            key={least}
            className={`w-1 rounded-full ${rssi >= least ? 'bg-brand' : 'bg-line'}`}
            style={{ height: 4 + index * 4 }}
          />
        ))}
      </View>
      <AppText variant="small" tone="soft">
        {`${rssi} dBm`.replace('-', '−')}
      </AppText>
    </View>
  );
}
