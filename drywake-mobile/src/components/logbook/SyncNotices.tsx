import { formatCount } from 'drywake-core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useApp, useSlice } from '../../hooks/useApp';
import { useRows } from '../../hooks/useRows';
import { useTask } from '../../hooks/useTask';
import { NEEDS_ACCOUNT } from '../../utils/errors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { useOwnerless } from '../../hooks/useOwnerless';

/** What stands between this phone's rows and the online logbook, if anything does. */
export function SyncNotices({ onSignIn }: { onSignIn(): void }): ReactNode {
  const { sync } = useApp();
  const { userId, online, attaching } = useSlice('status', (status) => status);
  const ownerless = useOwnerless();
  const attach = useTask(() => sync.attach());
  const left =
    useRows('sessions')?.filter(({ slot, state }) => state === 'pending' && attaching.has(slot))
      .length ?? 0;

  if (!userId || !online) {
    const detail = userId
      ? 'You are offline. Sessions sync when you are back.'
      : 'Your online logbook needs an account.';
    return (
      <Banner icon={CloudOff} title={NEEDS_ACCOUNT} detail={detail}>
        {!userId && <Button label="Sign in" onPress={onSignIn} />}
      </Banner>
    );
  }
  if (ownerless) {
    return (
      <Banner icon={CloudUpload} title={`${ownerless} only on this phone`}>
        <Button label="Add to account" busy={attach.busy} onPress={attach.run} />
      </Banner>
    );
  }
  if (left === 0) return null;
  return (
    <Card title={`Uploaded ${attaching.size - left} of ${formatCount(attaching.size, 'session')}`}>
      <ProgressBar label="Upload" share={1 - left / attaching.size} />
    </Card>
  );
}
