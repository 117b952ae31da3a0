import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { Loaded } from '../../hooks/useLoaded';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Stands where something is still loading, or has failed to. */
export function Pending({ of: { error, retry } }: { of: Loaded<unknown> }): ReactNode {
  if (!error) return <Skeleton />;
  return (
    <EmptyState icon={CloudOff} title="Could not load this" detail={error}>
      <Button label="Try again" variant="tinted" onPress={retry} />
    </EmptyState>
  );
}
