import {
  describeWorkout,
  draftOfItem,
  type Workout,
  workoutForm,
  workoutItemsForm,
} from 'drywake-core';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTask } from '../../hooks/useTask';
import { goBack } from '../../utils/navigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Screen } from '../ui/Screen';
import { ItemsEditor } from './ItemsEditor';

export function WorkoutEditor({ workout }: { workout: Workout | undefined }): ReactNode {
  const { workouts } = useApp();
  const form = useForm<FieldValues>({
    defaultValues: { name: workout?.name ?? '', items: workout?.items.map(draftOfItem) ?? [] },
  });
  const { isDirty } = form.formState;
  // A change in one field can put another at fault, so the whole draft is checked at each change.
  const draft = useWatch({ control: form.control });
  const { data: content, error } = workoutForm.safeParse(draft);
  const items = content?.items ?? workoutItemsForm.safeParse(draft.items).data;
  const problems = new Map(
    isDirty ? error?.issues.map(({ path, message }) => [path.join('.'), message]) : [],
  );
  const leave = useLeaveGuard(isDirty);
  const save = useTask(async () => {
    if (content) await workouts.save(workout?.id ?? null, content).then(leave);
  });

  const footer = (
    <>
      <View testID="preview" aria-live="polite" className="flex-1 justify-center">
        {items && <AppText variant="strong">{describeWorkout(items)}</AppText>}
        {error && (
          <AppText variant="caption" tone="soft">
            {error.issues[0]!.message}
          </AppText>
        )}
      </View>
      <Button
        label="Save"
        disabled={!content}
        busy={save.busy}
        className="min-w-24 self-center"
        onPress={save.run}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen title={workout ? 'Edit workout' : 'New workout'} onBack={goBack} footer={footer}>
        <FormField name="name" label="Name" error={problems.get('name')} />
        <AppText variant="caption" tone="soft">
          A step is work or rest. A block repeats the steps inside it. Pace is per 500 m, like 2:05.
        </AppText>
        <ItemsEditor path="items" depth={0} problems={problems} />
      </Screen>
    </FormProvider>
  );
}
