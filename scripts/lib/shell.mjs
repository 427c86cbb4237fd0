import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const NO_TELEMETRY = {
  CHECKPOINT_DISABLE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

/** Progress goes to standard error, so that a command's own output can be piped. */
export function say(text) {
  console.error(text);
}

/** Runs a program, and ends this process if it fails. A quiet one shows its output only then. */
export function run(
  program,
  args,
  { cwd = '.', env = {}, quiet = false, shell = false } = {},
) {
  const result = spawnSync(program, args, {
    cwd: path.resolve(ROOT, cwd),
    env: { ...process.env, ...NO_TELEMETRY, ...env },
    stdio: quiet ? 'pipe' : 'inherit',
    encoding: 'utf8',
    maxBuffer: Infinity,
    shell,
  });
  if (result.status === 0) return result.stdout;
  if (quiet) say(`${result.stdout ?? ''}${result.stderr ?? ''}`);
  say(
    `Failed: ${[path.basename(program), ...args].join(' ')}${result.error ? ` (${result.error.message})` : ''}`,
  );
  process.exit(result.status ?? 1);
}

export function runNpm(args, options) {
  // On Windows npm is a batch file, which only a shell can start.
  return run('npm', args, { ...options, shell: process.platform === 'win32' });
}

const TOOL_PACKAGES = { tsc: 'typescript', playwright: '@playwright/test' };

/** Runs the command of an installed package. */
export function runTool(name, args, options) {
  const folder = path.join(ROOT, 'node_modules', TOOL_PACKAGES[name] ?? name);
  const { bin } = createRequire(import.meta.url)(
    path.join(folder, 'package.json'),
  );
  return run(
    process.execPath,
    [path.join(folder, bin[name] ?? bin), ...args],
    options,
  );
}
