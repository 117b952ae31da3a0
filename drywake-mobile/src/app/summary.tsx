import { rollingFigures } from 'drywake-core';
import { type ReactNode, useMemo } from 'react';
import { StorageBanner } from '../components/logbook/StorageBanner';
import { NoteField } from '../components/session/NoteField';
import { SegmentTables } from '../components/session/SegmentTables';
import { SessionCharts } from '../components/session/SessionCharts';
import { SessionTotals } from '../components/session/SessionTotals';
import { ZoneTimes } from '../components/session/ZoneTimes';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { useApp, useSlice } from '../hooks/useApp';
import { useBackButton } from '../hooks/useBackButton';
import { useFeedback } from '../hooks/useFeedback';
import { useTask } from '../hooks/useTask';

const DISCARD = {
  title: 'Discard this session?',
  message: 'It has not been saved, and cannot be brought back.',
  yes: 'Discard',
  no: 'Keep it',
  destructive: true,
};

export default function SummaryScreen(): ReactNode {
  const { recorder } = useApp();
  const { toast, confirm } = useFeedback();
  const { finished, note } = useSlice('live', ({ finished, note }) => ({ finished, note }));
  const rolling = useMemo(
    () => finished && rollingFigures(finished.series, finished.summary.wholeMetres),
    [finished],
  );
  const save = useTask(() => recorder.save().then(() => toast('Saved to your logbook')));
  const discard = useTask(async () => (await confirm(DISCARD)) && recorder.discard());
  useBackButton(discard.run);
  if (!finished || !rolling) return null;

  const footer = (
    <>
      <Button label="Discard" variant="cautious" className="flex-1" onPress={discard.run} />
      <Button label="Save" className="flex-[2]" busy={save.busy} onPress={save.run} />
    </>
  );
  return (
    <Screen title="Summary" footer={footer}>
      <StorageBanner />
      <SessionTotals summary={finished.summary} />
      <NoteField note={note} onChange={(text) => recorder.setNote(text)} />
      <SegmentTables {...finished} />
      <SessionCharts {...finished} rolling={rolling} />
      <ZoneTimes heartRate={finished.series.heartRate} maxHr={finished.summary.maxHr} />
    </Screen>
  );
}
