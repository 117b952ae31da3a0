import { zodResolver } from '@hookform/resolvers/zod';
import { formatWeight, paddlerForm, UNIT_SYSTEMS } from 'drywake-core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../components/ui/Button';
import { FormField } from '../components/ui/FormField';
import { Screen } from '../components/ui/Screen';
import { useApp, useSlice } from '../hooks/useApp';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { displayNameOf } from '../stores/accountStore';
import { goBack } from '../utils/navigation';

export default function PaddlerScreen(): ReactNode {
  const { profile } = useApp();
  const { weightKg, units, maxHr } = useSlice('settings', (settings) => settings);
  const isSignedIn = useSlice('status', ({ userId }) => userId !== null);
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: zodResolver(paddlerForm(units)),
    defaultValues: {
      displayName: useSlice('account', displayNameOf),
      weightKg: formatWeight(weightKg, units),
      maxHr: `${maxHr}`,
    },
  });
  const leave = useLeaveGuard(isDirty);
  // A weight that was only shown in pounds would come back a little changed.
  const save = handleSubmit((facts) => {
    profile.update(
      Object.fromEntries(Object.entries(facts).filter(([name]) => name in dirtyFields)),
    );
    leave();
  });

  return (
    <Screen
      title="About you"
      onBack={goBack}
      footer={<Button label="Save" className="flex-1" onPress={save} />}
    >
      {isSignedIn && (
        <FormField
          control={control}
          name="displayName"
          label="Name"
          autoComplete="name"
          hint="Others see it in races"
        />
      )}
      <FormField
        control={control}
        name="weightKg"
        label={`Weight in ${UNIT_SYSTEMS[units].weight}`}
        inputMode="decimal"
        hint="For calories, where the machine sends none"
      />
      <FormField
        control={control}
        name="maxHr"
        label="Maximum heart rate"
        inputMode="numeric"
        hint="Zones 2 to 5 start at 60, 70, 80 and 90% of it"
      />
    </Screen>
  );
}
