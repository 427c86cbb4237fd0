import type { Role, Uuid } from '@food-delivery/domain';

export function threadListPath(role: Role | undefined) {
  return role === 'admin' ? '/admin/support' : '/vendor/chats';
}

export function threadPath(role: Role | undefined, id: Uuid) {
  return `${threadListPath(role)}/${id}` as const;
}
