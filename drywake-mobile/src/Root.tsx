import '../global.css';
import { ExpoRoot } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import type { App } from './createApp';
import { AppContext } from './hooks/useApp';
import { useTypefaces } from './hooks/useTypefaces';

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ app }: { app: App }): ReactNode {
  const hasTypefaces = useTypefaces();
  const ready = useStore(app.stores.status, (status) => status.ready) && hasTypefaces;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return <AppContext value={app}>{ready && <ExpoRoot context={routes} />}</AppContext>;
}
