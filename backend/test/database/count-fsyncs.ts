// A program of its own, because PGlite cannot load inside Jest's sandbox.
import fs from 'node:fs';
import { openSyncedPglite } from '../../src/database/embedded/synced-pglite';

async function countFsyncs(folder: string, commits: number) {
  const db = await openSyncedPglite(folder);
  await db.exec('create table beats (n integer)');
  const { fsyncSync } = fs;
  let count = 0;
  fs.fsyncSync = (descriptor) => {
    count++;
    fsyncSync(descriptor);
  };
  for (let n = 0; n < commits; n++)
    await db.exec(`insert into beats values (${n})`);
  console.log(count);
  await db.close();
}

void countFsyncs(process.argv[2]!, Number(process.argv[3]));
