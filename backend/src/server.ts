import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { AddressInfo } from 'node:net';
import { AppModule } from './app.module';
import { openDatabase } from './database/open-database';
import { errorCode, OperatorError } from './errors/operator-error';
import { configureHttp } from './http/configure-http';
import { WaitingRoom } from './http/waiting-room';
import { JsonLogger } from './logging/json-logger';
import { Settings, type Environment } from './settings/settings';

/** How long requests under way get to finish when the server stops. */
const GRACE_MS = 3_000;

export interface RunningServer {
  app: NestExpressApplication;
  /** Such as `http://127.0.0.1:3000`. */
  url: string;
  close: () => Promise<void>;
}

async function listen(
  app: NestExpressApplication,
  { host, port }: Settings,
): Promise<string> {
  const server = app.getHttpServer();
  try {
    await new Promise<void>((resolve, reject) =>
      server.once('error', reject).listen(port, host, resolve),
    );
  } catch (error) {
    throw new OperatorError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use: stop what is using it, or set PORT to another.`
        : `The server cannot listen on ${host}, port ${port} (${errorCode(error)}): check HOST and PORT.`,
    );
  }
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${(server.address() as AddressInfo).port}`;
}

async function stop(app: NestExpressApplication): Promise<void> {
  const deadline = setTimeout(
    () => app.getHttpServer().closeAllConnections(),
    GRACE_MS,
  );
  await app.close();
  clearTimeout(deadline);
}

async function start(
  settings: Settings,
  room: WaitingRoom,
): Promise<RunningServer> {
  const logger = new JsonLogger(settings.logLevel);
  const database = await openDatabase(settings);
  let app: NestExpressApplication | undefined;
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> =>
    (closing ??= Promise.resolve(app && stop(app)).finally(() =>
      database.close(),
    ));
  try {
    app = await NestFactory.create<NestExpressApplication>(
      AppModule.on(settings, database),
      {
        logger,
        bodyParser: false,
        abortOnError: false,
      },
    );
    configureHttp(app, settings, logger.pino);
    await app.init();
    room.freePort();
    const url = await listen(app, settings);
    room.admitTo(app.getHttpServer());
    return { app, url, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Migrates, then serves the API, the socket and the web app on one port. */
export async function startServer(env: Environment): Promise<RunningServer> {
  const settings = new Settings(env);
  const room = new WaitingRoom();
  // On PostgreSQL a start is quick, and a refusal sends the proxy on to another process.
  if (!settings.databaseUrl) await room.open(settings.port, settings.host);
  try {
    return await start(settings, room);
  } catch (error) {
    room.turnAway();
    throw error;
  }
}
