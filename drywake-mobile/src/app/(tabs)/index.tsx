import { describeWorkout } from 'drywake-core';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import { LinkRows } from '../../components/devices/LinkRows';
import { RadioBanner } from '../../components/devices/RadioBanner';
import { StorageBanner } from '../../components/logbook/StorageBanner';
import { StartButton } from '../../components/train/StartButton';
import { WorkoutSheet } from '../../components/train/WorkoutSheet';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { useApp } from '../../hooks/useApp';
import { useRows } from '../../hooks/useRows';
import { useTask } from '../../hooks/useTask';

export default function TrainScreen(): ReactNode {
  const { recorder } = useApp();
  const [workoutId, setWorkoutId] = useState<string>();
  const [isPicking, setPicking] = useState(false);
  const workout = useRows('workouts')?.find(({ item }) => item.id === workoutId)?.item;
  const start = useTask(() => recorder.start({ workout }));

  return (
    <Screen title="Train" aboveTabs footer={<StartButton busy={start.busy} onPress={start.run} />}>
      <StorageBanner />
      <RadioBanner />
      <LinkRows onPress={() => router.push('/connect')} />
      <RowGroup title="Session">
        <ListRow
          icon={Gauge}
          title="Just row"
          detail="No target. Finish when you like"
          chosen={!workout}
          onPress={() => setWorkoutId(undefined)}
        />
        <ListRow
          icon={Timer}
          title="Pick workout"
          detail={
            workout
              ? `${workout.name}\n${describeWorkout(workout.items)}`
              : 'Intervals that you have saved'
          }
          chosen={Boolean(workout)}
          onPress={() => setPicking(true)}
        />
        <ListRow
          icon={Swords}
          title="Virtual opponent"
          detail="A pace, a power or a past session"
          onPress={() => router.push('/opponent')}
        />
      </RowGroup>
      <RowGroup title="Online">
        <ListRow
          icon={Trophy}
          title="Join a race"
          detail="With a code from its organiser"
          onPress={() => router.push('/race/join')}
        />
      </RowGroup>
      {isPicking && (
        <WorkoutSheet
          chosenId={workoutId}
          onChoose={setWorkoutId}
          onCreate={() => router.push('/workout/new')}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
