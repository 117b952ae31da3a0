import type { Login } from 'drywake-core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { SignInForm } from '../components/account/SignInForm';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useApp } from '../hooks/useApp';
import { useFeedback } from '../hooks/useFeedback';
import { useOwnerless } from '../hooks/useOwnerless';
import { useTask } from '../hooks/useTask';
import { goBack } from '../utils/navigation';

export default function SignInScreen(): ReactNode {
  const { auth, sync, platform } = useApp();
  const { confirm, toast } = useFeedback();
  const ownerless = useOwnerless();
  const offerToAttach = useTask(async () => {
    const message = `This phone has ${ownerless} outside any account. You can also decide later, in the Logbook.`;
    if (!(await confirm({ title: 'Add to your account?', message, yes: 'Add', no: 'Not now' })))
      return;
    await sync.attach();
    toast('Added. The Logbook shows the upload');
  });

  async function signIn(login: Login): Promise<void> {
    await auth.signIn(login);
    goBack();
    if (ownerless) void offerToAttach.run();
  }

  return (
    <Screen title="Sign in" onBack={goBack}>
      {platform.server ? (
        <SignInForm requestCode={(request) => auth.requestCode(request)} signIn={signIn} />
      ) : (
        <EmptyState
          icon={CloudOff}
          title="No server is configured"
          detail="This build of Drywake keeps everything on your phone."
        />
      )}
    </Screen>
  );
}
