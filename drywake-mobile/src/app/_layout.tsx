import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RecoveryDialog } from '../components/live/RecoveryDialog';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Shell } from '../components/ui/Shell';
import { useApp, useSlice } from '../hooks/useApp';
import type { Scene } from '../stores/sceneStore';

/** A route can be open only in its own scene. When the scene changes, the first of its routes opens. */
const ROUTES: Record<Scene, string[]> = {
  home: [
    '(tabs)',
    'connect',
    'opponent',
    'workout/[id]',
    'session/[id]',
    'sign-in',
    'paddler',
    'layouts/index',
    'layouts/[id]',
    'devices/index',
    'devices/[id]',
    'privacy',
    'race/join',
    '+not-found',
  ],
  lobby: ['race/lobby'],
  live: ['live'],
  results: ['race/results'],
  summary: ['summary'],
};

export default function RootLayout(): ReactNode {
  const current = useSlice('scene', (scene) => scene);
  return (
    <GestureHandlerRootView>
      <Shell>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false, title: 'Drywake' }}>
          {Object.entries(ROUTES).map(([scene, names]) => (
            <Stack.Protected key={scene} guard={scene === current}>
              {names.map((name) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  options={{ presentation: name === 'connect' ? 'modal' : 'card' }}
                />
              ))}
            </Stack.Protected>
          ))}
        </Stack>
        <RecoveryDialog />
      </Shell>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { platform } = useApp();
  useEffect(() => {
    platform.report({ code: 'screen-failed' });
  }, [platform]);
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon={TriangleAlert}
        title="This screen ran into a problem"
        detail="Nothing is lost, and a session that was recording still is."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
