import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoWorkouts({ onCreate }: { onCreate(): void }): ReactNode {
  return (
    <EmptyState
      icon={Timer}
      title="No workouts yet — create one"
      detail="Build intervals by time, distance or strokes."
    >
      <Button label="Create workout" icon={Plus} onPress={onCreate} />
    </EmptyState>
  );
}
