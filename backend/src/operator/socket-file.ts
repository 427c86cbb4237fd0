import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const SOCKET_NAME = 'server.sock';

export type OperationReply = { output: string } | { problem: string };

export function socketFolder(dataDir: string): string {
  return join(dataDir, 'operator');
}

/** A socket's address holds about 100 characters, and a data folder's path may be longer. */
export async function viaShortPath<Result>(
  dataDir: string,
  use: (address: string) => Promise<Result>,
): Promise<Result> {
  const links = await mkdtemp(join(tmpdir(), 'food-delivery-'));
  try {
    await symlink(socketFolder(dataDir), join(links, 'at'));
    return await use(join(links, 'at', SOCKET_NAME));
  } finally {
    await rm(links, { recursive: true });
  }
}
