import { randomInt, randomUUID } from 'node:crypto';
import {
  joinFault,
  NEW_PROFILE,
  sessionSchema,
  splitSession,
  supersedes,
  withSoundStamp,
  workoutSchema,
} from 'drywake-core';
import { ApiError } from 'drywake-mobile/utils/errors';

function refuse(status, message) {
  throw new ApiError('fake', status, message);
}

function valid(schema, value) {
  return schema.safeParse(value).data ?? refuse(400, 'body: Not valid');
}

/** The API in memory, and a race socket whose states the test writes. */
export class FakeServer {
  users = new Map();
  tokens = new Map();
  codes = new Map();
  races = new Map();
  calls = [];
  pageSize = 3;
  socket = { watchers: new Set(), connected: true, progress: [], lateResults: [] };
  /** Stands between the app and the server, to delay or lose a request or its reply. */
  network = (_name, serve) => serve();

  constructor(public clock) {}

  codeFor = (email) => this.codes.get(email);

  api = {
    ...this.routes({
      requestCode: ({ email }) => void this.codes.set(email, `${randomInt(100_000, 1_000_000)}`),
      login: ({ email, code }) => {
        if (this.codes.get(email) !== code) refuse(401, 'code: That code is wrong or has expired');
        this.codes.delete(email);
        const profile = { ...NEW_PROFILE, userId: randomUUID(), deletionRequestedAt: null };
        const fresh = { email, profile, revision: 0, sessions: new Map(), workouts: new Map() };
        this.users.set(email, this.users.get(email) ?? fresh);
        const token = randomUUID();
        this.tokens.set(token, this.users.get(email));
        return { token, profile: this.users.get(email).profile };
      },
      time: () => this.clock.wall(),
    }),
    as: (token) => this.routes(this.accountRoutes(token)),
  };

  raceSocket = (_token, _code, watcher) => {
    const { socket } = this;
    socket.watchers.add(watcher);
    watcher.onConnection(socket.connected);
    return {
      send: async (progress) => socket.connected && socket.progress.push(progress) > 0,
      close: () => socket.watchers.delete(watcher),
    };
  };

  emitState(race) {
    for (const watcher of this.socket.watchers) watcher.onState(race);
  }

  routes(handlers) {
    const serve =
      (name) =>
      async (...args) => {
        this.calls.push({ name, atMs: this.clock.now() });
        return this.network(name, async () =>
          structuredClone(handlers[name](...structuredClone(args))),
        );
      };
    return Object.fromEntries(Object.keys(handlers).map((name) => [name, serve(name)]));
  }

  accountRoutes(token) {
    const me = () => {
      const user = this.tokens.get(token);
      return user && this.users.get(user.email) === user ? user : refuse(401, 'Sign in again');
    };
    const race = (code) => (me() && this.races.get(code)?.race) ?? refuse(404, 'Race not found');
    const isMe = ({ userId }) => userId === me().profile.userId;
    return {
      logout: () => void (me() && this.tokens.delete(token)),
      profile: () => me().profile,
      updateProfile: (patch) => Object.assign(me().profile, patch),
      requestDeletion: () => {
        const { email, profile } = me();
        this.users.delete(email);
        return { ...profile, deletionRequestedAt: new Date(this.clock.wall()).toISOString() };
      },
      pushSession: (sent) => {
        if (sent.deleted) return this.push(me(), 'sessions', sent);
        if (sent.strokes) {
          const { summary, body } = splitSession(valid(sessionSchema, sent));
          return this.push(me(), 'sessions', summary, body);
        }
        const held =
          me().sessions.get(sent.id) ?? refuse(400, 'strokes: A new session needs its strokes');
        return held.body ? this.push(me(), 'sessions', sent, held.body) : held.item;
      },
      pullSessions: (since) => this.pull(me().sessions, since),
      session: (id) => {
        const { item, body } = me().sessions.get(id) ?? {};
        return body ? { ...item, ...body } : refuse(404, 'id: Session not found');
      },
      pushWorkout: (sent) =>
        this.push(me(), 'workouts', sent.deleted ? sent : valid(workoutSchema, sent)),
      pullWorkouts: (since) => this.pull(me().workouts, since),
      createRace: (heading) => {
        const code = `RACE${22 + this.races.size}`;
        this.races.set(code, {
          creator: me(),
          race: { ...heading, code, status: 'lobby', entrants: [] },
        });
        return race(code);
      },
      races: () =>
        [...this.races.values()]
          .filter((each) => each.creator === me() || each.race.entrants.some(isMe))
          .map((each) => each.race),
      race,
      joinRace: (code) => {
        if (race(code).entrants.some(isMe)) return race(code);
        const fault = joinFault(race(code), this.clock.wall());
        if (fault) refuse(409, fault);
        const { userId, displayName } = me().profile;
        race(code).entrants.push({
          userId,
          displayName,
          distanceM: 0,
          tMs: 0,
          finishedAt: null,
          place: null,
          late: false,
        });
        return race(code);
      },
      sendLateResult: (code, result) => this.socket.lateResults.push(result) && race(code),
    };
  }

  push(user, kind, sent, body) {
    const item = withSoundStamp({ ...sent, userId: user.profile.userId }, this.clock.wall());
    const held = user[kind].get(item.id)?.item;
    if (held && !supersedes(item, held)) return held;
    user[kind].set(item.id, { item, body, revision: ++user.revision });
    return item;
  }

  pull(rows, since = '0') {
    const newer = [...rows.values()].filter((row) => row.revision > Number(since));
    const page = newer.sort((a, b) => a.revision - b.revision).slice(0, this.pageSize);
    return {
      items: page.map((row) => row.item),
      cursor: `${page.at(-1)?.revision ?? since}`,
      more: newer.length > page.length,
    };
  }
}
