import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApp, useSlice } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function LiveControls(): ReactNode {
  const { recorder } = useApp();
  const { isHeld, isRace, hasBegun } = useSlice('live', ({ view, plan }) => ({
    isHeld: view?.phase === 'paused' || view?.phase === 'linkLost',
    isRace: Boolean(plan?.race),
    hasBegun: Boolean(view?.figures.strokeCount),
  }));
  // The dialog is this screen's own, so that it goes if the session ends by itself meanwhile.
  const [isAsking, setAsking] = useState(false);
  const askToFinish = (): void => (hasBegun || isRace ? setAsking(true) : recorder.finish());
  useBackButton(askToFinish);

  return (
    <View className="flex-row gap-2">
      {isHeld && (
        <Button label="Resume" icon={Play} className="flex-1" onPress={() => recorder.resume()} />
      )}
      {!isHeld && !isRace && (
        <Button
          label="Pause"
          icon={Pause}
          variant="tinted"
          className="flex-1"
          disabled={!hasBegun}
          onPress={() => recorder.pause()}
        />
      )}
      <Button
        label="Finish"
        icon={Flag}
        variant="outline"
        className="flex-1"
        onPress={askToFinish}
      />
      {isAsking && (
        <Dialog
          title={isRace ? 'Stop before the line?' : 'Finish this session?'}
          message={
            isRace
              ? 'You will get no place, and can still save the session.'
              : 'Recording goes on until you do.'
          }
          onDismiss={() => setAsking(false)}
        >
          <Button
            label="Keep going"
            variant="outline"
            className="flex-1"
            onPress={() => setAsking(false)}
          />
          <Button label="Finish" className="flex-1" onPress={() => recorder.finish()} />
        </Dialog>
      )}
    </View>
  );
}
