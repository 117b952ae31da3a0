import type { ReactNode } from 'react';
import { PrivacyNotes } from '../components/account/PrivacyNotes';
import { Screen } from '../components/ui/Screen';
import { goBack } from '../utils/navigation';

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Your data" onBack={goBack}>
      <PrivacyNotes />
    </Screen>
  );
}
