import type { Command } from './command';

/** Resolves at SIGTERM or Ctrl-C. Later signals are ignored, as npm passes each one on a second time. */
export function stopSignal(): Promise<unknown> {
  return new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
}

export const serveCommand: Command = {
  parameters: [],
  summary:
    'Migrate, then serve the API, the socket and the web app (the default)',
  async run(_values, env) {
    const stopped = stopSignal();
    const { startServer } = await import('../server.js');
    const server = await startServer(env);
    console.log(`Food Delivery Management is running at ${server.url}`);
    await stopped;
    await server.close();
  },
};
