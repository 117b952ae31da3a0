import { zodResolver } from '@hookform/resolvers/zod';
import { layoutSchema, METRIC_KEYS, MIN_TILES } from 'drywake-core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { TileListEditor } from '../../components/layouts/TileListEditor';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Screen } from '../../components/ui/Screen';
import { useApp, useSlice } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../utils/navigation';

export default function LayoutScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { layouts, platform } = useApp();
  const { confirm } = useFeedback();
  const all = useSlice('layouts', (state) => state.all);
  const stored = all.find((layout) => layout.id === id);
  const [newId] = useState(platform.newId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(layoutSchema),
    defaultValues: stored ?? { id: newId, name: '', tiles: METRIC_KEYS.slice(0, MIN_TILES) },
  });
  const leave = useLeaveGuard(formState.isDirty);
  const save = handleSubmit((layout) => {
    layouts.save(layout);
    leave();
  });

  async function remove(name: string): Promise<void> {
    if (
      !(await confirm({
        title: `Delete “${name}”?`,
        message: 'Your sessions are not affected.',
        yes: 'Delete',
        destructive: true,
      }))
    )
      return;
    leave();
    layouts.remove(id);
  }

  const footer = (
    <>
      {stored && all.length > 1 && (
        <Button
          label="Delete"
          variant="cautious"
          className="flex-1"
          onPress={() => remove(stored.name)}
        />
      )}
      <Button label="Save" className="flex-[2]" onPress={save} />
    </>
  );
  return (
    <Screen title={stored ? 'Edit layout' : 'New layout'} onBack={goBack} footer={footer}>
      <FormField control={control} name="name" label="Name" />
      <Controller
        control={control}
        name="tiles"
        render={({ field }) => <TileListEditor tiles={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}
