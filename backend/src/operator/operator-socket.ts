import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { once } from 'node:events';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { Database } from '../database/database';
import { errorMessage, OperatorError } from '../errors/operator-error';
import { Settings } from '../settings/settings';
import { perform, type OperationRequest } from './operations';
import {
  SOCKET_NAME,
  socketFolder,
  viaShortPath,
  type OperationReply,
} from './socket-file';

/**
 * Only one process can open the embedded database, so while the server runs it performs
 * operators' commands for them. They arrive on a socket file that only its owner can open.
 */
@Injectable()
export class OperatorSocket implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(OperatorSocket.name);
  private readonly server = createServer((request, response) => {
    void this.answer(request).then((reply) =>
      response.end(JSON.stringify(reply)),
    );
  });

  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (this.settings.databaseUrl) return;
    const { dataDir } = this.settings;
    // This process holds the data folder's lock, so a socket that is there was left by a kill.
    await this.removeFolder();
    await mkdir(socketFolder(dataDir), { mode: 0o700 });
    await viaShortPath(dataDir, (address) =>
      once(this.server.listen(address), 'listening'),
    );
    await chmod(join(socketFolder(dataDir), SOCKET_NAME), 0o600);
  }

  async onModuleDestroy(): Promise<void> {
    if (!this.server.listening) return;
    await once(this.server.close(), 'close');
    await this.removeFolder();
  }

  private removeFolder(): Promise<void> {
    return rm(socketFolder(this.settings.dataDir), {
      recursive: true,
      force: true,
    });
  }

  private async answer(request: IncomingMessage): Promise<OperationReply> {
    try {
      const operation = (await json(request)) as OperationRequest;
      this.logger.log(`An operator asked for ${operation.name}`);
      return {
        output: await perform(
          { settings: this.settings, database: this.database },
          operation,
        ),
      };
    } catch (error) {
      if (error instanceof OperatorError) return { problem: error.message };
      this.logger.error(error);
      return {
        problem: `The server could not do that (${errorMessage(error)}).`,
      };
    }
  }
}
