create type profile_role as enum ('vendor', 'admin', 'customer');

create table profiles (
  id uuid primary key default gen_random_uuid(),
  role profile_role not null default 'customer',
  full_name text not null default '',
  email text not null,
  phone text not null default '',
  push_token text,
  notif_orders boolean not null default true,
  notif_chat boolean not null default true,
  created_at timestamptz not null default platform_now()
);
-- Customers cannot sign in, so one may share an address with a vendor or an admin.
create unique index one_account_per_email on profiles (email) where role <> 'customer';
-- Prisma casts the role at run time, so its look-ups cannot use the partial index.
create index on profiles (email);

create table credentials (
  profile_id uuid primary key references profiles,
  password_hash text not null
);

-- One row for each signed-in device.
create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles,
  refresh_hash text not null unique,
  user_agent text not null default '',
  created_at timestamptz not null default platform_now()
);
create index on sign_ins (profile_id);

create function notify_sign_out() returns trigger
language plpgsql as $$
begin
  perform notify_change('sign_in', old.id);
  return null;
end $$;
create trigger notify_sign_out after delete on sign_ins
for each row execute function notify_sign_out();

-- Counts tries towards a limit. Kept here so that every server process holds the same limit.
create table attempts (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);

create table secrets (
  name text primary key,
  value text not null
);

create table audit_logs (
  id uuid primary key default gen_random_uuid(),
  admin_id uuid not null references profiles,
  action text not null,
  target_id uuid not null,
  detail text not null default '',
  created_at timestamptz(3) not null default platform_now()
);
create index on audit_logs (created_at, id);
create index on audit_logs (target_id);
