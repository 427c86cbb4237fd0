create type dispute_status as enum ('open', 'investigating', 'resolved', 'closed');
create type dispute_outcome as enum ('none', 'partial_refund', 'full_refund');

create table disputes (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  opened_by uuid not null references profiles,
  reason text not null check (reason ~ '\S' and char_length(reason) <= 2000),
  photo_urls text[] not null default '{}' check (cardinality(photo_urls) <= 6),
  status dispute_status not null default 'open',
  outcome dispute_outcome,
  -- Null unless the outcome is a refund. It stays, with `resolved_at`, once the dispute is closed.
  refund_amount numeric(12, 2) check (refund_amount >= 0),
  admin_notes text not null default '',
  created_at timestamptz(3) not null default platform_now(),
  resolved_at timestamptz,
  constraint outcome_comes_with_resolution check (
    num_nonnulls(outcome, resolved_at) = case when status in ('resolved', 'closed') then 2 else 0 end
    and (refund_amount is not null) = coalesce(outcome <> 'none', false)
  )
);
create unique index one_unresolved_dispute_per_order on disputes (order_id) where resolved_at is null;
create index on disputes (order_id);
create index on disputes (status, created_at, id);
create index on disputes (created_at, id);
create index on disputes (resolved_at) where refund_amount is not null;
create index on disputes using gin (photo_urls);

create function refundable_amount(of_order uuid) returns numeric
language sql stable
return (select total from orders where id = of_order)
  - (select coalesce(sum(refund_amount), 0) from disputes where order_id = of_order);

create function dispute_starts_open() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.status <> 'open' then
    raise exception using errcode = 'FD409', hint = 'illegal_dispute_move', message = 'A new dispute is open.';
  end if;
  -- The lock gives the loser of a race this sentence instead of the unique index's error.
  perform from orders where id = new.order_id for no key update;
  if exists (select from disputes where order_id = new.order_id and resolved_at is null) then
    raise exception using errcode = 'FD409', hint = 'dispute_already_open',
      message = 'This order already has a dispute that is not resolved.';
  end if;
  return new;
end $$;
create trigger dispute_starts_open before insert on disputes
for each row execute function dispute_starts_open();

-- What resolving a dispute refunds. Under the order's lock, no other refund can slip in beside it.
create function refund_within_total(dispute disputes) returns numeric
language plpgsql as $$
declare
  remaining numeric;
  refund numeric;
begin
  perform from orders where id = dispute.order_id for no key update;
  remaining := refundable_amount(dispute.order_id);
  refund := case dispute.outcome
    when 'full_refund' then remaining when 'partial_refund' then dispute.refund_amount end;
  if dispute.outcome = 'partial_refund' and (refund between 0 and remaining) is not true then
    raise exception using errcode = 'FD422', hint = 'refund_out_of_bounds', column = 'refund_amount',
      message = format('Enter a refund between $0.00 and $%s.', remaining);
  elsif dispute.refund_amount <> coalesce(refund, 0) then
    raise exception using errcode = 'FD422', hint = 'refund_out_of_bounds', column = 'refund_amount',
      message = format('That outcome refunds $%s. Leave the amount out.', coalesce(refund, 0.00));
  end if;
  return refund;
end $$;

create function dispute_moves_forward() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.status = 'open' and old.status = 'open' and new.admin_notes <> old.admin_notes then
    new.status := 'investigating';
  end if;
  if new.status = 'resolved' and old.resolved_at is null and new.order_id = old.order_id then
    new.refund_amount := refund_within_total(new);
    new.resolved_at := platform_now();
  elsif old.status = 'closed'
    or (new.order_id, new.outcome, new.refund_amount, new.resolved_at)
      is distinct from (old.order_id, old.outcome, old.refund_amount, old.resolved_at)
    or (old.status, new.status) not in ((old.status, old.status), ('open', 'investigating'), ('resolved', 'closed'))
  then
    raise exception using errcode = 'FD409', hint = 'illegal_dispute_move',
      message = format('This dispute is %s, so that change is not possible.', old.status);
  end if;
  return new;
end $$;
create trigger dispute_moves_forward before update on disputes
for each row execute function dispute_moves_forward();

create function notify_dispute() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform notify_change('dispute', new.id);
  return null;
end $$;
create trigger notify_dispute after insert or update on disputes
for each row execute function notify_dispute();

create view dispute_details as
select d.*, o.number as order_number, o.total as order_total, o.store_id, s.name as store_name, s.owner_id,
  (select role from profiles where id = d.opened_by) as opened_by_role,
  (select id from chat_threads where order_id = d.order_id) as thread_id,
  refundable_amount(d.order_id) as refundable
from disputes d
join orders o on o.id = d.order_id
join stores s on s.id = o.store_id;
