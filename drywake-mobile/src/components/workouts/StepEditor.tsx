import { draftOfItem, type Step, STEP_KINDS, type StepDraft } from 'drywake-core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SURFACE } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Segmented } from '../ui/Segmented';

const TARGET_NAMES: Record<Step['target'], string> = {
  time: 'Time',
  distance: 'Distance',
  strokes: 'Strokes',
};

// Android's number pads have no colon, so a time gets the full keyboard.
const AMOUNTS = {
  time: { label: 'Min:sec', inputMode: 'text', usual: 60 },
  distance: { label: 'Metres', inputMode: 'numeric', usual: 500 },
  strokes: { label: 'Count', inputMode: 'numeric', usual: 100 },
} as const;

export function newStep(kind: Step['kind'], target: Step['target']): StepDraft {
  return draftOfItem({
    kind,
    target,
    value: AMOUNTS[target].usual,
    paceTargetS500: null,
    spmTarget: null,
  }) as StepDraft;
}

interface Props {
  path: string;
  /** The message for each field at fault, by its path. */
  problems: Map<string, string>;
  order: ReactNode;
}

export function StepEditor({ path, problems, order }: Props): ReactNode {
  const { setValue } = useFormContext();
  const [kind = 'work', target = 'time']: [Step['kind']?, Step['target']?] = useWatch({
    name: [`${path}.kind`, `${path}.target`],
  });
  const set = (field: keyof StepDraft, value: string): void =>
    setValue(`${path}.${field}`, value, { shouldDirty: true });
  const at = (field: keyof StepDraft): { name: string; error?: string } => ({
    name: `${path}.${field}`,
    error: problems.get(`${path}.${field}`),
  });

  function changeTarget(next: Step['target']): void {
    if (next !== target) set('value', newStep(kind, next).value);
    set('target', next);
  }

  return (
    <View testID={path} className={`${SURFACE} gap-2 p-2`}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Segmented
            label="Kind"
            options={STEP_KINDS}
            value={kind}
            onChange={(next) => set('kind', next)}
          />
        </View>
        {order}
      </View>
      <Segmented
        label="Measured in"
        options={TARGET_NAMES}
        value={target}
        onChange={changeTarget}
      />
      <View className="flex-row gap-2">
        <FormField
          {...at('value')}
          label={AMOUNTS[target].label}
          inputMode={AMOUNTS[target].inputMode}
          className="flex-1"
        />
        <FormField
          {...at('paceTargetS500')}
          label="Target pace"
          placeholder="None"
          className="flex-1"
        />
        <FormField
          {...at('spmTarget')}
          label="Target rate"
          placeholder="None"
          inputMode="numeric"
          className="flex-1"
        />
      </View>
    </View>
  );
}
