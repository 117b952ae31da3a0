import { describeStep, describeTargets, STEP_KINDS } from 'drywake-core';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApp, useSlice } from '../../hooks/useApp';
import { stepLeft } from '../../stores/liveStore';
import { AppText, type Tone } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const LOOKS = {
  work: { box: 'bg-brand', tone: 'onBrand' },
  rest: { box: 'bg-tint', tone: 'ink' },
} as const;

function Left({ tone }: { tone: Tone }): ReactNode {
  const text = useSlice('live', stepLeft);
  return (
    <AppText testID="step-left" variant="display" tone={tone} allowFontScaling={false}>
      {text}
    </AppText>
  );
}

export function StepBar(): ReactNode {
  const { recorder } = useApp();
  const current = useSlice('live', ({ view }) => view?.step && { ...view.step, left: undefined });
  if (!current) return null;
  const { index, count, step, next } = current;
  const { box, tone } = LOOKS[step.kind];
  const text = { tone, maxFontSizeMultiplier: 1 };
  return (
    <View testID="step" className={`rounded-lg pb-2 pl-3 ${box}`}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <AppText variant="strong" {...text}>
            {STEP_KINDS[step.kind]}
          </AppText>
          <AppText variant="small" {...text}>{`${index + 1} of ${count}`}</AppText>
        </View>
        <Left tone={tone} />
        <IconButton
          icon={SkipForward}
          tone={tone}
          label="Skip step"
          onPress={() => recorder.skipStep()}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 pr-3">
        <AppText variant="caption" {...text}>
          {next ? `Next: ${describeStep(next)}` : 'Last step'}
        </AppText>
        <AppText variant="label" {...text}>
          {describeTargets(step)}
        </AppText>
      </View>
    </View>
  );
}
