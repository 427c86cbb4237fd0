// Builds whatever is stale. `npm run build -- server` leaves out the web app.
import { buildServer, buildWebApp } from './lib/build.mjs';

await buildServer();
if (process.argv[2] !== 'server') await buildWebApp();
