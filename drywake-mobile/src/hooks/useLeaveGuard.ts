import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { goBack } from '../utils/navigation';
import { useFeedback } from './useFeedback';

/** Asks before a screen with unsaved changes is left. The function it gives leaves without asking. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const isSettled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
      destructive: true,
    };
    if (isSettled.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    isSettled.current = true;
    goBack();
  };
}
