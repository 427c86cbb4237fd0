-- Each server process renews one row. A process that is killed stops renewing, and its devices lapse with it.
create table server_leases (
  id uuid primary key,
  renewed_at timestamptz not null
);

-- Written only when a device connects, leaves or changes, so heartbeats cost the database nothing.
create table device_links (
  lease_id uuid not null references server_leases on delete cascade,
  sign_in_id uuid not null references sign_ins on delete cascade,
  can_alert boolean not null,
  primary key (sign_in_id, lease_id)
);

-- As long as a socket may stay silent.
create function lease_is_live(lease server_leases) returns boolean
language sql stable
return lease.renewed_at > platform_now() - interval '25 seconds';

-- Several tabs can share one sign-in. It listens if any of them does.
create view connected_devices as
select sign_in.id, sign_in.profile_id, bool_or(link.can_alert) as listening
from device_links link
join server_leases lease on lease.id = link.lease_id
join sign_ins sign_in on sign_in.id = link.sign_in_id
where lease_is_live(lease)
group by sign_in.id, sign_in.profile_id;

-- Approved stores whose owner has no device listening, whether open or not.
create table unheard_stores (
  store_id uuid primary key references stores on delete cascade,
  since timestamptz(3) not null default platform_now()
);

-- Returns whether the lease is new: at start, or after it lapsed and lost its devices.
create function renew_lease(lease uuid) returns boolean
language plpgsql as $$
begin
  update server_leases set renewed_at = platform_now() where id = lease;
  if found then
    return false;
  end if;
  insert into server_leases values (lease, platform_now());
  return true;
end $$;

-- A null in `alerting` says that the sign-in has left this process.
create function record_devices(lease uuid, sign_in_ids uuid[], alerting boolean[]) returns void
language sql
begin atomic
  delete from device_links link
  using unnest(sign_in_ids, alerting) as device (id, can_alert)
  where link.lease_id = lease and link.sign_in_id = device.id and device.can_alert is null;

  insert into device_links (lease_id, sign_in_id, can_alert)
  select lease, device.id, device.can_alert
  from unnest(sign_in_ids, alerting) as device (id, can_alert)
  join sign_ins on sign_ins.id = device.id
  where device.can_alert is not null
  for key share of sign_ins
  on conflict (sign_in_id, lease_id) do update set can_alert = excluded.can_alert;
end;

create function track_unheard_stores() returns void
language sql
begin atomic
  delete from server_leases lease where not lease_is_live(lease);

  with unheard as (
    select id from stores
    where status = 'approved'
      and not exists (select from connected_devices where listening and profile_id = owner_id)
  ), heard_again as (
    delete from unheard_stores where not exists (select from unheard where id = store_id)
  )
  insert into unheard_stores (store_id)
  select id from unheard where not exists (select from unheard_stores where store_id = id);
end;
