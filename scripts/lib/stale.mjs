import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT, say } from './shell.mjs';

export function filesUnder(entry) {
  if (!fs.existsSync(entry)) return [];
  if (!fs.statSync(entry).isDirectory()) return [entry];
  return fs
    .readdirSync(entry)
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) =>
    filesUnder(path.join(ROOT, input)),
  )) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** Runs `build` unless its outputs exist and were made from these same inputs. */
export async function whenStale({ name, doing, inputs, outputs }, build) {
  const stamp = path.join(ROOT, '.cache', 'built', name);
  const current = fingerprint(inputs);
  const built = [stamp, ...outputs].every((output) =>
    fs.existsSync(path.resolve(ROOT, output)),
  );
  if (built && fs.readFileSync(stamp, 'utf8') === current) return;

  say(doing);
  for (const output of [stamp, ...outputs]) {
    fs.rmSync(path.resolve(ROOT, output), { recursive: true, force: true });
  }
  await build();
  fs.mkdirSync(path.dirname(stamp), { recursive: true });
  fs.writeFileSync(stamp, current);
}
