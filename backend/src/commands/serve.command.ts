import { startServer } from '../server';
import type { Command } from './command';

/** A database that has stopped answering must not keep the process from ending. */
const STOP_LIMIT_MS = 15_000;

/** Resolves at SIGTERM or Ctrl-C. Later signals are ignored, as npm passes each one on a second time. */
export async function stopSignal(): Promise<void> {
  await new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  setTimeout(() => process.exit(1), STOP_LIMIT_MS).unref();
}

export const serveCommand: Command = {
  parameters: [],
  summary:
    'Migrate, then serve the API, the socket and the web app (the default)',
  async run(_values, env) {
    const stopped = stopSignal();
    const server = await startServer(env);
    console.log(`Food Delivery Management is running at ${server.url}`);
    await stopped;
    await server.close();
  },
};
