import { noteField, sessionTitle } from 'drywake-core';
import { router, useLocalSearchParams } from 'expo-router';
import Ghost from 'lucide-react-native/icons/ghost';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback, useState } from 'react';
import { StorageBanner } from '../../components/logbook/StorageBanner';
import { ExportButton } from '../../components/session/ExportButton';
import { NoteField } from '../../components/session/NoteField';
import { SessionDetail } from '../../components/session/SessionDetail';
import { Button } from '../../components/ui/Button';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { DELETE_SESSION } from '../../constants/questions';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLoaded } from '../../hooks/useLoaded';
import { useRows } from '../../hooks/useRows';
import { useTask } from '../../hooks/useTask';
import { goBack } from '../../utils/navigation';

export default function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { logbook, platform } = useApp();
  const { toast, confirm } = useFeedback();
  const rows = useRows('sessions');
  const summary = rows?.find(({ item }) => item.id === id)?.item;
  const series = useLoaded(useCallback(async () => (await logbook.load(id)).series, [logbook, id]));

  const [typed, setTyped] = useState<string | null>(null);
  const note = noteField.safeParse(typed).data;
  const isEdited = typed !== null && note !== summary?.note;
  const leave = useLeaveGuard(isEdited);
  const saveNote = useTask(() => logbook.edit(id, { note }).then(() => setTyped(null)));
  const remove = useTask(async () => {
    if (!(await confirm(DELETE_SESSION))) return;
    await logbook.remove(id);
    leave();
    toast('Session deleted');
  });

  if (!summary)
    return <NotFound what="Session" stillLoading={!rows || remove.busy} onBack={goBack} />;
  const footer = (
    <>
      <Button
        label="Delete"
        icon={Trash}
        variant="cautious"
        className="flex-[2]"
        onPress={remove.run}
      />
      <Button
        label="Use as ghost"
        icon={Ghost}
        className="flex-[3]"
        onPress={() => router.push(`/opponent?ghost=${id}`)}
      />
    </>
  );
  return (
    <Screen
      holdsList
      title={sessionTitle(summary)}
      onBack={goBack}
      actions={
        series.value && (
          <ExportButton summary={summary} series={series.value} share={platform.share} />
        )
      }
      footer={
        isEdited ? (
          <Button
            label="Save note"
            className="flex-1"
            disabled={note === undefined}
            busy={saveNote.busy}
            onPress={saveNote.run}
          />
        ) : (
          footer
        )
      }
    >
      <SessionDetail summary={summary} series={series}>
        <StorageBanner />
        <NoteField note={typed ?? summary.note} onChange={setTyped} />
      </SessionDetail>
    </Screen>
  );
}
