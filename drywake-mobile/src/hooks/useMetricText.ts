import { DASH, type MetricContext, type MetricKey, METRICS } from 'drywake-core';
import { useSlice } from './useApp';

export function useMetricText(metric: MetricKey, context: MetricContext): string {
  return useSlice('live', ({ view }) =>
    view ? METRICS[metric].text(view.figures, context) : DASH,
  );
}
