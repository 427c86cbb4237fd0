-- When something that sells out now comes back. Null means that it waits to be turned on.
create function sold_out_end(store uuid, span text) returns timestamptz
language sql stable
return date_trunc('milliseconds', case span
  when 'hour' then platform_now() + interval '1 hour'
  when 'end_of_service' then end_of_service(store, platform_now())
end);

-- Undoes `sell_out_category`: an item goes back to its own sold-out, if that has not ended.
create function restore_category(category uuid) returns void
language sql as $$
  update menu_items
  set available = coalesce(own_sold_out_until <= platform_now(), true),
    sold_out_until = own_sold_out_until, sold_out_with_category = false
  where category_id = category and sold_out_with_category
$$;

-- Replaces the category's earlier sold-out. An item that is off for at least as long is left alone.
create function sell_out_category(category uuid, until timestamptz) returns void
language sql as $$
  select restore_category(category);
  update menu_items
  set available = false, own_sold_out_until = sold_out_until,
    sold_out_until = until, sold_out_with_category = true
  where category_id = category and not deleted
    and (available or sold_out_until < coalesce(until, 'infinity'))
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
