import fs from 'node:fs';
import path from 'node:path';
import { ROOT, runNpm, say } from './shell.mjs';

function packagesIn(lockFile) {
  const file = path.join(ROOT, lockFile);
  return fs.existsSync(file)
    ? JSON.parse(fs.readFileSync(file, 'utf8')).packages
    : {};
}

/** Installs the packages of the lock file, unless they are all there. */
export function installPackages() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const complete = Object.entries(packagesIn('package-lock.json')).every(
    ([place, locked]) =>
      place === '' ||
      locked.optional ||
      (place in installed && installed[place].version === locked.version),
  );
  if (complete) return;

  say('Installing packages. This takes a minute or two…');
  // No package needs its install script: native code comes prebuilt.
  runNpm(
    ['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'],
    { quiet: true },
  );
}
