import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApp, useSlice } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useTask } from '../../hooks/useTask';
import { displayNameOf } from '../../stores/accountStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Logo } from '../ui/Logo';

export function AccountCard({ onSignIn }: { onSignIn(): void }): ReactNode {
  const { auth } = useApp();
  const { confirm } = useFeedback();
  const { userId, signInExpired } = useSlice('status', (status) => status);
  const { name, email } = useSlice('account', (account) => ({
    name: displayNameOf(account),
    email: account.email,
  }));
  const signOut = useTask(async () => {
    const message =
      'Your sessions stay on this phone. Any that are pending sync when you sign in again.';
    if (await confirm({ title: 'Sign out?', message, yes: 'Sign out' })) await auth.signOut();
  });
  const invitation = signInExpired
    ? 'Your sign-in has ended. Your sessions are still here.'
    : 'Sign in to sync your logbook and join races.';
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Logo size={48} />
        <View className="flex-1">
          <AppText variant="heading">{userId ? name : 'Not signed in'}</AppText>
          <AppText variant="caption" tone="soft">
            {userId ? email : invitation}
          </AppText>
        </View>
      </View>
      {userId ? (
        <Button label="Sign out" variant="outline" onPress={signOut.run} />
      ) : (
        <Button label="Sign in" onPress={onSignIn} />
      )}
    </Card>
  );
}
