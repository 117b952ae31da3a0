import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { LayoutChoices } from '../../components/layouts/LayoutChoices';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { goBack } from '../../utils/navigation';

export default function LayoutsScreen(): ReactNode {
  return (
    <Screen
      title="Tile layouts"
      onBack={goBack}
      footer={
        <Button
          label="Create layout"
          icon={Plus}
          className="flex-1"
          onPress={() => router.push('/layouts/new')}
        />
      }
    >
      <LayoutChoices onEdit={(id) => router.push(`/layouts/${id}`)} />
    </Screen>
  );
}
