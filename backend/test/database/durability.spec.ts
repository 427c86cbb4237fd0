import { execFileSync } from 'node:child_process';
import { embeddedFolder } from '../../src/database/embedded/embedded-database';
import { embeddedStorage } from '../support';

it('syncs every commit of the embedded database to disk', async () => {
  const storage = await embeddedStorage();
  const program = [
    '--require',
    require.resolve('tsx/cjs'),
    require.resolve('./count-fsyncs'),
  ];
  const output = execFileSync(process.execPath, [
    ...program,
    embeddedFolder(storage.env.DATA_DIR),
    '50',
  ]);
  await storage.remove();
  expect(Number(output)).toBeGreaterThanOrEqual(50);
});
