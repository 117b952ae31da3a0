import '@expo/metro-runtime';
import { createApp } from 'drywake-mobile/createApp';
import { Root } from 'drywake-mobile/root';
import { registerRootComponent } from 'expo';
import { Workbench } from './controls/Workbench.tsx';
import { createSimulation, type DevSettings } from './simulation.ts';

const settings: DevSettings = {
  apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL,
  helperUrl: process.env.EXPO_PUBLIC_DEV_HELPER_URL,
  controls: true,
  // Browser tests set this before the page loads.
  ...(globalThis as { drywakeSettings?: Partial<DevSettings> }).drywakeSettings,
};
const simulation = createSimulation(settings);
const app = createApp(simulation.platform);
// For browser tests, and for the console.
Object.assign(globalThis, { drywake: Object.assign(simulation, { app }) });

registerRootComponent(() =>
  settings.controls ? (
    <Workbench simulation={simulation} app={app} helperUrl={settings.helperUrl}>
      <Root app={app} />
    </Workbench>
  ) : (
    <Root app={app} />
  ),
);
