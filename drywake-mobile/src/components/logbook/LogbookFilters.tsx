import type { LogbookFilter, Period } from 'drywake-core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';

const PERIODS: Record<Period, string> = { all: 'All', week: 'Week', month: 'Month', year: 'Year' };
const ANY = 'Any workout';

interface Props {
  filter: LogbookFilter;
  /** Names by id. */
  workouts: Map<string, string>;
  onChange(filter: LogbookFilter): void;
}

export function LogbookFilters({ filter, workouts, onChange }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const choices = new Map<string | null, string>([[null, ANY], ...workouts]);
  return (
    <>
      <Segmented
        label="Period"
        options={PERIODS}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
      {workouts.size > 0 && (
        <Button
          label={choices.get(filter.workoutId) ?? ANY}
          icon={ListFilter}
          variant={filter.workoutId ? 'tinted' : 'outline'}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title="Filter by workout" onClose={() => setOpen(false)}>
          <RowGroup>
            {[...choices].map(([workoutId, name]) => (
              <ListRow
                key={workoutId}
                title={name}
                chosen={workoutId === filter.workoutId}
                onPress={() => {
                  onChange({ ...filter, workoutId });
                  setOpen(false);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
