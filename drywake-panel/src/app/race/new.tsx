import { zodResolver } from '@hookform/resolvers/zod';
import { formatInstant, type NewRace, type RaceDraft, raceForm } from 'drywake-core';
import { Button } from 'drywake-mobile/components/ui/Button';
import { FieldError } from 'drywake-mobile/components/ui/FieldError';
import { FormField } from 'drywake-mobile/components/ui/FormField';
import { Screen } from 'drywake-mobile/components/ui/Screen';
import { Segmented } from 'drywake-mobile/components/ui/Segmented';
import { useTask } from 'drywake-mobile/hooks/useTask';
import { goBack } from 'drywake-mobile/utils/navigation';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { call } from '../../services/account.service';

const KINDS = { distance: 'Over a distance', time: 'For a time' };
const AMOUNTS = {
  distance: { label: 'Metres', usual: '1000' },
  time: { label: 'Minutes and seconds', usual: '4:00' },
};
const USUAL_LEAD_MS = 15 * 60_000;

function newDraft(): RaceDraft {
  const startMs = Date.now() + USUAL_LEAD_MS;
  return {
    title: '',
    kind: 'distance',
    value: AMOUNTS.distance.usual,
    date: formatInstant(startMs, 'YYYY-MM-DD'),
    time: formatInstant(startMs, 'HH:mm'),
  };
}

export default function NewRacePage(): ReactNode {
  const [defaultValues] = useState(newDraft);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(raceForm),
    defaultValues,
  });
  const kind = useWatch({ control, name: 'kind' });
  const create = useTask(async (race: NewRace) => {
    router.replace(`/race/${(await call((api) => api.createRace(race))).code}`);
  }, 'inPlace');
  const submit = (): Promise<void> => handleSubmit((race) => create.run(race))();
  const field = { control, onSubmitEditing: submit };

  function changeKind(next: RaceDraft['kind']): void {
    if (next !== kind) setValue('value', AMOUNTS[next].usual);
    setValue('kind', next);
  }

  return (
    <Screen title="New race" onBack={goBack}>
      <FormField {...field} name="title" label="Title" />
      <Segmented label="Kind" options={KINDS} value={kind} onChange={changeKind} />
      <FormField {...field} name="value" label={AMOUNTS[kind].label} />
      <View className="flex-row gap-3">
        <FormField
          {...field}
          name="date"
          label="Date"
          hint="Year, month and day"
          className="flex-1"
        />
        <FormField
          {...field}
          name="time"
          label="Start time"
          hint="Your local time. Entries close a minute before"
          className="flex-1"
        />
      </View>
      <FieldError message={create.error} />
      <Button
        label="Create race"
        busy={create.busy}
        className="min-w-44 self-start"
        onPress={submit}
      />
    </Screen>
  );
}
