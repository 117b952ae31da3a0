import type { Phase } from 'drywake-core';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSlice } from '../../hooks/useApp';
import { ConnectSheet } from '../devices/ConnectSheet';
import { LayoutChoices } from '../layouts/LayoutChoices';
import { AppText, type Tone } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

const RECORDING = { text: 'Recording', box: 'bg-page', tone: 'soft' } as const;
const PAUSED = { text: 'Paused', box: 'bg-ink', tone: 'page' } as const;

const LOOKS: Record<Phase, { text: string; box: string; tone: Tone }> = {
  armed: { text: 'Start paddling', box: 'bg-tint', tone: 'ink' },
  running: RECORDING,
  finished: RECORDING,
  autoPaused: PAUSED,
  paused: PAUSED,
  reconnecting: { text: 'Reconnecting', box: 'bg-brand', tone: 'onBrand' },
  linkLost: { text: 'Link lost', box: 'bg-danger', tone: 'onBrand' },
};

/** Each state but recording fills the bar with a colour of its own, to be told from across the room. */
export function PhaseBar(): ReactNode {
  const { phase, leftS } = useSlice('live', ({ view }) => ({
    phase: view?.phase ?? 'armed',
    leftS: view?.reconnectLeftS,
  }));
  const [sheet, setSheet] = useState<'layouts' | 'devices' | null>(null);
  const close = (): void => setSheet(null);
  const { text, box, tone } = LOOKS[phase];
  return (
    <View className={`h-12 flex-row items-center rounded-lg pl-3 ${box}`}>
      <AppText
        testID="phase"
        aria-live="polite"
        variant="figure"
        tone={tone}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        className="flex-1"
      >
        {phase === 'reconnecting' && leftS ? `${text} ${leftS} s` : text}
      </AppText>
      <IconButton
        icon={Bluetooth}
        tone={tone}
        label="Devices"
        onPress={() => setSheet('devices')}
      />
      <IconButton
        icon={LayoutGrid}
        tone={tone}
        label="Switch layout"
        onPress={() => setSheet('layouts')}
      />
      {sheet === 'devices' && <ConnectSheet onClose={close} />}
      {sheet === 'layouts' && (
        <Sheet title="Tile layout" onClose={close}>
          <LayoutChoices onChosen={close} />
          <AppText variant="caption" tone="soft">
            Long-press a tile to change what it shows.
          </AppText>
        </Sheet>
      )}
    </View>
  );
}
