import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useApp, useSlice } from '../../hooks/useApp';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function StorageBanner({ brief }: { brief?: boolean }): ReactNode {
  const { stores } = useApp();
  const { storageFailing, foundDamage } = useSlice('status', (status) => status);
  if (storageFailing) {
    const detail = brief
      ? undefined
      : 'Nothing is lost while Drywake stays open, and it keeps trying.';
    return (
      <Banner
        failed
        icon={HardDrive}
        title="Cannot save. Free some space, and keep Drywake open"
        detail={detail}
      />
    );
  }
  if (!foundDamage || brief) return null;
  return (
    <Banner
      failed
      icon={HardDrive}
      title="Some stored data is damaged"
      detail="It was left out. Everything else is whole."
    >
      <Button
        label="OK"
        variant="outline"
        onPress={() => stores.status.setState({ foundDamage: false })}
      />
    </Banner>
  );
}
