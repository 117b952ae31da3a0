import { RaceHeading } from 'drywake-mobile/components/race/RaceHeading';
import { Standings } from 'drywake-mobile/components/race/Standings';
import { AppText } from 'drywake-mobile/components/ui/AppText';
import { Banner } from 'drywake-mobile/components/ui/Banner';
import { Card } from 'drywake-mobile/components/ui/Card';
import { Pending } from 'drywake-mobile/components/ui/Pending';
import { Screen } from 'drywake-mobile/components/ui/Screen';
import { goBack } from 'drywake-mobile/utils/navigation';
import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useLiveRace } from '../../hooks/useLiveRace';
import { useAccount } from '../../stores/accountStore';

export default function RacePage(): ReactNode {
  const live = useLiveRace(useLocalSearchParams<{ code: string }>().code);
  const userId = useAccount(({ grant }) => grant?.profile.userId ?? null);
  const race = live.value;
  return (
    <Screen title="Race" onBack={goBack}>
      {race ? (
        <>
          {live.isCutOff && (
            <Banner
              icon={CloudOff}
              title="No live updates"
              detail="The standings may be out of date."
            />
          )}
          <Card>
            <RaceHeading race={race} />
            <View className="items-center gap-2 rounded-md bg-tint py-6">
              <Text
                testID="race-code"
                selectable
                className="font-strong text-5xl tracking-widest text-ink md:text-8xl"
              >
                {race.code}
              </Text>
              <AppText variant="caption">In the app: Train, then Join a race</AppText>
            </View>
          </Card>
          <Standings race={race} userId={userId} />
        </>
      ) : (
        <Pending of={live} />
      )}
    </Screen>
  );
}
