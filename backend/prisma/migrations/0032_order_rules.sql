create function order_move_is_legal(was order_status, becomes order_status) returns boolean
language sql immutable parallel safe
return case was
  when 'placed' then becomes in ('accepted', 'rejected', 'cancelled')
  when 'accepted' then becomes in ('ready', 'cancelled')
  when 'ready' then becomes = 'picked_up'
  when 'picked_up' then becomes = 'delivered'
  else false
end;

create function require_accepting(store stores) returns void
language plpgsql as $$
declare
  refusal text := store_refusal(store, platform_now());
begin
  if refusal is not null then
    raise exception using errcode = 'FD409', hint = 'store_not_accepting', detail = refusal,
      message = 'This store is not taking orders: ' || case refusal
        when 'not_approved' then 'it is not approved.'
        when 'paused' then 'it is paused.'
        else 'it is closed.'
      end;
  end if;
end $$;

-- Holds every writer's new order to the rules, and fills in what is not theirs to say.
create function admit_order() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  store stores;
begin
  if new.status <> 'placed' then
    raise exception using errcode = 'FD422', hint = 'invalid', column = 'status',
      message = 'A new order must be placed.';
  end if;

  select searchable(concat_ws(' ', full_name, (
    select string_agg(name_snapshot, ' ') from order_lines where order_id = new.id
  ))) into new.search_words
  from profiles where id = new.customer_id and role = 'customer';
  if not found then
    raise exception using errcode = 'FD422', hint = 'unknown_customer', column = 'customer_id',
      message = 'There is no customer with this id.';
  end if;

  -- A pause takes the same lock, so an order is either refused or committed before it.
  -- A weaker lock lets orders through after the pause, and a shared one starves the pause.
  select * into store from stores where id = new.store_id for no key update;
  if not found then
    raise exception using errcode = 'FD422', hint = 'unknown_store', column = 'store_id',
      message = 'There is no store with this id.';
  end if;
  perform require_accepting(store);

  new.version := 1;
  new.island := store.island;
  new.commission_rate := store.commission_rate;
  new.total := coalesce(new.total, new.subtotal + new.delivery_fee);
  new.placed_at := platform_now();
  select into new.prep_minutes, new.reject_reason, new.cancel_reason, new.cancelled_by,
    new.alerted_at, new.reminded_at, new.late_at, new.accepted_at, new.ready_at,
    new.picked_up_at, new.closed_at
    null, null, null, null, null, null, null, null, null, null, null;

  perform notify_change('order.created', new.id);
  return new;
end $$;
create trigger admit_order before insert on orders
for each row execute function admit_order();

-- The minutes that a store promises on accepting: its usual time unless it says otherwise.
create function promised_minutes(store uuid, minutes integer) returns integer
language plpgsql stable as $$
begin
  select coalesce(minutes, usual_prep_minutes) into minutes
  from stores where id = store and status <> 'suspended';
  if not found then
    raise exception using errcode = 'FD403', hint = 'store_suspended',
      message = 'A suspended store cannot accept orders.';
  elsif minutes not between 5 and 90 then
    raise exception using errcode = 'FD422', hint = 'invalid', column = 'prep_minutes',
      message = 'Enter a whole number from 5 to 90.';
  end if;
  return minutes;
end $$;

-- The state machine and its timestamps.
create function advance_order() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if not order_move_is_legal(old.status, new.status) then
    raise exception using errcode = 'FD409', hint = 'order_conflict',
      message = format('An order that is %s cannot become %s.', old.status, new.status);
  end if;

  case new.status
    when 'accepted' then
      new.prep_minutes := promised_minutes(new.store_id, new.prep_minutes);
      new.accepted_at := platform_now();
    when 'ready' then new.ready_at := platform_now();
    when 'picked_up' then new.picked_up_at := platform_now();
    else new.closed_at := platform_now();
  end case;
  if new.status = 'cancelled' then
    new.cancelled_by := coalesce(new.cancelled_by, 'customer');
  else
    new.cancelled_by := null;
    new.cancel_reason := null;
  end if;
  return new;
end $$;
create trigger advance_order before update on orders
for each row when (new.status is distinct from old.status) execute function advance_order();

create function refuse_direct_writer() returns trigger
language plpgsql as $$
begin
  raise exception using errcode = 'FD403', hint = 'forbidden',
    message = 'The customer side can only cancel, pick up or deliver an order.';
end $$;
-- Only the server's own login can read sign-ins. The condition is judged as the writer.
create trigger refuse_direct_writer before update on orders
for each row when (
  not has_table_privilege('public.sign_ins'::regclass, 'select')
  and (
    new.status <> old.status and new.status not in ('cancelled', 'picked_up', 'delivered')
    or new.status = old.status and new.cancel_reason is distinct from old.cancel_reason
  )
) execute function refuse_direct_writer();

create function version_order() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  new.version := old.version + 1;
  perform notify_change(
    case when old.reminded_at is null and new.reminded_at is not null
      then 'order.reminder' else 'order.updated' end,
    new.id
  );
  return new;
end $$;
create trigger version_order before update on orders
for each row execute function version_order();

create function snapshot_item() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  select coalesce(new.name_snapshot, name), coalesce(new.unit_price, price)
  into new.name_snapshot, new.unit_price
  from menu_items where id = new.item_id;
  if not found then
    raise exception using errcode = 'FD422', hint = 'unknown_item', column = 'item_id',
      message = 'There is no menu item with this id.';
  end if;
  return new;
end $$;
create trigger snapshot_item before insert on order_lines
for each row when (new.name_snapshot is null or new.unit_price is null)
execute function snapshot_item();

-- Writing to the order raises its version and announces it.
create function touch_orders_of_lines() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update orders o
  set search_words = o.search_words || searchable((
    select string_agg(name_snapshot, ' ') from changed_lines where order_id = o.id
  ))
  where o.id = any (array(select order_id from changed_lines));
  return null;
end $$;
create trigger touch_orders_on_insert after insert on order_lines
referencing new table as changed_lines for each statement execute function touch_orders_of_lines();
create trigger touch_orders_on_update after update on order_lines
referencing new table as changed_lines for each statement execute function touch_orders_of_lines();
create trigger touch_orders_on_delete after delete on order_lines
referencing old table as changed_lines for each statement execute function touch_orders_of_lines();
