import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';

interface Props {
  label: string;
  className: string;
  /** On Android's Back, and on a tap outside. */
  onDismiss?(): void;
  children: ReactNode;
}

export function Overlay({ label, className, onDismiss, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={() => onDismiss?.()}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim/60">
        <View className={`flex-1 items-center ${className}`}>
          {onDismiss && (
            <Pressable
              role="button"
              aria-label="Dismiss"
              onPress={() => onDismiss()}
              className="absolute inset-0"
            />
          )}
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
