import { execFile, execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port.mjs';
import { installSystemPackage } from './system-packages.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';

function findPrograms() {
  const debian = fs.existsSync(DEBIAN_HOME)
    ? fs.readdirSync(DEBIAN_HOME).sort().reverse()
    : [];
  const folders = [
    ...debian.map((version) => path.join(DEBIAN_HOME, version, 'bin')),
    ...process.env.PATH.split(path.delimiter),
  ];
  return folders.find((folder) => fs.existsSync(path.join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function serviceAccount() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Starts a throwaway PostgreSQL on loopback, which is removed when this process ends.
 * Its zone is not UTC, so that code which leans on the server's zone fails.
 */
export async function startPostgres(settings = {}) {
  const programs =
    findPrograms() ?? (installSystemPackage('postgresql') && findPrograms());
  if (!programs)
    throw new Error(
      'Install PostgreSQL 15 or later, and put its initdb on the PATH.',
    );

  const folder = fs.mkdtempSync(
    path.join(os.tmpdir(), 'food-delivery-postgres-'),
  );
  const account = serviceAccount();
  if (account) fs.chownSync(folder, account.uid, account.gid);
  const data = path.join(folder, 'data');
  const call = (exec, program, ...args) =>
    exec(path.join(programs, program), ['-D', data, ...args], {
      ...account,
      cwd: folder,
      stdio: 'pipe',
    });
  const control = (exec, ...args) =>
    call(exec, 'pg_ctl', '--wait', '--log', path.join(folder, 'log'), ...args);

  const port = await freePort();
  call(
    execFileSync,
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  const configuration = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    timezone: 'America/Grand_Turk',
    ...settings,
  };
  fs.appendFileSync(
    path.join(data, 'postgresql.conf'),
    Object.entries(configuration)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );
  control(execFileSync, 'start');

  process.once('exit', () => {
    control(execFileSync, 'stop', '--mode=immediate');
    fs.rmSync(folder, { recursive: true, force: true });
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => process.exit(1));

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops it without a checkpoint, as a crash would, and starts it again. */
    crash: () => control(promisify(execFile), 'restart', '--mode=immediate'),
  };
}
