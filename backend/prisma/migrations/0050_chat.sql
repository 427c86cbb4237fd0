create type thread_kind as enum ('order', 'support');

-- An order's thread has its store and its customer. A support thread has one or the other.
create table chat_threads (
  id uuid primary key default gen_random_uuid(),
  kind thread_kind not null,
  order_id uuid unique references orders,
  store_id uuid references stores,
  customer_id uuid references profiles,
  last_message_at timestamptz(3) not null default platform_now(),
  vendor_unread integer not null default 0 check (vendor_unread >= 0),
  admin_unread integer not null default 0 check (admin_unread >= 0),
  constraint thread_has_its_parties check (
    case kind
      when 'order' then num_nonnulls(order_id, store_id, customer_id) = 3
      else order_id is null and num_nonnulls(store_id, customer_id) = 1
    end
  )
);
create unique index one_support_thread_per_store on chat_threads (store_id) where kind = 'support';
create unique index one_support_thread_per_customer on chat_threads (customer_id) where kind = 'support';
create index on chat_threads (store_id, last_message_at, id);
create index on chat_threads (customer_id);
create index on chat_threads (kind, last_message_at, id);
create index on chat_threads (last_message_at, id);
create index unread_by_vendor on chat_threads (store_id) where vendor_unread > 0;
create index unread_by_admin on chat_threads (id) where admin_unread > 0;

create table messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references chat_threads,
  sender_id uuid not null references profiles,
  body text not null default '' check (char_length(body) <= 2000),
  photo_url text,
  created_at timestamptz(3) not null default platform_now(),
  client_id uuid not null default gen_random_uuid(),
  constraint message_is_not_empty check (body ~ '\S' or photo_url is not null),
  unique (sender_id, client_id)
);
create index on messages (thread_id, created_at, id);
create index on messages (photo_url) where photo_url is not null;

create function thread_takes_parties_from_order() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.kind = 'order' then
    select store_id, customer_id into new.store_id, new.customer_id from orders where id = new.order_id;
  end if;
  new.last_message_at := date_trunc('milliseconds', platform_now());
  new.vendor_unread := 0;
  new.admin_unread := 0;
  return new;
end $$;
create trigger thread_takes_parties_from_order before insert on chat_threads
for each row execute function thread_takes_parties_from_order();

create function thread_parties_are_fixed() returns trigger
language plpgsql as $$
begin
  raise exception using errcode = 'FD409', hint = 'thread_fixed',
    message = 'A thread cannot change its order, store or customer.';
end $$;
create trigger thread_parties_are_fixed before update on chat_threads
for each row when (
  (old.kind, old.order_id, old.store_id, old.customer_id)
  is distinct from (new.kind, new.order_id, new.store_id, new.customer_id)
) execute function thread_parties_are_fixed();

-- A direct writer logs in under a role that cannot read sign-ins, and speaks only for customers.
create function may_write_in_thread(thread chat_threads, sender uuid) returns boolean
language sql stable
return coalesce(sender = thread.customer_id, false) or (
  has_table_privilege(session_user, 'sign_ins', 'select') and (
    exists (select from stores where id = thread.store_id and owner_id = sender)
    or exists (select from profiles where id = sender and role = 'admin')
  )
);

-- Under the thread's lock each message is stamped later than the one before it, so that
-- `created_at` is also the order of commits and a reader who pages by it misses nothing.
create function message_takes_its_turn() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  thread chat_threads;
begin
  select * into thread from chat_threads where id = new.thread_id for no key update;
  if not found or not may_write_in_thread(thread, new.sender_id) then
    raise exception using errcode = 'FD404', hint = 'not_found',
      message = 'That conversation was not found.';
  end if;
  new.created_at := greatest(
    platform_now(),
    (select max(created_at) from messages where thread_id = thread.id) + interval '1 millisecond'
  );
  return new;
end $$;
create trigger message_takes_its_turn before insert on messages
for each row execute function message_takes_its_turn();

-- After the insert, so that a repeat dropped by `on conflict do nothing` counts for nothing.
create function message_counts_as_unread() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  sender profile_role := (select role from profiles where id = new.sender_id);
begin
  perform notify_change('message', new.id);
  update chat_threads set
    last_message_at = greatest(last_message_at, new.created_at),
    vendor_unread = vendor_unread + (store_id is not null and sender <> 'vendor')::integer,
    admin_unread = admin_unread + (kind = 'support' and sender <> 'admin')::integer
  where id = new.thread_id;
  return null;
end $$;
create trigger message_counts_as_unread after insert on messages
for each row execute function message_counts_as_unread();

create function notify_unread() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.vendor_unread <> old.vendor_unread then perform notify_change('vendor_unread', new.id); end if;
  if new.admin_unread <> old.admin_unread then perform notify_change('admin_unread', new.id); end if;
  return null;
end $$;
create trigger notify_unread after update of vendor_unread, admin_unread on chat_threads
for each row execute function notify_unread();

-- Subqueries rather than joins: they run only for the rows of a page.
create view thread_details as
select t.*, s.owner_id, s.name as store_name,
  (select number from orders where id = t.order_id) as order_number,
  (
    select case t.kind when 'order' then split_part(btrim(full_name), ' ', 1) else full_name end
    from profiles where id = t.customer_id
  ) as customer_name,
  (
    select jsonb_build_object('sender_id', sender_id, 'body', left(body, 200), 'photo_url', photo_url)
    from messages where thread_id = t.id order by created_at desc limit 1
  ) as last_message
from chat_threads t
left join stores s on s.id = t.store_id;

create view message_details as
select m.*, t.kind as thread_kind, s.owner_id, p.role as sender_role,
  case when m.sender_id = s.owner_id then s.name else split_part(btrim(p.full_name), ' ', 1) end as sender_name
from messages m
join chat_threads t on t.id = m.thread_id
join profiles p on p.id = m.sender_id
left join stores s on s.id = t.store_id;
