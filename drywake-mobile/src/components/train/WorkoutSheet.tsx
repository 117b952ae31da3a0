import { describeWorkout } from 'drywake-core';
import type { ReactNode } from 'react';
import { useWorkouts } from '../../hooks/useWorkouts';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { NoWorkouts } from '../workouts/NoWorkouts';

interface Props {
  chosenId: string | undefined;
  onChoose(id: string): void;
  onCreate(): void;
  onClose(): void;
}

export function WorkoutSheet({ chosenId, onChoose, onCreate, onClose }: Props): ReactNode {
  const rows = useWorkouts() ?? [];
  function closeAnd(next: () => void): void {
    onClose();
    next();
  }
  return (
    <Sheet title="Pick workout" onClose={onClose}>
      {rows.length === 0 ? (
        <NoWorkouts onCreate={() => closeAnd(onCreate)} />
      ) : (
        <RowGroup>
          {rows.map(({ item: { id, name, items } }) => (
            <ListRow
              key={id}
              title={name}
              detail={describeWorkout(items)}
              chosen={id === chosenId}
              onPress={() => closeAnd(() => onChoose(id))}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
