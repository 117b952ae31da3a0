import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Feedback, FeedbackContext, type Question } from '../../hooks/useFeedback';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

const TOAST_MS = 4000;
/** Clear of the tab bar and a footer above it. */
const TOAST_LIFT = 148;

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const [asked, setAsked] = useState<(Question & { resolve(yes: boolean): void }) | null>(null);
  const feedback = useMemo(
    (): Feedback => ({
      toast: (message) => setToast({ message }),
      confirm: (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(yes: boolean): void {
    setAsked(null);
    asked?.resolve(yes);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {asked && (
        <Dialog title={asked.title} message={asked.message} onDismiss={() => answer(false)}>
          <Button
            label={asked.no ?? 'Cancel'}
            variant="outline"
            className="flex-1"
            onPress={() => answer(false)}
          />
          <Button
            label={asked.yes}
            variant={asked.destructive ? 'destructive' : 'primary'}
            className="flex-1"
            onPress={() => answer(true)}
          />
        </Dialog>
      )}
      <View
        aria-live="polite"
        className="absolute inset-x-5 items-center"
        style={{ bottom: bottom + TOAST_LIFT, pointerEvents: 'none' }}
      >
        {toast && (
          <Animated.View entering={FadeIn.duration(150)}>
            <View className="rounded-lg bg-ink px-4 py-3">
              <AppText variant="label" tone="page">
                {toast.message}
              </AppText>
            </View>
          </Animated.View>
        )}
      </View>
    </FeedbackContext>
  );
}
