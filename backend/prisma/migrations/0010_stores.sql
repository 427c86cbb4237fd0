create type store_status as enum ('pending', 'approved', 'rejected', 'suspended');

create table stores (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  owner_id uuid not null references profiles,
  name text not null,
  island island not null,
  address text not null,
  category text not null,
  logo_url text,
  document_urls text[] not null default '{}',
  phone text not null,
  status store_status not null default 'pending',
  rejection_reason text,
  pause_until timestamptz,
  paused_indefinitely boolean not null default false,
  admin_pause_reason text,
  -- A copy of island_pauses.reason, so that placing an order reads one row.
  island_pause_reason text,
  auto_pause_reason text check (auto_pause_reason in ('no_device', 'timed_out')),
  pause_when_unheard boolean not null default false,
  pause_after_timeouts boolean not null default false,
  usual_prep_minutes integer not null default 20 check (usual_prep_minutes between 5 and 90),
  busy_minutes integer not null default 0,
  busy_until timestamptz,
  min_order numeric(8, 2) not null default 0 check (min_order between 0 and 9999.99),
  commission_rate numeric(4, 3) not null default 0.15 check (commission_rate between 0 and 1),
  rating numeric(2, 1) check (rating between 1 and 5),
  -- When the passing of time next changes what the store shows, and when it next opens.
  review_at timestamptz not null default platform_now(),
  opens_at timestamptz,
  created_at timestamptz(3) not null default platform_now()
);
create index on stores (owner_id);
create index on stores (created_at, id);
create index on stores (review_at);

create table island_pauses (
  id uuid primary key default gen_random_uuid(),
  island island not null unique,
  reason text not null,
  created_at timestamptz(3) not null default platform_now()
);

create function store_move_is_legal(was store_status, becomes store_status) returns boolean
language sql immutable parallel safe
return case was
  when 'pending' then becomes in ('approved', 'rejected')
  when 'approved' then becomes = 'suspended'
  when 'suspended' then becomes = 'approved'
  when 'rejected' then becomes = 'pending'
end;

create function advance_store() returns trigger
language plpgsql as $$
begin
  if not store_move_is_legal(old.status, new.status) then
    raise exception using errcode = 'FD409', hint = 'store_conflict',
      message = format('A store that is %s cannot become %s.', old.status, new.status);
  end if;
  if new.status <> 'rejected' then
    new.rejection_reason := null;
  end if;
  return new;
end $$;
create trigger advance_store before update on stores
for each row when (new.status <> old.status) execute function advance_store();

-- Text as a search compares it: without case or accents.
create function folded(words text) returns text
language sql immutable parallel safe
return lower(regexp_replace(normalize(words, nfkd), '[\u0300-\u036f''\u2019]', '', 'g'));
