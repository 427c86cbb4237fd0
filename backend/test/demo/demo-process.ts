import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { eventually } from '../support/eventually';

const MAIN = join(__dirname, '../../dist/main.js');

/** Runs the built `demo` command in a folder, with a `DATA_DIR` that it must ignore. */
export async function startDemo(cwd: string) {
  const child = spawn(process.execPath, [MAIN, 'demo'], {
    cwd,
    env: { PORT: '0', DATA_DIR: 'real-data' },
  });
  let printed = '';
  child.stdout.on('data', (text) => (printed += text));
  child.stderr.on('data', (text) => (printed += text));
  const ended = once(child, 'close');
  const [, url, password] = await eventually(() => {
    const welcome = /running at (\S+).*Password: +(\S+)/s.exec(printed);
    if (!welcome) throw new Error(`The demo has not started:\n${printed}`);
    return welcome;
  }, 120_000).catch((error: unknown) => {
    child.kill('SIGKILL');
    throw error;
  });
  return {
    url: url!,
    password: password!,
    printed: () => printed,
    /** Resolves to the exit code. */
    async stop() {
      child.kill('SIGTERM');
      return (await ended)[0] as number | null;
    },
  };
}
