import type { AppStateStatic, BackHandlerStatic } from 'react-native';
import type { Platform } from '../types/platform';

export function lifecycle(
  appState: AppStateStatic,
  back: BackHandlerStatic,
): Pick<Platform, 'onForeground' | 'takeBack'> {
  return {
    onForeground(listener) {
      appState.addEventListener('change', (state) => state === 'active' && listener());
    },
    takeBack(listener) {
      const subscription = back.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
