// npm run faults -- [postgres] [embedded] [disk] [--short] [--seed=1]. See docs/faults.md.
import { parseArgs } from 'node:util';
import { newDatabase } from '../bench/support/database';
import { startPostgres } from '../scripts/lib/postgres.mjs';
import { check, type Finding } from './audit';
import { seeded } from './chance';
import * as faults from './faults';
import { onFullDisk } from './full-disk';
import { findingTable, recoveryTable } from './report';
import { runRush, type Plan } from './rush';

const CATCH_UP_LIMIT_MS = 5000;
const RUN_LIMIT_MS = 20 * 60_000;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    short: { type: 'boolean', default: false },
    seed: { type: 'string', default: '1' },
  },
});
const { short, seed } = values;
const chance = seeded(seed);

async function rush(plan: Plan): Promise<Finding[]> {
  const { recoveries, findings } = await runRush(plan, chance);
  console.log(`${recoveryTable(recoveries)}\n`);
  // The short run shares its machine, so it asks that the boards catch up, and not how soon.
  const [target, limit] = short
    ? ['Every board caught up after each fault', Number.MAX_VALUE]
    : ['Every board caught up within 5 s of recovery', CATCH_UP_LIMIT_MS];
  return [
    ...findings,
    check(
      target,
      recoveries,
      ({ fault, catchUpMs }) =>
        catchUpMs > limit && `${fault}: ${catchUpMs} ms`,
    ),
  ];
}

async function onPostgres(): Promise<Finding[]> {
  const postgres: faults.Postgres = await startPostgres();
  const databaseUrl = await newDatabase(postgres.url);
  const kinds = [
    faults.serverKilled,
    faults.postgresCrashed(postgres),
    faults.listenDropped(postgres, databaseUrl),
    faults.linksCut,
    faults.linksStalled,
  ];
  const all = short
    ? kinds
    : [...kinds, ...kinds, ...kinds, ...kinds, faults.socketsSilenced];
  const shuffled = all
    .map((fault, n) => ({ fault, rank: chance(`rank of fault ${n}`) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ fault }) => fault);
  const size = short
    ? { stores: 20, orders: 500, perSecond: 30 }
    : { stores: 200, orders: 10_000, perSecond: 60 };
  return rush({ databaseUrl, ...size, faults: shuffled });
}

function embedded(): Promise<Finding[]> {
  const kills = short ? 1 : 20;
  return rush({
    stores: 10,
    orders: 50 * kills,
    perSecond: Infinity,
    faults: Array.from({ length: kills }, () => faults.embeddedServerKilled),
  });
}

const PARTS: Record<string, () => Promise<Finding[]>> = {
  postgres: onPostgres,
  embedded,
  disk: onFullDisk,
};

async function main(): Promise<boolean> {
  const unknown = positionals.find((name) => !Object.hasOwn(PARTS, name));
  if (unknown)
    throw new Error(
      `There is no part "${unknown}". Choose from: ${Object.keys(PARTS).join(', ')}.`,
    );
  let met = true;
  for (const [name, part] of Object.entries(PARTS)) {
    if (positionals.length > 0 && !positionals.includes(name)) continue;
    if (short && name === 'disk' && positionals.length === 0) continue;
    console.log(`## ${name}, seed ${seed}\n`);
    const findings = await part();
    if (findings.length > 0) console.log(`${findingTable(findings)}\n`);
    met &&= findings.every(({ misses }) => misses.length === 0);
  }
  return met;
}

function fail(error: unknown): never {
  console.error(error);
  process.exit(1);
}

// Exiting is what stops the servers and PostgreSQL.
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => process.exit(1));
setTimeout(() => fail('The fault run passed its time limit.'), RUN_LIMIT_MS);
main().then((met) => process.exit(met ? 0 : 1), fail);
