import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface Props {
  what: 'Page' | 'Session' | 'Workout' | 'Device';
  /** It is too early to say. */
  stillLoading?: boolean;
  onBack(): void;
}

export function NotFound({ what, stillLoading, onBack }: Props): ReactNode {
  return (
    <Screen title={what} onBack={onBack}>
      {stillLoading ? (
        <Skeleton />
      ) : (
        <EmptyState icon={Compass} title={`${what} not found`} detail="It may have been removed.">
          <Button label="Go back" variant="tinted" onPress={onBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
