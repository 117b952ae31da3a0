import { FlashList } from '@shopify/flash-list';
import {
  type Clock,
  formatClock,
  formatLongDistance,
  formatWhole,
  type LogbookFilter,
  matcherFor,
  newestFirst,
  totalsOf,
  type Units,
  workoutsIn,
} from 'drywake-core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { GUTTER } from '../ui/Screen';
import { Stat } from '../ui/Stat';
import { LogbookFilters } from './LogbookFilters';
import { type LogbookEntry, SessionCard } from './SessionCard';

const EVERYTHING: LogbookFilter = { period: 'all', workoutId: null };

interface Props {
  entries: readonly LogbookEntry[];
  units: Units;
  clock: Clock;
  notices?: ReactNode;
  /** Shown when there are no sessions at all. */
  empty: ReactNode;
  refreshing?: boolean;
  onRefresh?(): void;
  onOpen(id: string): void;
  onRetry?(id: string): void;
}

export function LogbookList({
  entries,
  units,
  clock,
  notices,
  empty,
  onOpen,
  onRetry,
  ...refresh
}: Props): ReactNode {
  const [filter, setFilter] = useState(EVERYTHING);
  const sorted = useMemo(() => [...entries].sort((a, b) => newestFirst(a.item, b.item)), [entries]);
  const matches = matcherFor(filter, clock.wall() + clock.utcOffsetMin() * 60_000);
  const shown = sorted.filter(({ item }) => matches(item));
  const totals = totalsOf(shown.map(({ item }) => item));

  const header = (
    <View className="gap-3 pb-3">
      {notices}
      {entries.length === 0 ? (
        empty
      ) : (
        <>
          <LogbookFilters
            filter={filter}
            workouts={workoutsIn(sorted.map(({ item }) => item))}
            onChange={setFilter}
          />
          <View testID="totals" className="flex-row px-4">
            <Stat
              label="Total distance"
              value={formatLongDistance(totals.distanceM, units)}
              className="flex-1"
            />
            <Stat label="Total time" value={formatClock(totals.durationS)} className="flex-1" />
            <Stat label="Sessions" value={formatWhole(totals.sessions)} className="flex-1" />
          </View>
          {shown.length === 0 && (
            <EmptyState icon={ListFilter} title="No sessions match">
              <Button
                label="Clear filters"
                variant="tinted"
                onPress={() => setFilter(EVERYTHING)}
              />
            </EmptyState>
          )}
        </>
      )}
    </View>
  );

  return (
    <FlashList
      {...refresh}
      data={shown}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item }) => <SessionCard entry={item} onOpen={onOpen} onRetry={onRetry} />}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={GUTTER}
    />
  );
}
