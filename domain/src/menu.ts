import type { Uuid } from './wire';

export interface MenuServerEvents {
  'menu.updated': { store_id: Uuid };
}
