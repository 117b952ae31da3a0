import { seriesOf, sessionTitle } from 'drywake-core';
import { SessionDetail } from 'drywake-mobile/components/session/SessionDetail';
import { AppText } from 'drywake-mobile/components/ui/AppText';
import { Button } from 'drywake-mobile/components/ui/Button';
import { Card } from 'drywake-mobile/components/ui/Card';
import { Pending } from 'drywake-mobile/components/ui/Pending';
import { Screen } from 'drywake-mobile/components/ui/Screen';
import { DELETE_SESSION } from 'drywake-mobile/constants/questions';
import { useFeedback } from 'drywake-mobile/hooks/useFeedback';
import { useLoaded } from 'drywake-mobile/hooks/useLoaded';
import { useTask } from 'drywake-mobile/hooks/useTask';
import { goBack } from 'drywake-mobile/utils/navigation';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useMemo } from 'react';
import { call } from '../../services/account.service';
import { deleteSession } from '../../services/logbook.service';

export default function SessionPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { confirm } = useFeedback();
  const loaded = useLoaded(useCallback(() => call((api) => api.session(id)), [id]));
  const session = loaded.value;
  const series = useMemo(() => session && seriesOf(session), [session]);
  const remove = useTask(
    async () => session && (await confirm(DELETE_SESSION)) && deleteSession(session).then(goBack),
  );

  if (!session)
    return (
      <Screen title="Session" onBack={goBack}>
        <Pending of={loaded} />
      </Screen>
    );
  return (
    <Screen
      holdsList
      title={sessionTitle(session)}
      onBack={goBack}
      actions={<Button label="Delete" variant="cautious" className="mr-3" onPress={remove.run} />}
    >
      <SessionDetail summary={session} series={{ ...loaded, value: series }}>
        {session.note !== '' && (
          <Card title="Note">
            <AppText selectable>{session.note}</AppText>
          </Card>
        )}
      </SessionDetail>
    </Screen>
  );
}
