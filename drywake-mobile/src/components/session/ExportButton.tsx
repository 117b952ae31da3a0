import type { Series, SessionSummary } from 'drywake-core';
import type { ExportFormat } from 'drywake-core/export';
import Activity from 'lucide-react-native/icons/activity';
import Share2 from 'lucide-react-native/icons/share-2';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';
import { useTask } from '../../hooks/useTask';
import type { Platform } from '../../types/platform';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

interface Props extends Pick<Platform, 'share'> {
  summary: SessionSummary;
  series: Series;
}

export function ExportButton({ summary, series, share }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const send = useTask(async (format: ExportFormat) => {
    setOpen(false);
    // FIT's tables are half a megabyte, which the app's start should not wait for.
    const { exportSession } = await import('drywake-core/export');
    await share(exportSession(format, summary, series));
  });
  return (
    <>
      <IconButton icon={Share2} label="Export" busy={send.busy} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Export" onClose={() => setOpen(false)}>
          <RowGroup>
            <ListRow
              icon={Activity}
              title="FIT"
              detail="For Strava and Garmin Connect"
              onPress={() => send.run('fit')}
            />
            <ListRow
              icon={Table}
              title="CSV"
              detail="Every stroke, for a spreadsheet"
              onPress={() => send.run('csv')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
