import { formatClock, formatMetres } from 'drywake-core';
import type { ReactNode } from 'react';
import { useApp, useSlice } from '../../hooks/useApp';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function RecoveryDialog(): ReactNode {
  const { recorder } = useApp();
  const figures = useSlice('live', ({ stage, view }) =>
    stage === 'recovered' ? view?.figures : null,
  );
  if (!figures) return null;
  return (
    <Dialog
      title="Your session is safe"
      message={`Drywake was closed while it was recording, at ${formatMetres(figures.distanceM)} m and ${formatClock(figures.tMs / 1000)}.`}
    >
      <Button
        label="Finish"
        variant="outline"
        className="flex-1"
        onPress={() => recorder.finish()}
      />
      <Button label="Resume" className="flex-1" onPress={() => recorder.resume()} />
    </Dialog>
  );
}
