import {
  METRIC_KEYS,
  type MetricContext,
  type MetricKey,
  metricLabel,
  METRICS,
} from 'drywake-core';
import type { ReactNode } from 'react';
import { useSlice } from '../../hooks/useApp';
import { useMetricContext } from '../../hooks/useMetricContext';
import { useMetricText } from '../../hooks/useMetricText';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

function Reading({ metric, context }: { metric: MetricKey; context: MetricContext }): ReactNode {
  return (
    <AppText tone="soft">{`${useMetricText(metric, context)} ${METRICS[metric].unit(context)}`}</AppText>
  );
}

interface Props {
  chosen: MetricKey | undefined;
  offered?: MetricKey[];
  onChoose(metric: MetricKey): void;
  onClose(): void;
}

/** During a session, each metric shows its live value. */
export function MetricSheet({
  chosen,
  offered = METRIC_KEYS,
  onChoose,
  onClose,
}: Props): ReactNode {
  const context = useMetricContext();
  const isLive = useSlice('live', ({ stage }) => stage === 'live');
  return (
    <Sheet title="Show on this tile" onClose={onClose}>
      <RowGroup>
        {offered.map((metric) => (
          <ListRow
            key={metric}
            title={metricLabel(metric, context)}
            trailing={isLive && <Reading metric={metric} context={context} />}
            chosen={metric === chosen}
            onPress={() => {
              onChoose(metric);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
