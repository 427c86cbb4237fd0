import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import {
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  LIMITS,
  type Uuid,
} from '@food-delivery/domain';
import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Caller } from '../access/caller';
import { TokenService } from '../access/token.service';
import { ChangeFeed } from '../database/change-feed';
import { PrismaService } from '../database/prisma.service';
import { toApiError } from '../errors/to-api-error';
import { Settings } from '../settings/settings';
import { closeSoon, Connection } from './connection';
import { SocketHub } from './socket-hub';

const CLOSE_GOING_AWAY = 1001;
const CLOSE_TRY_AGAIN = 1013;

type Admission = { caller: Caller; now: Date } | { closeCode: number };

/** Opens `/ws?token=…`, keeps its heartbeat, and closes it when its sign-in ends. */
@Injectable()
export class SocketGateway implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(SocketGateway.name);
  private readonly server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: LIMITS.socketFrameBytes,
  });
  /** For each handshake under way, the sign-ins that have ended since its token was sent to be checked. */
  private readonly handshakes = new Set<Set<Uuid>>();
  private readonly serving = new Set<Promise<void>>();
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly http: HttpAdapterHost,
    private readonly hub: SocketHub,
    private readonly feed: ChangeFeed,
    private readonly tokens: TokenService,
    private readonly prisma: PrismaService,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    const httpServer = this.http.httpAdapter.getHttpServer() as Server;
    httpServer.on(
      'upgrade',
      (request, stream, head) => void this.upgrade(request, stream, head),
    );
    this.feed.on('sign_in', (signInId) => this.endSignIn(signInId));
    this.feed.onResync(() => this.recheckSignIns());
    this.heartbeat = setInterval(() => void this.beat(), HEARTBEAT_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.heartbeat);
    this.server.close();
    this.hub.connections.forEach((connection) =>
      connection.close(CLOSE_GOING_AWAY),
    );
    await Promise.all(this.serving);
  }

  /** Silent while changes cannot be heard, so that devices show that they are offline. */
  async beat(): Promise<void> {
    if (!this.feed.listening || this.hub.connections.size === 0) return;
    try {
      const now = await this.prisma.now();
      this.hub.toEveryone('heartbeat', { server_time: now.toISOString() });
    } catch (error) {
      this.logger.error(error);
    }
  }

  private async upgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> {
    stream.on('error', () => stream.destroy());
    const ended = new Set<Uuid>();
    this.handshakes.add(ended);
    const admission = await this.admit(request.url ?? '');
    this.handshakes.delete(ended);

    this.server.handleUpgrade(request, stream, head, (socket) => {
      // `ws` closes the socket by itself, with the right code, after an oversized or malformed frame.
      socket.on('error', (error) => this.logger.debug(error.message));
      if ('closeCode' in admission) closeSoon(socket, admission.closeCode);
      else if (ended.has(admission.caller.signInId))
        closeSoon(socket, CLOSE_UNAUTHORIZED);
      else this.open(socket, admission.caller, admission.now);
    });
  }

  private async admit(url: string): Promise<Admission> {
    const token = new URLSearchParams(url.split('?')[1]).get('token') ?? '';
    try {
      return {
        caller: await this.tokens.verify(token),
        now: await this.prisma.now(),
      };
    } catch (error) {
      // An unreachable database must not look like a sign-out.
      return {
        closeCode:
          toApiError(error).status === 401
            ? CLOSE_UNAUTHORIZED
            : CLOSE_TRY_AGAIN,
      };
    }
  }

  private open(socket: WebSocket, caller: Caller, now: Date): void {
    const connection = new Connection(caller, socket);
    connection.send('ready', {
      server_time: now.toISOString(),
      deadlines: {
        reminder_seconds: this.settings.orderReminderSeconds,
        late_seconds: this.settings.orderLateSeconds,
        expiry_seconds: this.settings.orderExpirySeconds,
      },
    });
    const served = this.hub
      .serve(connection)
      .finally(() => this.serving.delete(served));
    this.serving.add(served);
  }

  private endSignIn(signInId: Uuid): void {
    this.handshakes.forEach((ended) => ended.add(signInId));
    for (const connection of this.hub.connections) {
      if (connection.caller.signInId === signInId)
        connection.close(CLOSE_UNAUTHORIZED);
    }
  }

  /** Sign-outs went unheard while the feed was down. */
  private async recheckSignIns(): Promise<void> {
    for (const connection of [...this.hub.connections]) {
      try {
        if (!(await this.tokens.isLive(connection.caller.signInId)))
          connection.close(CLOSE_UNAUTHORIZED);
      } catch {
        connection.close(CLOSE_TRY_AGAIN);
      }
    }
  }
}
