import type {
  CodeRequest,
  Grant,
  Login,
  NewRace,
  Page,
  Position,
  Profile,
  ProfilePatch,
  Race,
  RaceProgress,
  Session,
  SessionSummary,
  Tombstone,
  Workout,
} from 'drywake-core';

/** The server's REST routes. Every failure is an `ApiError`. */
export interface Api {
  requestCode(request: CodeRequest): Promise<void>;
  login(login: Login): Promise<Grant>;
  /** The server's clock, in milliseconds since 1970. */
  time(): Promise<number>;
  as(token: string): AccountApi;
}

export interface AccountApi {
  logout(): Promise<void>;
  profile(): Promise<Profile>;
  updateProfile(patch: ProfilePatch): Promise<Profile>;
  requestDeletion(): Promise<Profile>;
  /** Gives back the version that won. A summary alone keeps the strokes that the server has. */
  pushSession(session: Session | SessionSummary | Tombstone): Promise<SessionSummary | Tombstone>;
  pullSessions(since?: string): Promise<Page<SessionSummary>>;
  session(id: string): Promise<Session>;
  pushWorkout(workout: Workout | Tombstone): Promise<Workout | Tombstone>;
  pullWorkouts(since?: string): Promise<Page<Workout>>;
  createRace(race: NewRace): Promise<Race>;
  races(): Promise<Race[]>;
  race(code: string): Promise<Race>;
  joinRace(code: string): Promise<Race>;
  sendLateResult(code: string, result: Position): Promise<Race>;
}

export interface RaceWatcher {
  onState(race: Race): void;
  onConnection(connected: boolean): void;
}

/** One race's live connection. After a drop it rejoins by itself. */
export interface RaceChannel {
  /** Whether the server took it. Nothing is queued while the connection is down. */
  send(progress: RaceProgress): Promise<boolean>;
  close(): void;
}

export type RaceSocket = (token: string, code: string, watcher: RaceWatcher) => RaceChannel;

export interface Server {
  api: Api;
  raceSocket: RaceSocket;
}
