import { HttpException, type OnModuleDestroy } from '@nestjs/common';
import { type OnGatewayInit, SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { raceProgressSchema, raceWatchSchema } from 'drywake-core';
import pLimit, { type LimitFunction } from 'p-limit';
import type { DefaultEventsMap as Events, Server, Socket } from 'socket.io';
import { type Caller, TokensService } from '../auth/tokens.service.ts';
import { logFault } from '../common/faultLog.ts';
import { validate } from '../common/validation.ts';
import { ProgressService } from './progress.service.ts';
import { belongsTo } from './raceRecords.ts';
import { RacesService } from './races.service.ts';

const STATE_EVERY_MS = 1000;
/** Ten minutes of progress that a stalled network lets go at once. Beyond that is a flood. */
const MOST_QUEUED = 600;

interface Watcher extends Caller {
  inTurn: LimitFunction;
  code?: string;
}

type RaceServer = Server<Events, Events, Events, Watcher>;
type RaceSocket = Socket<Events, Events, Events, Watcher>;

interface Ack {
  accepted: boolean;
  message?: string;
}

/** Each process reads the watched races from PostgreSQL and tells its own sockets, so none is special. */
@WebSocketGateway({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 100_000 })
export class RacesGateway implements OnGatewayInit, OnModuleDestroy {
  private timer: NodeJS.Timeout | undefined;
  private round: Promise<void> | null = null;

  constructor(
    private readonly tokens: TokensService,
    private readonly races: RacesService,
    private readonly progress: ProgressService,
  ) {}

  afterInit(server: RaceServer): void {
    server.use((socket, next) => {
      this.tokens.identify(socket.handshake.auth.token).then(
        (caller) => {
          socket.data = { ...caller, inTurn: pLimit(1) };
          next();
        },
        (error: unknown) => next(new Error(this.refuse(error, 'connect').message)),
      );
    });
    this.timer = setInterval(() => {
      this.round ??= this.broadcast(server)
        .catch((error: unknown) => logFault(error, 'race:state'))
        .finally(() => (this.round = null));
    }, STATE_EVERY_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.round;
  }

  @SubscribeMessage('race:watch')
  watch(socket: RaceSocket, message: unknown): Promise<Ack> {
    return this.answer(socket, 'race:watch', async ({ userId, code: before }) => {
      const record = await this.races.find(userId, validate(raceWatchSchema, message).code);
      if (!belongsTo(record, userId))
        throw new HttpException('Only its entrants and creator can watch a race', 403);
      if (before) await socket.leave(before);
      socket.data.code = record.race.code;
      if (socket.connected) await socket.join(record.race.code);
      socket.emit('race:state', record.race);
    });
  }

  @SubscribeMessage('race:progress')
  report(socket: RaceSocket, message: unknown): Promise<Ack> {
    return this.answer(socket, 'race:progress', ({ userId }) =>
      this.progress.record(userId, validate(raceProgressSchema, message), 'live'),
    );
  }

  /** A socket's messages are handled in order, and one that is refused leaves the socket open. */
  private async answer(
    { data }: RaceSocket,
    event: string,
    work: (watcher: Watcher) => Promise<void>,
  ): Promise<Ack> {
    if (data.inTurn.pendingCount >= MOST_QUEUED)
      return { accepted: false, message: 'Too many messages' };
    return data.inTurn(work, data).then(
      () => ({ accepted: true }),
      (error: unknown) => this.refuse(error, event),
    );
  }

  private refuse(error: unknown, event: string): Ack {
    if (error instanceof HttpException) return { accepted: false, message: error.message };
    logFault(error, event);
    return { accepted: false, message: 'Try again in a minute' };
  }

  private async broadcast(server: RaceServer): Promise<void> {
    const sockets = [...server.sockets.sockets.values()];
    if (sockets.length === 0) return;
    const [holders, races] = await Promise.all([
      this.tokens.holdersOf(sockets.map(({ data }) => data.tokenHash)),
      this.races.listByCode([...new Set(sockets.flatMap(({ data }) => data.code ?? []))]),
    ]);
    const stillGood = new Set(holders.map(({ tokenHash }) => tokenHash));
    for (const socket of sockets) if (!stillGood.has(socket.data.tokenHash)) socket.disconnect();
    for (const race of races) server.to(race.code).emit('race:state', race);
  }
}
