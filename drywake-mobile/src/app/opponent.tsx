import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatTenths,
  type Opponent,
  type OpponentDraft,
  opponentForm,
  paceAt,
  speedAtPower,
} from 'drywake-core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { LinkRows } from '../components/devices/LinkRows';
import { GhostPicker } from '../components/train/GhostPicker';
import { StartButton } from '../components/train/StartButton';
import { FieldError } from '../components/ui/FieldError';
import { FormField } from '../components/ui/FormField';
import { Screen } from '../components/ui/Screen';
import { Segmented } from '../components/ui/Segmented';
import { useApp } from '../hooks/useApp';
import { useTask } from '../hooks/useTask';
import { goBack } from '../utils/navigation';

const MODES: Record<Opponent['mode'], string> = {
  pace: 'Fixed pace',
  power: 'Fixed power',
  ghost: 'Ghost',
};
const USUAL: Record<Opponent['mode'], string> = { pace: '2:30', power: '100', ghost: '' };
const ROLES = { rival: 'Rival, own lane', partner: 'Partner, same lane' };

export default function OpponentScreen(): ReactNode {
  const { recorder } = useApp();
  const { ghost = null } = useLocalSearchParams<{ ghost?: string }>();
  const { control, handleSubmit, setValue, clearErrors, formState } = useForm<
    OpponentDraft,
    unknown,
    Opponent
  >({
    resolver: zodResolver(opponentForm),
    defaultValues: {
      mode: ghost ? 'ghost' : 'pace',
      value: USUAL.pace,
      ghostSessionId: ghost,
      label: '',
      asPartner: false,
    },
  });
  const draft = useWatch({ control }) as OpponentDraft;
  const { value } = opponentForm.safeParse({ ...draft, label: '' }).data ?? {};
  const start = useTask((opponent: Opponent) => recorder.start({ opponent }), 'inPlace');

  function changeMode(mode: Opponent['mode']): void {
    if (mode !== draft.mode) setValue('value', USUAL[mode]);
    setValue('mode', mode);
    clearErrors();
  }

  return (
    <Screen
      title="Virtual opponent"
      onBack={goBack}
      footer={
        <StartButton busy={start.busy} onPress={handleSubmit((opponent) => start.run(opponent))} />
      }
    >
      <Segmented label="Mode" options={MODES} value={draft.mode} onChange={changeMode} />
      {draft.mode === 'pace' && (
        <FormField
          control={control}
          name="value"
          label="Pace per 500 m"
          hint="Minutes and seconds, like 2:05"
        />
      )}
      {draft.mode === 'power' && (
        <FormField
          control={control}
          name="value"
          label="Power in watts"
          inputMode="decimal"
          hint={`The same as ${formatTenths(paceAt(speedAtPower(value ?? 0)))} /500 m`}
        />
      )}
      {draft.mode === 'ghost' && (
        <GhostPicker
          chosenId={draft.ghostSessionId}
          error={formState.errors.ghostSessionId?.message}
          onChoose={(id) => setValue('ghostSessionId', id, { shouldValidate: true })}
        />
      )}
      <FieldError message={start.error} />
      <FormField control={control} name="label" label="Label" placeholder="Optional" />
      <Segmented
        label="Shown as"
        options={ROLES}
        value={draft.asPartner ? 'partner' : 'rival'}
        onChange={(role) => setValue('asPartner', role === 'partner')}
      />
      <LinkRows onPress={() => router.push('/connect')} />
    </Screen>
  );
}
