import { formatInstant } from 'drywake-core';
import { SignInForm } from 'drywake-mobile/components/account/SignInForm';
import { Banner } from 'drywake-mobile/components/ui/Banner';
import { Screen } from 'drywake-mobile/components/ui/Screen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { server, signIn } from '../services/account.service';
import { useAccount } from '../stores/accountStore';

export default function SignInPage(): ReactNode {
  const deletedAt = useAccount((account) => account.deletedAt);
  return (
    <Screen title="Drywake">
      {deletedAt !== null && (
        <Banner
          icon={ShieldCheck}
          title="Deleted"
          detail={`Your data left the server on ${formatInstant(deletedAt)}.`}
        />
      )}
      <SignInForm requestCode={server.api.requestCode} signIn={signIn} />
    </Screen>
  );
}
