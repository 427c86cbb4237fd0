create function wire_instant(instant timestamptz) returns text
language sql stable parallel safe
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- An order as every route and every socket event shows it.
create view order_documents as
select o.id, o.number, o.store_id, s.owner_id, o.status, row_to_json(document)::text as document
from orders o
join stores s on s.id = o.store_id
cross join lateral (
  select o.id, o.number, o.version, o.store_id, s.name as store_name, o.customer_id,
    (select split_part(btrim(full_name), ' ', 1) from profiles where id = o.customer_id)
      as customer_first_name,
    o.status, o.island, o.prep_minutes, o.reject_reason, o.cancel_reason, o.cancelled_by,
    o.subtotal::text, o.delivery_fee::text, o.total::text, o.note,
    wire_instant(o.placed_at) as placed_at,
    wire_instant(o.alerted_at) as alerted_at,
    wire_instant(o.reminded_at) as reminded_at,
    wire_instant(o.accepted_at) as accepted_at,
    wire_instant(o.accepted_at + make_interval(mins => o.prep_minutes)) as due_at,
    wire_instant(o.ready_at) as ready_at,
    wire_instant(o.picked_up_at) as picked_up_at,
    wire_instant(o.closed_at) as closed_at,
    (
      select coalesce(json_agg(line), '[]') from (
        select id, order_id, item_id, name_snapshot, unit_price::text, qty, options
        from order_lines where order_id = o.id order by seq
      ) line
    ) as lines
) document;

-- What happened to each order. `step` orders the entries that share an instant.
create view order_timelines as
select o.id as order_id, entry.*
from orders o
cross join lateral (
  values
    (1, 'placed', o.placed_at, 'customer'::order_party, null::integer, null),
    (2, 'alerted', o.alerted_at, 'vendor', null, null),
    (3, 'reminded', o.reminded_at, 'system', null, null),
    (4, 'accepted', o.accepted_at, 'vendor', o.prep_minutes - (
      select coalesce(sum(minutes), 0)::integer from prep_additions where order_id = o.id
    ), null),
    (6, 'ready', o.ready_at, 'vendor', null, null),
    (7, 'picked_up', o.picked_up_at, 'courier', null, null),
    (8, o.status::text, o.closed_at,
      case o.status when 'delivered' then 'courier' when 'rejected' then 'vendor' else o.cancelled_by end,
      null, coalesce(o.reject_reason, o.cancel_reason))
  union all (
    select 5, 'prep_added', added_at, 'vendor', minutes, null
    from prep_additions where order_id = o.id order by order_version
  )
) entry (step, kind, at, by, minutes, reason)
where entry.at is not null;

-- Words as a search compares them: without case, accents, apostrophes or punctuation.
create function searchable(words text) returns tsvector
language sql immutable parallel safe
return strip(to_tsvector('simple', regexp_replace(
  regexp_replace(normalize(words, nfkd), '[\u0300-\u036f''\u2019]', '', 'g'),
  '[!-/:-@[-`{-~]', ' ', 'g'
)));
