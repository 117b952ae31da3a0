import { raceSchema } from 'drywake-core';
import { io } from 'socket.io-client';
import type { RaceSocket, Server } from '../types/api';
import { httpApi } from './httpApi';

const ACK_MS = 4000;
const REJOIN_MS = 2000;

function raceSocket(address: string): RaceSocket {
  const { origin, pathname } = new URL(address);
  return (token, code, watcher) => {
    const socket = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: REJOIN_MS,
    });
    let heardMs = 0;
    // Socket.IO does not try again after the server has turned it away, as one without its database does.
    const watchdog = setInterval(() => {
      if (!socket.active) socket.connect();
      if (performance.now() - heardMs < REJOIN_MS * 2) return;
      watcher.onConnection(false);
      if (socket.connected) socket.emit('race:watch', { code });
    }, REJOIN_MS);

    socket.on('connect', () => socket.emit('race:watch', { code }));
    socket.on('disconnect', () => watcher.onConnection(false));
    socket.on('race:state', (state: unknown) => {
      const race = raceSchema.safeParse(state).data;
      if (!race) return;
      heardMs = performance.now();
      watcher.onConnection(true);
      watcher.onState(race);
    });
    return {
      async send(progress) {
        if (!socket.connected) return false;
        const reply = socket.timeout(ACK_MS).emitWithAck('race:progress', progress);
        return reply.then(({ accepted }: { accepted: boolean }) => accepted).catch(() => false);
      },
      close() {
        clearInterval(watchdog);
        socket.off().disconnect();
      },
    };
  };
}

export function httpServer(address: string): Server {
  return { api: httpApi(address), raceSocket: raceSocket(address) };
}
