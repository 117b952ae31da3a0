import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const NOTES = {
  'On your phone':
    'Your sessions with every stroke and your heart rate, your workouts, weight, maximum heart rate, tile layouts and paired devices. Until you sign in or export, none of it leaves the phone. Drywake never reads your location.',
  'On the server':
    'Once you sign in: your e-mail address, name, weight, units, sessions, workouts and race results. They are encrypted on the way. Anyone with a race’s code sees the names and results in it, and nothing else of yours.',
  'Crash reports':
    'The app may send crashes and error codes to Firebase Crashlytics, with the phone’s model and an installation id. A report never holds strokes, notes or your address.',
  'Deleting it':
    'Request data deletion, in the app’s Profile or the web panel’s Account, erases your account at once and signs out every device. Race results keep your place under “Deleted paddler”. Uninstalling the app erases what is on the phone.',
};

export function PrivacyNotes(): ReactNode {
  return Object.entries(NOTES).map(([title, text]) => (
    <Card key={title} title={title}>
      <AppText tone="soft">{text}</AppText>
    </Card>
  ));
}
