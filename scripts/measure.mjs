// Builds what is stale, then runs `bench/run.ts` or `faults/run.ts` with the remaining arguments.
import fs from 'node:fs';
import { buildServer, buildWebApp } from './lib/build.mjs';
import { runTool } from './lib/shell.mjs';
import { installBrowser } from './lib/system-packages.mjs';

const [folder, ...args] = process.argv.slice(2);
const tsconfig = `${folder}/tsconfig.json`;

await buildServer();
if (folder === 'bench') {
  await buildWebApp();
  installBrowser();
}
runTool('tsx', [
  ...(fs.existsSync(tsconfig) ? ['--tsconfig', tsconfig] : []),
  `${folder}/run.ts`,
  ...args,
]);
