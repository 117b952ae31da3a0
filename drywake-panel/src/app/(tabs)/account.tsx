import { PrivacyNotes } from 'drywake-mobile/components/account/PrivacyNotes';
import { AppText } from 'drywake-mobile/components/ui/AppText';
import { Button } from 'drywake-mobile/components/ui/Button';
import { Card } from 'drywake-mobile/components/ui/Card';
import { Screen } from 'drywake-mobile/components/ui/Screen';
import { DELETE_ACCOUNT } from 'drywake-mobile/constants/questions';
import { useFeedback } from 'drywake-mobile/hooks/useFeedback';
import { useTask } from 'drywake-mobile/hooks/useTask';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { deleteAccount, signOut } from '../../services/account.service';
import { useAccount } from '../../stores/accountStore';

export default function AccountPage(): ReactNode {
  const { grant, email } = useAccount();
  const { confirm } = useFeedback();
  const erase = useTask(deleteAccount);
  return (
    <Screen title="Account">
      <Card title={grant?.profile.displayName}>
        <AppText tone="soft">{email}</AppText>
        <View className="flex-row flex-wrap gap-3">
          <Button label="Sign out" variant="outline" onPress={signOut} />
          <Button
            label="Request data deletion"
            variant="cautious"
            busy={erase.busy}
            onPress={async () => (await confirm(DELETE_ACCOUNT)) && erase.run()}
          />
        </View>
      </Card>
      <PrivacyNotes />
    </Screen>
  );
}
