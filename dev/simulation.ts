import NetInfo from '@react-native-community/netinfo';
import { version } from 'drywake-mobile/package.json';
import { phoneCues } from 'drywake-mobile/platform/cues';
import { httpServer } from 'drywake-mobile/platform/httpServer';
import { lifecycle } from 'drywake-mobile/platform/lifecycle';
import { watchNetwork } from 'drywake-mobile/platform/network';
import type { Fault, Platform } from 'drywake-mobile/types/platform';
import * as Audio from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { AppState, BackHandler } from 'react-native';
import { RunningClock } from './clock/runningClock.ts';
import { browserSecret, browserStorage } from './fakes/browserStorage.ts';
import { download } from './fakes/download.ts';
import { type Boathouse, createBoathouse, DEV_DRIVERS } from './machines/boathouse.ts';
import { SimulatedRadio } from './machines/simulatedRadio.ts';

export interface DevSettings {
  apiUrl: string | undefined;
  /** The dev server's source of sign-in codes and rivals. */
  helperUrl: string | undefined;
  controls: boolean;
  /** How far the phone's clock is wrong. */
  skewMs?: number;
}

/** The world around the app, and the handles to change it. */
export interface Simulation {
  platform: Platform;
  clock: RunningClock;
  radio: SimulatedRadio;
  boathouse: Boathouse;
  diskFull: boolean;
  flightMode: boolean;
  setFlightMode(on: boolean): void;
  cues: string[];
  faults: Fault[];
}

export function createSimulation({ apiUrl, skewMs = 0 }: DevSettings): Simulation {
  const clock = new RunningClock(Date.now() + skewMs);
  const boathouse = createBoathouse(clock);
  const radio = new SimulatedRadio(clock, Object.values(boathouse));
  const storage = browserStorage();
  const realCues = phoneCues(Audio, Haptics);
  let reportNetwork: (() => void) | undefined;

  function cue(name: keyof Platform['cues']): void {
    simulation.cues.push(name);
    realCues[name]();
  }

  const simulation: Simulation = {
    clock,
    radio,
    boathouse,
    diskFull: false,
    flightMode: false,
    setFlightMode(on) {
      simulation.flightMode = on;
      reportNetwork?.();
    },
    cues: [],
    faults: [],
    platform: {
      version,
      clock,
      newId: randomUUID,
      radio,
      drivers: DEV_DRIVERS,
      storage: {
        ...storage,
        write: (entries) =>
          simulation.diskFull
            ? Promise.reject(new Error('database or disk is full'))
            : storage.write(entries),
      },
      secret: browserSecret(),
      server: apiUrl ? httpServer(apiUrl) : null,
      watchNetwork: (listener) =>
        watchNetwork(NetInfo)((online) => {
          reportNetwork = () => listener(online && !simulation.flightMode);
          reportNetwork();
        }),
      onForeground: lifecycle(AppState, BackHandler).onForeground,
      // A browser has no hardware Back button.
      takeBack: () => () => undefined,
      cues: { beep: () => cue('beep'), vibrate: () => cue('vibrate') },
      stayAwake: async () => undefined,
      share: download,
      report: (fault) => simulation.faults.push(fault),
    },
  };
  return simulation;
}
