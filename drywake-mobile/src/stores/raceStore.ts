import type { Race, RaceGap } from 'drywake-core';

export interface RaceState {
  stage: 'none' | 'lobby' | 'racing' | 'results';
  race: Race | null;
  connected: boolean;
  secondsToStart: number;
  standing: RaceGap | null;
}

export const initialRace: RaceState = {
  stage: 'none',
  race: null,
  connected: false,
  secondsToStart: 0,
  standing: null,
};
