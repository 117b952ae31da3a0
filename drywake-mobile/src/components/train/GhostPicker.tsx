import {
  formatMetres,
  formatStart,
  formatTenths,
  newestFirst,
  type SessionSummary,
} from 'drywake-core';
import Ghost from 'lucide-react-native/icons/ghost';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useRows } from '../../hooks/useRows';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { FieldError } from '../ui/FieldError';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

const OFFERED = 30;

function describe(session: SessionSummary): { title: string; detail: string } {
  return {
    title: `${formatMetres(session.distanceM)} m in ${formatTenths(session.durationS)}`,
    detail: formatStart(session),
  };
}

interface Props {
  chosenId: string | null;
  error: string | undefined;
  onChoose(id: string): void;
}

export function GhostPicker({ chosenId, error, onChoose }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const sessions = (useRows('sessions') ?? []).map(({ item }) => item).sort(newestFirst);
  const chosen = sessions.find(({ id }) => id === chosenId);
  return (
    <View className="gap-1">
      <RowGroup>
        <ListRow
          icon={Ghost}
          {...(chosen ? describe(chosen) : { title: 'Pick a past session' })}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <FieldError message={error} />
      {isOpen && (
        <Sheet title="Past sessions" onClose={() => setOpen(false)}>
          {sessions.length === 0 ? (
            <EmptyState
              icon={Ghost}
              title="No sessions yet"
              detail="Save one, and you can race it."
            />
          ) : (
            <RowGroup>
              {sessions.slice(0, OFFERED).map((session) => (
                <ListRow
                  key={session.id}
                  {...describe(session)}
                  chosen={session.id === chosenId}
                  onPress={() => {
                    onChoose(session.id);
                    setOpen(false);
                  }}
                />
              ))}
            </RowGroup>
          )}
          {sessions.length > OFFERED && (
            <AppText variant="caption" tone="soft">
              For an older session, open it in the Logbook and tap Use as ghost.
            </AppText>
          )}
        </Sheet>
      )}
    </View>
  );
}
