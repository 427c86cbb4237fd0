-- Silence and timeouts count only from here, so that a store does not pause again as soon as its owner reopens it.
create table auto_pause_resets (
  store_id uuid primary key references stores on delete cascade,
  reset_at timestamptz not null
);

create function reset_auto_pause() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into auto_pause_resets values (new.id, platform_now())
  on conflict (store_id) do update set reset_at = excluded.reset_at;
  return null;
end $$;

create trigger reset_auto_pause after update on stores
for each row when (
  (old.auto_pause_reason is not null and new.auto_pause_reason is null)
  or (new.pause_when_unheard and not old.pause_when_unheard)
  or (new.pause_after_timeouts and not old.pause_after_timeouts)
) execute function reset_auto_pause();

-- Orders that still wait, and those that a customer cancelled early, neither make nor break a run.
-- Each status is read on its own, so that a long history costs two index entries a status.
create function timed_out_twice(store uuid, counted_from timestamptz) returns boolean
language sql stable
return (
  select count(*) filter (where timed_out and late_at > counted_from) = 2
  from (
    select latest.*
    from unnest(enum_range(null::order_status)) as each_status,
    lateral (
      select placed_at, number, late_at, accepted_at is null and status <> 'rejected' as timed_out
      from orders
      where store_id = store and status = each_status
        and (late_at is not null or accepted_at is not null or status = 'rejected')
      order by placed_at desc, number desc
      limit 2
    ) latest
    order by placed_at desc, number desc
    limit 2
  ) last_two
);

-- `timed_out` lasts until the owner reopens. `no_device` ends when a device returns.
create function due_auto_pause(s stores) returns text
language plpgsql stable as $$
declare
  counted_from timestamptz := coalesce((select reset_at from auto_pause_resets where store_id = s.id), '-infinity');
  unheard_since timestamptz := (select since from unheard_stores where store_id = s.id);
begin
  if s.pause_after_timeouts then
    if s.auto_pause_reason = 'timed_out' or timed_out_twice(s.id, counted_from) then
      return 'timed_out';
    end if;
  end if;
  if s.pause_when_unheard and unheard_since is not null then
    if s.auto_pause_reason = 'no_device' or (
      greatest(unheard_since, counted_from) <= platform_now() - interval '5 minutes'
      and store_refusal(s, platform_now()) is null
    ) then
      return 'no_device';
    end if;
  end if;
  return null;
end $$;

create index on orders (late_at) where late_at is not null;

-- The few stores whose automatic pause could change, so that the rest cost nothing each second.
create function auto_pause_candidates() returns setof uuid
language sql stable
begin atomic
  select id from stores
  where auto_pause_reason is not null
    or (pause_when_unheard and id in (select store_id from unheard_stores))
    or (pause_after_timeouts and id in (
      select store_id from orders where late_at > platform_now() - interval '1 hour'
    ));
end;

-- One process at a time does this work. The others skip their turn.
create function watch_stores() returns void
language plpgsql as $$
declare
  changing uuid[];
begin
  if not pg_try_advisory_xact_lock(hashtext('watch_stores')) then
    return;
  end if;
  perform track_unheard_stores();

  changing := array(
    select candidate from auto_pause_candidates() candidate
    where (select auto_pause_reason is distinct from due_auto_pause(s) from stores s where s.id = candidate)
  );
  -- Locked first and decided again afterwards, so that an owner's reopening in between is seen.
  changing := array(select id from stores where id = any (changing) for no key update skip locked);
  update stores s set auto_pause_reason = due_auto_pause(s) where id = any (changing);
end $$;
