// `npm test` runs the default suites. `npm test -- api browser` runs the named ones.
import { buildServer, buildWebApp } from './lib/build.mjs';
import { startPostgres } from './lib/postgres.mjs';
import { runNpm, runTool, say } from './lib/shell.mjs';
import { installBrowser } from './lib/system-packages.mjs';

const testWorkspace = (workspace, env) =>
  runNpm(['test', '--workspace', workspace], { env });

const SUITES = {
  domain: () => testWorkspace('domain'),
  api: () => testWorkspace('backend'),
  app: () => testWorkspace('frontend'),
  async browser() {
    await buildWebApp();
    installBrowser();
    runTool('playwright', ['test']);
  },
  async postgres() {
    const postgres = await startPostgres();
    testWorkspace('backend', { TEST_DATABASE_URL: postgres.url });
  },
};

const names =
  process.argv.length > 2
    ? process.argv.slice(2)
    : ['domain', 'api', 'app', 'browser'];
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  say(
    `There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`,
  );
  process.exit(2);
}

await buildServer();
for (const name of names) {
  say(`\nRunning the ${name} tests…`);
  await SUITES[name]();
}
