import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Row } from '../../stores/rowStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface Props extends Partial<Pick<Row<unknown>, 'state' | 'reason'>> {
  onRetry(): void;
}

/** Why a row has not gone up, at the foot of its card. */
export function SyncFailure({ state, reason, onRetry }: Props): ReactNode {
  if (!reason) return null;
  return (
    <View className="flex-row items-center gap-2 border-t border-line pl-4 pr-1">
      <AppText
        variant="caption"
        tone={state === 'failed' ? 'danger' : 'soft'}
        className="flex-1 py-2"
      >
        {reason}
      </AppText>
      <Button label="Retry" variant="quiet" onPress={onRetry} />
    </View>
  );
}
