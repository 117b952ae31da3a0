import { formatInstant } from 'drywake-core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { DELETE_ACCOUNT } from '../../constants/questions';
import { useApp, useSlice } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useTask } from '../../hooks/useTask';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const ERASE_COPIES = {
  title: 'Erase this phone’s copies?',
  message: 'They are the last copies of those sessions and workouts.',
  yes: 'Erase',
  destructive: true,
};

/** The request for data deletion, and what has become of it. */
export function Deletion(): ReactNode {
  const app = useApp();
  const { confirm } = useFeedback();
  const isSignedIn = useSlice('status', ({ userId }) => userId !== null);
  const deletion = useSlice('account', (account) => account.deletion);
  const request = useTask(() => app.deletion.request());
  const settle = useTask((choice: 'erase' | 'keep') => app.deletion.settleCopies(choice));
  const when = deletion && formatInstant(deletion.requestedAt);

  if (deletion?.state === 'unconfirmed' && !request.busy) {
    return (
      <Banner
        failed
        icon={CloudAlert}
        title="Deletion not confirmed"
        detail={`You asked on ${when}, and no answer came.${isSignedIn ? '' : ' Sign in to ask again.'}`}
      >
        {isSignedIn && <Button label="Retry" variant="cautious" onPress={request.run} />}
      </Banner>
    );
  }
  return (
    <>
      {deletion?.state === 'settled' && (
        <Banner
          icon={ShieldCheck}
          title="Deleted"
          detail={`Your data left the server on ${when}.`}
        />
      )}
      {deletion?.state === 'deleted' && (
        <Banner
          icon={ShieldCheck}
          title="Deleted"
          detail={`Your data left the server on ${when}. Erase this phone’s copies too?`}
        >
          <Button label="Keep them" variant="outline" onPress={() => settle.run('keep')} />
          <Button
            label="Erase them"
            variant="cautious"
            busy={settle.busy}
            onPress={async () => (await confirm(ERASE_COPIES)) && settle.run('erase')}
          />
        </Banner>
      )}
      {isSignedIn && (
        <Button
          label="Request data deletion"
          variant="cautious"
          busy={request.busy}
          onPress={async () => (await confirm(DELETE_ACCOUNT)) && request.run()}
        />
      )}
    </>
  );
}
