import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useApp, useSlice } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import type { RadioState } from '../../types/radio';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const PROBLEMS: Partial<Record<RadioState, { title: string; detail: string }>> = {
  off: { title: 'Bluetooth is off', detail: 'Turn it on to reach your ergometer.' },
  denied: {
    title: 'Bluetooth permission denied',
    detail: 'Allow Nearby devices, or Location on Android 11 and older.',
  },
  locationOff: {
    title: 'Location is off',
    detail: 'Android needs it on to scan. Drywake never reads where you are.',
  },
  unsupported: {
    title: 'No Bluetooth Low Energy',
    detail: 'This phone cannot connect to an ergometer.',
  },
};

export function hasRadioProblem(state: RadioState): boolean {
  return state in PROBLEMS;
}

export function RadioBanner({ brief }: { brief?: boolean }): ReactNode {
  const { platform } = useApp();
  const state = useSlice('link', ({ radio }) => radio);
  const openSettings = useTask(() => platform.radio.openSettings(state));
  const problem = PROBLEMS[state];
  if (!problem) return null;
  return (
    <Banner
      failed
      icon={BluetoothOff}
      title={problem.title}
      detail={brief ? undefined : problem.detail}
    >
      {state !== 'unsupported' && (
        <Button
          label={brief ? 'Settings' : 'Open settings'}
          variant="tinted"
          onPress={openSettings.run}
        />
      )}
    </Banner>
  );
}
