import { zodResolver } from '@hookform/resolvers/zod';
import { SPORT_NAMES } from 'drywake-core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { Segmented } from '../../components/ui/Segmented';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { deviceSchema } from '../../stores/deviceStore';
import { goBack } from '../../utils/navigation';

const deviceForm = deviceSchema.pick({ name: true, sport: true });

export default function DeviceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { link } = useApp();
  const { confirm } = useFeedback();
  const [device] = useState(() => link.devices.find(id));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(deviceForm),
    defaultValues: device,
  });
  const leave = useLeaveGuard(formState.isDirty);
  if (!device) return <NotFound what="Device" onBack={goBack} />;

  const save = handleSubmit((patch) => {
    link.devices.edit(id, patch);
    leave();
  });
  const forget = async (): Promise<void> => {
    if (
      !(await confirm({
        title: `Forget “${device.name}”?`,
        message: 'You can pair it again at any time.',
        yes: 'Forget',
        destructive: true,
      }))
    )
      return;
    link.forget(device);
    leave();
  };

  const footer = (
    <>
      <Button label="Forget" variant="cautious" className="flex-1" onPress={forget} />
      <Button label="Save" className="flex-[2]" onPress={save} />
    </>
  );
  return (
    <Screen title="Edit device" onBack={goBack} footer={footer}>
      <FormField
        control={control}
        name="name"
        label="Name"
        hint={`${device.advertisedName} ${id}`.trim()}
      />
      {device.sport && (
        <Controller
          control={control}
          name="sport"
          render={({ field }) => (
            <Segmented
              label="Sport"
              options={SPORT_NAMES}
              value={field.value!}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Screen>
  );
}
