import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { NotFound } from '../../components/ui/NotFound';
import { WorkoutEditor } from '../../components/workouts/WorkoutEditor';
import { useRows } from '../../hooks/useRows';
import { goBack } from '../../utils/navigation';

export default function WorkoutScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rows = useRows('workouts');
  const stored = rows?.find(({ item }) => item.id === id)?.item;
  // Once open, the editor stays, even if a sync deletes its workout meanwhile.
  const [workout, setWorkout] = useState(stored);
  if (stored && !workout) setWorkout(stored);
  if (!workout && id !== 'new')
    return <NotFound what="Workout" stillLoading={!rows} onBack={goBack} />;
  return <WorkoutEditor workout={workout} />;
}
