import { Shell } from 'drywake-mobile/components/ui/Shell';
import { useTypefaces } from 'drywake-mobile/hooks/useTypefaces';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../stores/accountStore';

export default function RootLayout(): ReactNode {
  const isSignedIn = useAccount(({ grant }) => grant !== null);
  if (!useTypefaces()) return null;
  return (
    <Shell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="session/[id]" />
          <Stack.Screen name="race/new" />
          <Stack.Screen name="race/[code]" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </Shell>
  );
}
