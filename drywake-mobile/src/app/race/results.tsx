import { formatMetres, formatTenths } from 'drywake-core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RaceHeading } from '../../components/race/RaceHeading';
import { Standings } from '../../components/race/Standings';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Stat } from '../../components/ui/Stat';
import { useApp, useSlice } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';

export default function ResultsScreen(): ReactNode {
  const app = useApp();
  const { race, connected } = useSlice('race', (state) => state);
  const userId = useSlice('status', (status) => status.userId);
  const mine = useSlice('live', ({ finished }) => finished?.summary);
  const isUnsent = useSlice('sync', ({ lateResults }) =>
    lateResults.some(({ code }) => code === mine?.raceId),
  );
  const leave = (): void => app.race.leave();
  useBackButton(leave);

  return (
    <Screen
      title="Results"
      footer={
        <Button label={mine ? 'Continue to summary' : 'Done'} className="flex-1" onPress={leave} />
      }
    >
      {!connected && (
        <Banner
          icon={CloudOff}
          title="Waiting for the server"
          detail={
            isUnsent
              ? 'Yours goes in as a late result once you are back online.'
              : 'The places below may be out of date.'
          }
        />
      )}
      {(race || mine) && (
        <Card>
          {race && <RaceHeading race={race} />}
          {mine && (
            <View className="flex-row flex-wrap gap-x-8">
              <Stat large label="Your time" value={formatTenths(mine.durationS)} />
              <Stat large label="Distance" value={formatMetres(mine.distanceM)} unit="m" />
            </View>
          )}
        </Card>
      )}
      {race && <Standings race={race} userId={userId} />}
    </Screen>
  );
}
