import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { LogbookList } from '../../components/logbook/LogbookList';
import { StorageBanner } from '../../components/logbook/StorageBanner';
import { SyncNotices } from '../../components/logbook/SyncNotices';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useApp, useSlice } from '../../hooks/useApp';
import { useRows } from '../../hooks/useRows';
import { useTask } from '../../hooks/useTask';

export default function LogbookScreen(): ReactNode {
  const { sync, logbook, platform } = useApp();
  const rows = useRows('sessions');
  const units = useSlice('settings', (settings) => settings.units);
  const refresh = useTask(() => sync.refresh());
  const retry = useTask((id: string) => logbook.retry(id));

  return (
    <Screen
      title="Logbook"
      aboveTabs
      holdsList={rows !== null}
      actions={
        <IconButton icon={RefreshCw} label="Refresh" busy={refresh.busy} onPress={refresh.run} />
      }
    >
      {rows ? (
        <LogbookList
          entries={rows}
          units={units}
          clock={platform.clock}
          notices={
            <>
              <StorageBanner />
              <SyncNotices onSignIn={() => router.push('/sign-in')} />
            </>
          }
          empty={
            <EmptyState
              icon={BookOpen}
              title="No sessions yet"
              detail="Each one you save is kept here, stroke by stroke."
            >
              <Button label="Go to Train" variant="tinted" onPress={() => router.navigate('/')} />
            </EmptyState>
          }
          refreshing={refresh.busy}
          onRefresh={refresh.run}
          onOpen={(id) => router.push(`/session/${id}`)}
          onRetry={retry.run}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
