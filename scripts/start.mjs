// Builds whatever is stale, then becomes the server’s command line. npm starts it with `exec`,
// because a shell in between would swallow SIGTERM and leave the server running.
import { buildServer, buildWebApp } from './lib/build.mjs';

const [command] = process.argv.slice(2);

await buildServer();
if (command === undefined || command === 'demo') await buildWebApp();
await import('../backend/dist/main.js');
