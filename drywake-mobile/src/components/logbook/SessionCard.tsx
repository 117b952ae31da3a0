import {
  formatClock,
  formatMetres,
  formatStart,
  formatTenths,
  headlinePace,
  type SessionSummary,
  sessionTitle,
} from 'drywake-core';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Row } from '../../stores/rowStore';
import { AppText } from '../ui/AppText';
import { SURFACE } from '../ui/Card';
import { Stat } from '../ui/Stat';
import { SyncBadge } from './SyncBadge';
import { SyncFailure } from './SyncFailure';

/** On the phone a session has a sync state. In the panel it has none. */
export type LogbookEntry = { item: SessionSummary } & Partial<
  Pick<Row<unknown>, 'state' | 'reason'>
>;

interface Props {
  entry: LogbookEntry;
  onOpen(id: string): void;
  onRetry?(id: string): void;
}

export function SessionCard({ entry: { item, state, reason }, onOpen, onRetry }: Props): ReactNode {
  const pace = headlinePace(item);
  return (
    <View testID="session" className={`${SURFACE} mb-3`}>
      <Pressable
        role="button"
        onPress={() => onOpen(item.id)}
        className="flex-row flex-wrap items-center gap-x-6 gap-y-2 p-4 active:opacity-60"
      >
        <View className="shrink grow basis-72 flex-row items-start gap-2">
          <View className="flex-1">
            <AppText variant="strong">{sessionTitle(item)}</AppText>
            <AppText variant="caption" tone="soft">
              {formatStart(item)}
            </AppText>
          </View>
          {state && <SyncBadge state={state} />}
        </View>
        <View className="shrink grow basis-72 flex-row">
          <Stat label="Distance" value={formatMetres(item.distanceM)} unit="m" className="flex-1" />
          <Stat label="Time" value={formatClock(item.durationS)} className="flex-1" />
          <Stat label={pace.label} value={formatTenths(pace.paceS500)} className="flex-1" />
        </View>
      </Pressable>
      <SyncFailure state={state} reason={reason} onRetry={() => onRetry?.(item.id)} />
    </View>
  );
}
