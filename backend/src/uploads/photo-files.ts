import type { Uuid } from '@food-delivery/domain';
import { join } from 'node:path';

export function photosFolder(dataDir: string): string {
  return join(dataDir, 'photos');
}

export function photoName(id: Uuid): string {
  return `${id}.jpg`;
}

export function photoFile(dataDir: string, id: Uuid): string {
  return join(photosFolder(dataDir), photoName(id));
}
