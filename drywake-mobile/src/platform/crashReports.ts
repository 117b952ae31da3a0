import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type { Platform } from '../types/platform';

/** Null stands for a build without Firebase. Getting the instance is what installs its crash handlers. */
export function crashReports(firebase: typeof Crashlytics | null): Platform['report'] {
  if (!firebase) return () => undefined;
  const crashlytics = firebase.getCrashlytics();
  return ({ code, route, status }) =>
    firebase.recordError(
      crashlytics,
      new Error([code, route, status].filter(Boolean).join(' ')),
      code,
    );
}
