import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { openDatabase } from '../database/open-database';
import {
  errorCode,
  errorMessage,
  OperatorError,
} from '../errors/operator-error';
import { Settings, type Environment } from '../settings/settings';
import { perform, type OperationRequest } from './operations';
import { viaShortPath, type OperationReply } from './socket-file';

const NO_SERVER = ['ENOENT', 'ECONNREFUSED'];

async function askServer(
  dataDir: string,
  operation: OperationRequest,
): Promise<OperationReply | undefined> {
  try {
    return await viaShortPath(dataDir, async (socketPath) => {
      const call = request({ socketPath, method: 'POST', agent: false }).end(
        JSON.stringify(operation),
      );
      const [response] = (await once(call, 'response')) as [IncomingMessage];
      return (await json(response)) as OperationReply;
    });
  } catch (error) {
    if (NO_SERVER.includes(errorCode(error) ?? '')) return undefined;
    throw new OperatorError(
      `The server on ${dataDir} gave no answer (${errorMessage(error)}): run this as the user who runs the server.`,
    );
  }
}

/** Performs an operation, through the server if one holds the embedded database. */
export async function operate(
  env: Environment,
  name: OperationRequest['name'],
  ...values: string[]
): Promise<string> {
  const settings = new Settings(env);
  const reply = settings.databaseUrl
    ? undefined
    : await askServer(settings.dataDir, { name, values });
  if (reply && 'problem' in reply) throw new OperatorError(reply.problem);
  if (reply) return reply.output;

  const database = await openDatabase(settings);
  try {
    return await perform({ settings, database }, { name, values });
  } finally {
    await database.close();
  }
}
