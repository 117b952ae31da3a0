import { formatCount, type Race } from 'drywake-core';
import { RaceHeading } from 'drywake-mobile/components/race/RaceHeading';
import { AppText } from 'drywake-mobile/components/ui/AppText';
import { Button } from 'drywake-mobile/components/ui/Button';
import { Card } from 'drywake-mobile/components/ui/Card';
import { EmptyState } from 'drywake-mobile/components/ui/EmptyState';
import { Pending } from 'drywake-mobile/components/ui/Pending';
import { Screen } from 'drywake-mobile/components/ui/Screen';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useFresh } from '../../hooks/useFresh';
import { call } from '../../services/account.service';

function loadRaces(): Promise<Race[]> {
  return call((api) => api.races());
}

export default function RacesPage(): ReactNode {
  const races = useFresh(loadRaces);
  return (
    <Screen
      title="My races"
      actions={
        <Button
          label="New race"
          icon={Plus}
          className="mr-3"
          onPress={() => router.push('/race/new')}
        />
      }
    >
      {!races.value && <Pending of={races} />}
      {races.value?.length === 0 && (
        <EmptyState
          icon={Trophy}
          title="No races yet"
          detail="Create one and share its code. Paddlers join from the app."
        />
      )}
      {races.value?.map((race) => (
        <Pressable
          key={race.code}
          role="button"
          className="active:opacity-60"
          onPress={() => router.push(`/race/${race.code}`)}
        >
          <Card>
            <RaceHeading race={race} />
            <AppText variant="label">{`${race.code} · ${formatCount(race.entrants.length, 'entrant')}`}</AppText>
          </Card>
        </Pressable>
      ))}
    </Screen>
  );
}
