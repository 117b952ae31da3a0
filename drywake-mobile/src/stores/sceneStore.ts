import type { LiveState } from './liveStore';
import type { RaceState } from './raceStore';

/** Which part of the app is open. It follows from the recorder and the race, not from taps. */
export type Scene = 'home' | 'lobby' | 'live' | 'results' | 'summary';

export function sceneOf(live: LiveState['stage'], race: RaceState['stage']): Scene {
  if (race === 'lobby' || race === 'results') return race;
  return live === 'live' || live === 'summary' ? live : 'home';
}
