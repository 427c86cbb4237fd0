-- Row rules bind every login but the tables' owner, which is the server's. They keep a direct
-- writer to customers and to customers' conversations.
alter table profiles enable row level security;
create policy customers_only on profiles using (role = 'customer');

alter table chat_threads enable row level security;
create policy customers_only on chat_threads using (customer_id is not null);

alter table messages enable row level security;
create policy customers_only on messages using (exists (select from chat_threads where id = thread_id));

-- Gives a role all that the customer and courier side needs, and nothing else.
create function grant_direct_writer(writer name) returns void
language plpgsql as $$
declare
  privileged regprocedure;
begin
  execute format($grants$
    revoke all on all tables in schema public from %1$I;
    grant connect on database %2$I to %1$I;
    grant usage on schema public to %1$I;
    grant select on stores, opening_hours, special_hours, island_pauses, menu_categories, menu_items to %1$I;
    grant select, insert, update (full_name, email, phone, push_token, notif_orders, notif_chat) on profiles to %1$I;
    grant select, update (status, cancel_reason),
      insert (id, store_id, customer_id, status, subtotal, delivery_fee, total, note, island, placed_at)
      on orders to %1$I;
    grant select, insert (id, order_id, item_id, name_snapshot, unit_price, qty, options) on order_lines to %1$I;
    grant select, insert on chat_threads, messages to %1$I;
  $grants$, writer, current_database());

  -- These run as the owner. A writer must not hang one on a temporary table of its own.
  for privileged in
    select oid from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef and prorettype = 'trigger'::regtype
  loop
    execute format('revoke execute on function %s from public', privileged);
  end loop;
end $$;
