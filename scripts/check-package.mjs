// Installs the package in an empty folder, starts it with npx, and fetches the app.
// With `git` as its argument, it installs this repository's HEAD by URL instead of a tarball.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT, runNpm, say } from './lib/shell.mjs';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'food-delivery-package-'));
process.once('exit', () => fs.rmSync(folder, { recursive: true, force: true }));

function tarball() {
  runNpm(['pack', '--pack-destination', folder], { quiet: true });
  return path.join(folder, fs.readdirSync(folder)[0]);
}

async function addressPrintedBy(server) {
  for await (const line of readline.createInterface(server.stdout)) {
    const [address] = /http:\/\/[\w.]+:\d+/.exec(line) ?? [];
    if (address) return address;
  }
  throw new Error(
    'The installed server stopped before it printed its address.',
  );
}

const source =
  process.argv[2] === 'git' ? `git+${pathToFileURL(ROOT)}` : tarball();
say(`Installing ${source}…`);
runNpm(['install', '--prefix', folder, source], { cwd: folder, quiet: true });

const server = spawn('npx', ['--no-install', 'food-delivery-management'], {
  cwd: folder,
  env: {
    ...process.env,
    PORT: '0',
    DATABASE_URL: undefined,
    DATA_DIR: undefined,
  },
  stdio: ['ignore', 'pipe', 'inherit'],
  // A group of its own, so that one signal reaches both npx and the server.
  detached: true,
});
try {
  const address = await addressPrintedBy(server);
  server.stdout.resume();
  assert.equal((await fetch(`${address}/api/health`)).status, 200);
  const page = await (await fetch(`${address}/sign-in`)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const { headers } = await fetch(address + script, { method: 'HEAD' });
  assert.match(headers.get('content-type'), /javascript/);
  assert.match(headers.get('content-encoding'), /br|gzip/);
  assert.match(headers.get('cache-control'), /immutable/);
  say('The installed package serves the API and the web app.');
} finally {
  process.kill(-server.pid, 'SIGTERM');
  await once(server, 'close');
}
