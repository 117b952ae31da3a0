import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { NoWorkouts } from '../../components/workouts/NoWorkouts';
import { WorkoutCard } from '../../components/workouts/WorkoutCard';
import { useWorkouts } from '../../hooks/useWorkouts';

export default function WorkoutsScreen(): ReactNode {
  const rows = useWorkouts();
  const create = (): void => router.push('/workout/new');
  return (
    <Screen
      title="Workouts"
      aboveTabs
      footer={
        rows?.length ? (
          <Button label="Create workout" icon={Plus} className="flex-1" onPress={create} />
        ) : null
      }
    >
      {!rows && <Skeleton />}
      {rows?.length === 0 && <NoWorkouts onCreate={create} />}
      {rows?.map((row) => (
        <WorkoutCard
          key={row.slot}
          row={row}
          onEdit={() => router.push(`/workout/${row.item.id}`)}
        />
      ))}
    </Screen>
  );
}
