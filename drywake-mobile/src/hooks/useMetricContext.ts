import type { MetricContext } from 'drywake-core';
import { useMemo } from 'react';
import { useSlice } from './useApp';

export function useMetricContext(): MetricContext {
  const { units, maxHr } = useSlice('settings', (settings) => settings);
  const plan = useSlice('live', (live) => live.plan);
  return useMemo(() => {
    const hasRests = plan?.workout?.steps.some(({ kind }) => kind === 'rest') ?? false;
    return { units, maxHr, hasRests, powerEstimated: plan?.machine?.powerEstimated ?? false };
  }, [units, maxHr, plan]);
}
