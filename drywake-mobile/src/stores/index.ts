import type { SessionSummary, Workout } from 'drywake-core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { initialAccount } from './accountStore';
import { initialDevices } from './deviceStore';
import { initialLayouts } from './layoutStore';
import { initialLink } from './linkStore';
import { initialLive } from './liveStore';
import { initialRace } from './raceStore';
import { initialRows, type RowState } from './rowStore';
import { initialScan } from './scanStore';
import type { Scene } from './sceneStore';
import { initialSettings } from './settingsStore';
import { initialStatus } from './statusStore';
import { initialSync } from './syncStore';

const INITIAL = {
  account: initialAccount,
  devices: initialDevices,
  layouts: initialLayouts,
  link: initialLink,
  live: initialLive,
  race: initialRace,
  scan: initialScan,
  scene: 'home' as Scene,
  sessions: initialRows as RowState<SessionSummary>,
  settings: initialSettings,
  status: initialStatus,
  sync: initialSync,
  workouts: initialRows as RowState<Workout>,
};

export type States = typeof INITIAL;
export type Stores = { [Name in keyof States]: StoreApi<States[Name]> };

export function createStores(): Stores {
  const stores = Object.entries(INITIAL).map(([name, state]) => [name, createStore(() => state)]);
  return Object.fromEntries(stores) as Stores;
}
