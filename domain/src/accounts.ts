import type { Instant, Uuid } from './wire';

export type Role = 'vendor' | 'admin' | 'customer';

export interface Profile {
  id: Uuid;
  role: Role;
  full_name: string;
  email: string;
  phone: string;
  push_token: string | null;
  notif_orders: boolean;
  notif_chat: boolean;
  created_at: Instant;
}

/** `PATCH /profile` */
export type ProfileChanges = Partial<
  Pick<
    Profile,
    | 'full_name'
    | 'email'
    | 'phone'
    | 'push_token'
    | 'notif_orders'
    | 'notif_chat'
  >
>;

/** `POST /auth/sign-in` */
export interface SignInRequest {
  email: string;
  password: string;
  existing_only?: boolean;
}

export interface Tokens {
  token: string;
  refreshToken: string;
}

export interface SignInReply extends Tokens {
  profile: Profile;
}

/** `POST /profile/password`. Ends the account's other sign-ins. A wrong current password is 422. */
export interface PasswordChange {
  current_password: string;
  new_password: string;
}

/** `POST /profile/password-check`, for the admin gate: 204, or 422 when it is wrong. */
export interface PasswordCheck {
  password: string;
}

/** `POST /admins` */
export interface NewAdmin {
  email: string;
  full_name: string;
  password: string;
}

/** The reply to an admin's `POST /vendors/:id/temporary-password`, where `id` is the profile's. */
export interface TemporaryPassword {
  password: string;
}

/** `GET /audit-log` */
export interface AuditEntry {
  id: Uuid;
  admin_id: Uuid;
  admin_name: string;
  action: string;
  target_id: Uuid;
  detail: string;
  created_at: Instant;
}

export const UPLOAD_PURPOSES = [
  'logo',
  'menu_item',
  'document',
  'chat',
  'evidence',
] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

/** `POST /uploads`. The URL is a path on the server; all but logos and menu photos need the bearer token. */
export interface Upload {
  url: string;
}
