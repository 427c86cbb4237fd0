import type {
  AuditEntry,
  NewAdmin,
  Page,
  PageQuery,
  PasswordChange,
  PasswordCheck,
  Profile,
  ProfileChanges,
  TemporaryPassword,
  Uuid,
} from '@food-delivery/domain';
import { http } from './http';

export async function updateProfile(changes: ProfileChanges): Promise<Profile> {
  return (await http.patch<Profile>('/profile', changes)).data;
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await http.post('/profile/password', change);
}

export async function checkPassword(check: PasswordCheck): Promise<void> {
  await http.post('/profile/password-check', check);
}

export async function createAdmin(admin: NewAdmin): Promise<Profile> {
  return (await http.post<Profile>('/admins', admin)).data;
}

export async function issueTemporaryPassword(
  vendorId: Uuid,
): Promise<TemporaryPassword> {
  return (
    await http.post<TemporaryPassword>(
      `/vendors/${vendorId}/temporary-password`,
    )
  ).data;
}

export async function fetchAuditLog(
  params: PageQuery,
): Promise<Page<AuditEntry>> {
  return (await http.get<Page<AuditEntry>>('/audit-log', { params })).data;
}
