import {
  DASH,
  type Entrant,
  formatCount,
  formatMetres,
  formatTenths,
  type Race,
} from 'drywake-core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/RowGroup';

interface Line {
  place: string;
  name: string;
  remark: string;
  result: string;
}

function lineOf({ kind, status }: Race, entrant: Entrant, isMe: boolean): Line {
  const { displayName, distanceM, tMs, finishedAt, place, late } = entrant;
  const name = isMe ? `${displayName} (you)` : displayName;
  if (status === 'scheduled' || status === 'lobby')
    return { place: '', name, remark: '', result: '' };
  const outcome =
    status === 'finished' && !finishedAt && (distanceM > 0 ? 'did not finish' : 'did not start');
  const score = kind === 'distance' ? formatTenths(tMs / 1000) : `${distanceM.toFixed(1)} m`;
  return {
    place: `${place ?? DASH}`,
    name,
    remark: [outcome, late && 'late result'].filter(Boolean).join(', '),
    result: finishedAt ? score : `${formatMetres(distanceM)} m`,
  };
}

const EntrantRow = memo(function EntrantRow({ place, name, remark, result }: Line): ReactNode {
  return (
    <View accessible testID="entrant" className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      {place !== '' && (
        <AppText variant="figure" tone="brand" className="min-w-7">
          {place}
        </AppText>
      )}
      <View className="flex-1">
        <AppText variant="strong">{name}</AppText>
        {remark !== '' && (
          <AppText variant="caption" tone="soft">
            {remark}
          </AppText>
        )}
      </View>
      <AppText variant="strong">{result}</AppText>
    </View>
  );
});

/** The entrants before a race, their standings during it and its results after. */
export function Standings({ race, userId }: { race: Race; userId: string | null }): ReactNode {
  if (race.entrants.length === 0) return <AppText tone="soft">Nobody has entered yet.</AppText>;
  return (
    <RowGroup title={formatCount(race.entrants.length, 'entrant')}>
      {race.entrants.map((entrant, index) => (
        <EntrantRow
          key={entrant.userId ?? index}
          {...lineOf(race, entrant, userId !== null && entrant.userId === userId)}
        />
      ))}
    </RowGroup>
  );
}
