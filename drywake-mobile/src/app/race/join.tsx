import { zodResolver } from '@hookform/resolvers/zod';
import { type Race, raceCodeField, raceWatchSchema } from 'drywake-core';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { RaceHeading } from '../../components/race/RaceHeading';
import { Standings } from '../../components/race/Standings';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { FormField } from '../../components/ui/FormField';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { useApp, useSlice } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { displayNameOf } from '../../stores/accountStore';
import { NEEDS_ACCOUNT } from '../../utils/errors';
import { goBack } from '../../utils/navigation';

export default function JoinRaceScreen(): ReactNode {
  const app = useApp();
  const { userId, online } = useSlice('status', (status) => status);
  const name = useSlice('account', displayNameOf);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(raceWatchSchema),
    defaultValues: { code: '' },
  });
  const typedCode = raceCodeField.safeParse(useWatch({ control, name: 'code' })).data;
  const [found, setFound] = useState<Race>();
  const race = found?.code === typedCode ? found : undefined;
  const next = useTask(
    (code: string) => (race ? app.race.join(code) : app.race.find(code).then(setFound)),
    'inPlace',
  );
  const submit = (): Promise<void> => handleSubmit(({ code }) => next.run(code))();

  if (!userId || !online) {
    return (
      <Screen title="Join a race" onBack={goBack}>
        <EmptyState
          icon={CloudOff}
          title={NEEDS_ACCOUNT}
          detail={userId ? 'You are offline.' : 'Races need an account, which is free.'}
        >
          {!userId && <Button label="Sign in" onPress={() => router.push('/sign-in')} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Join a race"
      onBack={goBack}
      footer={
        <Button
          label={race ? 'Join' : 'Find race'}
          className="flex-1"
          busy={next.busy}
          onPress={submit}
        />
      }
    >
      <FormField
        control={control}
        name="code"
        label="Race code"
        hint="Six characters, from whoever created the race in the web panel"
        autoCapitalize="characters"
        autoCorrect={false}
        error={next.error}
        onSubmitEditing={submit}
      />
      {race && (
        <>
          <Card>
            <RaceHeading race={race} />
          </Card>
          <RowGroup>
            <ListRow
              icon={User}
              title={name}
              detail="The name that others will see"
              onPress={() => router.push('/paddler')}
            />
          </RowGroup>
          <Standings race={race} userId={userId} />
        </>
      )}
    </Screen>
  );
}
