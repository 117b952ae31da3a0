import { formatClock } from 'drywake-core';
import { type ReactNode, useState } from 'react';
import { Text } from 'react-native';
import { ConnectSheet } from '../../components/devices/ConnectSheet';
import { LinkRows } from '../../components/devices/LinkRows';
import { RadioBanner } from '../../components/devices/RadioBanner';
import { RaceHeading } from '../../components/race/RaceHeading';
import { Standings } from '../../components/race/Standings';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { useApp, useSlice } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { Dialog } from '../../components/ui/Dialog';
import { Button } from '../../components/ui/Button';

export default function LobbyScreen(): ReactNode {
  const app = useApp();
  const { race, secondsToStart, connected } = useSlice('race', (state) => state);
  const userId = useSlice('status', (status) => status.userId);
  const [open, setOpen] = useState<'devices' | 'leaving' | null>(null);
  const close = (): void => setOpen(null);
  useBackButton(() => setOpen('leaving'));
  if (!race) return null;

  return (
    <Screen title="Lobby" onBack={() => setOpen('leaving')}>
      <Card>
        <RaceHeading race={race} />
        <Text
          testID="countdown"
          role="timer"
          allowFontScaling={false}
          className={`pt-4 text-center font-strong text-ink ${secondsToStart < 3600 ? 'text-8xl' : 'text-4xl'}`}
        >
          {formatClock(secondsToStart)}
        </Text>
        <AppText variant="caption" tone="soft" className="text-center">
          {connected
            ? 'The race starts by itself. Metres before then do not count.'
            : 'Reaching the server. The start is not delayed.'}
        </AppText>
      </Card>
      <RadioBanner />
      <LinkRows onPress={() => setOpen('devices')} />
      <Standings race={race} userId={userId} />
      {open === 'devices' && <ConnectSheet onClose={close} />}
      {open === 'leaving' && (
        <Dialog
          title="Leave the lobby?"
          message={`You stay entered. Come back with the code ${race.code}.`}
          onDismiss={close}
        >
          <Button label="Stay" variant="outline" className="flex-1" onPress={close} />
          <Button label="Leave" className="flex-1" onPress={() => app.race.leave()} />
        </Dialog>
      )}
    </Screen>
  );
}
