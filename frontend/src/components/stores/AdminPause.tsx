import type { Store } from '@food-delivery/domain';

type AdminPauseProps = { store?: Store };

export function AdminPause(_props: AdminPauseProps) {
  return null;
}
