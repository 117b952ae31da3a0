import { LogbookList } from 'drywake-mobile/components/logbook/LogbookList';
import { EmptyState } from 'drywake-mobile/components/ui/EmptyState';
import { FieldError } from 'drywake-mobile/components/ui/FieldError';
import { IconButton } from 'drywake-mobile/components/ui/IconButton';
import { Pending } from 'drywake-mobile/components/ui/Pending';
import { Screen } from 'drywake-mobile/components/ui/Screen';
import { systemClock } from 'drywake-mobile/platform/systemClock';
import { router, useIsFocused } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Activity, type ReactNode, useMemo } from 'react';
import { useFresh } from '../../hooks/useFresh';
import { pullLogbook } from '../../services/logbook.service';
import { useAccount } from '../../stores/accountStore';
import { useLogbook } from '../../stores/logbookStore';

export default function LogbookPage(): ReactNode {
  const isFocused = useIsFocused();
  const pull = useFresh(pullLogbook);
  const { sessions, cursor } = useLogbook();
  const units = useAccount(({ grant }) => grant?.profile.units ?? 'metric');
  const entries = useMemo(() => [...sessions.values()].map((item) => ({ item })), [sessions]);
  return (
    <Screen
      title="Logbook"
      holdsList={cursor !== undefined}
      actions={<IconButton icon={RefreshCw} label="Refresh" onPress={pull.retry} />}
    >
      {cursor === undefined ? (
        <Pending of={pull} />
      ) : (
        // An unfocused screen is `display: none`, where FlashList measures each row as 0 px and mounts all rows.
        <Activity mode={isFocused ? 'visible' : 'hidden'}>
          <LogbookList
            entries={entries}
            units={units}
            clock={systemClock}
            notices={<FieldError message={pull.error} />}
            empty={
              <EmptyState
                icon={BookOpen}
                title="No sessions yet"
                detail="Sign in to the Drywake app with the same address, and what you save there shows here."
              />
            }
            onOpen={(id) => router.push(`/session/${id}`)}
          />
        </Activity>
      )}
    </Screen>
  );
}
