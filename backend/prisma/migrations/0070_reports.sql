-- Reports read this index alone. An order enters it only when it closes.
create index orders_closed on orders (store_id, closed_at)
include (status, subtotal, delivery_fee, commission_rate, id)
where closed_at is not null;

-- An order counts on the island day on which it closed.
create function orders_closed_in(store uuid, first_day date, last_day date) returns setof orders
language sql stable parallel safe as $$
  select * from orders
  where store_id = store
    and closed_at >= island_midnight(first_day) and closed_at < island_midnight(last_day + 1)
$$;

-- The one definition of a store's money. Earnings picks a row; the platform report adds them up.
create function store_money(first_day date, last_day date)
returns table (
  store_id uuid, gross numeric, commission numeric, refunds numeric, net numeric,
  average_order_value numeric, delivery_fees numeric,
  order_count integer, cancellations integer, rejections integer
)
language sql stable parallel safe as $$
  select s.id, sales.gross, sales.commission, coalesce(refunded.amount, 0.00),
    sales.gross - sales.commission - coalesce(refunded.amount, 0.00),
    round(sales.gross / nullif(sales.order_count, 0), 2),
    sales.delivery_fees, sales.order_count, sales.cancellations, sales.rejections
  from stores s
  cross join lateral (
    select
      coalesce(sum(subtotal) filter (where status = 'delivered'), 0.00) as gross,
      round(coalesce(sum(subtotal * commission_rate) filter (where status = 'delivered'), 0), 2) as commission,
      coalesce(sum(delivery_fee) filter (where status = 'delivered'), 0.00) as delivery_fees,
      count(*) filter (where status = 'delivered')::integer as order_count,
      count(*) filter (where status = 'cancelled')::integer as cancellations,
      count(*) filter (where status = 'rejected')::integer as rejections
    from orders_closed_in(s.id, first_day, last_day)
  ) sales
  left join (
    select o.store_id, sum(d.refund_amount) as amount
    from disputes d join orders o on o.id = d.order_id
    where o.status = 'delivered' and d.refund_amount > 0
      and d.resolved_at >= island_midnight(first_day) and d.resolved_at < island_midnight(last_day + 1)
    group by o.store_id
  ) refunded on refunded.store_id = s.id
$$;

create function store_sales_by_day(store uuid, first_day date, last_day date)
returns table (date date, gross numeric, order_count integer)
language sql stable parallel safe as $$
  select day, sales.gross, sales.order_count
  from generate_series(0, last_day - first_day) n
  cross join lateral (select first_day + n as day) calendar
  cross join lateral (
    select coalesce(sum(subtotal), 0.00) as gross, count(*)::integer as order_count
    from orders_closed_in(store, day, day) where status = 'delivered'
  ) sales
$$;

-- Sales are at the prices paid, under the item's present name. Deleted items still count.
create function store_sales_by_item(store uuid, first_day date, last_day date)
returns table (item_id uuid, name text, qty bigint, gross numeric)
language sql stable parallel safe as $$
  select item.id, item.name, sum(sold.qty)::bigint, sum(sold.qty * sold.unit_price)
  from (
    -- Counting per price first leaves one decimal multiplication for each price, not each line.
    select line.item_id, line.unit_price, sum(line.qty) as qty
    from orders_closed_in(store, first_day, last_day) o
    join order_lines line on line.order_id = o.id
    where o.status = 'delivered'
    group by line.item_id, line.unit_price
  ) sold
  join menu_items item on item.id = sold.item_id
  group by item.id
$$;

-- Over the orders placed in the last 30 days, today included.
create function store_performance(store uuid)
returns table (acceptance_rate numeric, average_prep_minutes numeric)
language sql stable parallel safe as $$
  select
    round(count(accepted_at)::numeric / nullif(count(*) filter (
      where accepted_at is not null or status = 'rejected' or late_at is not null
    ), 0), 4),
    round(extract(epoch from avg(ready_at - accepted_at)) / 60, 1)
  from orders
  -- Naming every status lets the board's index narrow the dates.
  where store_id = store and status = any (enum_range(null::order_status))
    and placed_at >= island_midnight(island_date(platform_now()) - 29)
$$;
