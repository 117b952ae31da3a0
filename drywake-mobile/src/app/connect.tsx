import type { ReactNode } from 'react';
import { DeviceFinder } from '../components/devices/DeviceFinder';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { goBack } from '../utils/navigation';

export default function ConnectScreen(): ReactNode {
  return (
    <Screen
      title="Connect"
      onBack={goBack}
      footer={<Button label="Done" className="flex-1" onPress={goBack} />}
    >
      <DeviceFinder />
    </Screen>
  );
}
