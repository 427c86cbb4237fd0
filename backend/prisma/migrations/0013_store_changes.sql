-- Every write to a store ends here: it drops what has run out, books the next review and tells the apps.
create function settle_store() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  at timestamptz := platform_now();
  hours record;
begin
  if new.pause_until <= at then
    new.pause_until := null;
  end if;
  if new.busy_until <= at then
    new.busy_until := null;
    new.busy_minutes := 0;
  end if;
  new.island_pause_reason := (select reason from island_pauses where island = new.island);

  hours := store_availability(new, at);
  new.opens_at := hours.next_open;
  new.review_at := least(
    hours.next_open, hours.next_close, new.pause_until, new.busy_until,
    next_special_midnight(new.id, island_date(at)),
    at + interval '30 days' -- The year of look-ahead moves on too.
  );

  if tg_op = 'UPDATE' then
    new.version := old.version + 1;
    if old.opens_at <= at and hours.open and new.status = 'approved'
      and owner_can_reopen(old, at) and owner_can_reopen(new, at)
    then
      perform notify_change('store.reminder', new.id);
    end if;
  end if;
  perform notify_change('store', new.id);
  return new;
end $$;
create trigger settle_store before insert or update on stores
for each row execute function settle_store();

create function review_due_stores() returns void
language sql as $$
  update stores set review_at = platform_now()
  where id in (
    select id from stores where review_at <= platform_now()
    order by review_at limit 200 for no key update skip locked
  )
$$;

create function touch_stores_of_hours() returns trigger
language plpgsql as $$
begin
  update stores set review_at = platform_now() where id in (select store_id from changed_hours);
  return null;
end $$;
create trigger touch_stores_on_insert after insert on opening_hours
referencing new table as changed_hours for each statement execute function touch_stores_of_hours();
create trigger touch_stores_on_update after update on opening_hours
referencing new table as changed_hours for each statement execute function touch_stores_of_hours();
create trigger touch_stores_on_delete after delete on opening_hours
referencing old table as changed_hours for each statement execute function touch_stores_of_hours();
create trigger touch_stores_on_insert after insert on special_hours
referencing new table as changed_hours for each statement execute function touch_stores_of_hours();
create trigger touch_stores_on_update after update on special_hours
referencing new table as changed_hours for each statement execute function touch_stores_of_hours();
create trigger touch_stores_on_delete after delete on special_hours
referencing old table as changed_hours for each statement execute function touch_stores_of_hours();

create function touch_stores_of_island() returns trigger
language plpgsql as $$
begin
  update stores set review_at = platform_now() where island = coalesce(new.island, old.island);
  return null;
end $$;
create trigger touch_stores_of_island after insert or update or delete on island_pauses
for each row execute function touch_stores_of_island();

create function refuse_leaving_paused_island() returns trigger
language plpgsql as $$
begin
  raise exception using errcode = 'FD422', hint = 'island_paused', column = 'island',
    message = 'The island cannot be changed while its orders are paused.';
end $$;
create trigger refuse_leaving_paused_island before update on stores
for each row when (
  new.island <> old.island and old.island_pause_reason is not null and old.status = 'approved'
) execute function refuse_leaving_paused_island();
