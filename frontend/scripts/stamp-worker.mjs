// Writes the exported files' names and hash into the service worker, so that each release
// installs its own offline copy. Usage: node frontend/scripts/stamp-worker.mjs <export folder>
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';

const WORKER = 'service-worker.js';
const UNSTAMPED = 'const RELEASE = null;';
const NEEDED = /\.(html|js|css|ttf|woff2|png|wav|webmanifest)$/;

const folder = resolve(process.argv[2]);
const files = readdirSync(folder, { recursive: true })
  .filter((file) => NEEDED.test(file) && file !== WORKER)
  .sort();

const hash = createHash('sha256');
for (const file of files) hash.update(readFileSync(join(folder, file)));

const release = {
  id: hash.digest('hex').slice(0, 16),
  files: files.map((file) => `/${file.split(sep).join('/')}`),
};
const source = readFileSync(
  new URL(`../public/${WORKER}`, import.meta.url),
  'utf8',
);
if (!source.includes(UNSTAMPED)) {
  throw new Error(`${WORKER} no longer has the line "${UNSTAMPED}".`);
}
writeFileSync(
  join(folder, WORKER),
  source.replace(
    UNSTAMPED,
    () => `const RELEASE = ${JSON.stringify(release)};`,
  ),
);
