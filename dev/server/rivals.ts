import { cutAtFinish, type Race } from 'drywake-core';
import type { Server } from 'drywake-mobile/types/api';
import { signIn } from './localApi.ts';
import type { MailCatcher } from './mailCatcher.ts';

/** Either side of the simulated kayak's 3.0 m/s. */
const SPEEDS_MPS = { 'Simulated fast': 3.12, 'Simulated even': 2.97, 'Simulated slow': 2.8 };

function paddle({ raceSocket }: Server, token: string, code: string, speedMps: number): void {
  const channel = raceSocket(token, code, {
    onConnection() {},
    onState(race) {
      const tMs = Date.now() - Date.parse(race.startAt);
      const position = cutAtFinish(
        race,
        { tMs: 0, distanceM: 0 },
        { tMs, distanceM: (speedMps * tMs) / 1000 },
      );
      if (race.status === 'live') void channel.send({ code, ...position });
      if (race.status === 'finished') channel.close();
    },
  });
}

/** Accounts that join a real race and paddle it at a steady speed. Without a code they create one. */
export function rivalsOn(server: Server, mail: MailCatcher): (code: string) => Promise<Race> {
  const tokens = new Map<string, string>();
  return async (typedCode) => {
    let race: Race | undefined;
    for (const [displayName, speedMps] of Object.entries(SPEEDS_MPS)) {
      const email = `${displayName.toLowerCase().replace(' ', '-')}@drywake.test`;
      const token = tokens.get(email) ?? (await signIn(server.api, mail, email)).token;
      tokens.set(email, token);
      const api = server.api.as(token);
      await api.updateProfile({ displayName });
      const startAt = new Date(Date.now() + 100_000).toISOString();
      race ??= await (typedCode
        ? api.race(typedCode)
        : api.createRace({ title: 'Practice race', kind: 'distance', value: 250, startAt }));
      await api.joinRace(race.code);
      paddle(server, token, race.code, speedMps);
    }
    return race!;
  };
}
