import { describeWorkout, type Workout } from 'drywake-core';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useTask } from '../../hooks/useTask';
import type { Row } from '../../stores/rowStore';
import { SyncFailure } from '../logbook/SyncFailure';
import { SURFACE } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function WorkoutCard({
  row: { item, state, reason },
  onEdit,
}: {
  row: Row<Workout>;
  onEdit(): void;
}): ReactNode {
  const { workouts } = useApp();
  const { confirm } = useFeedback();
  const duplicate = useTask(() => workouts.duplicate(item));
  const retry = useTask(() => workouts.retry(item.id));
  const remove = useTask(async () => {
    const question = {
      title: `Delete “${item.name}”?`,
      message: 'Sessions that followed it stay in your logbook.',
      yes: 'Delete',
      destructive: true,
    };
    if (await confirm(question)) await workouts.remove(item.id);
  });
  return (
    <View testID="workout" className={SURFACE}>
      <View className="flex-row items-center pr-1">
        <View className="flex-1">
          <ListRow
            title={item.name}
            detail={describeWorkout(item.items)}
            trailing={null}
            onPress={onEdit}
          />
        </View>
        <IconButton
          icon={Copy}
          tone="soft"
          label={`Duplicate ${item.name}`}
          onPress={duplicate.run}
        />
        <IconButton icon={Trash} tone="soft" label={`Delete ${item.name}`} onPress={remove.run} />
      </View>
      <SyncFailure state={state} reason={reason} onRetry={retry.run} />
    </View>
  );
}
