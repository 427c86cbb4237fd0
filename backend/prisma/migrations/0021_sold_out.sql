-- When something that sells out now comes back. Null means that it waits to be turned on.
create function sold_out_end(store uuid, span text) returns timestamptz
language sql stable
return date_trunc('milliseconds', case span
  when 'hour' then platform_now() + interval '1 hour'
  when 'end_of_service' then end_of_service(store, platform_now())
end);

-- An item that is off by itself for at least as long keeps its own return, so that
-- neither the category's return nor turning the category back on puts it on sale.
create function sell_out_category(category uuid, until timestamptz) returns void
language sql as $$
  update menu_items item
  set available = false, sold_out_until = until, sold_out_with_category = true
  where category_id = category and not deleted
    and (item_is_available(item) or sold_out_with_category
      or sold_out_until < coalesce(until, 'infinity'))
$$;

-- Writing the return down is what tells every device, and readers of the table.
create function return_sold_out_items() returns void
language sql as $$
  update menu_items set available = true
  where id in (
    select id from menu_items where sold_out_until <= platform_now()
    for no key update skip locked
  )
$$;
