import { buildServer } from './lib/build.mjs';
import { runTool, say } from './lib/shell.mjs';

// The other projects read the domain's declarations and the generated database client.
await buildServer();
for (const project of ['domain', 'backend', 'frontend']) {
  say(`Checking the types of ${project}…`);
  runTool('tsc', [
    '--project',
    project,
    '--noEmit',
    '--tsBuildInfoFile',
    `.cache/${project}.tsbuildinfo`,
  ]);
}
