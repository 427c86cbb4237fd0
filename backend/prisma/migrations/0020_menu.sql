create table menu_categories (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  name text not null check (char_length(name) between 1 and 60),
  sort integer not null default 0
);
create index on menu_categories (store_id);

create table menu_items (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  category_id uuid references menu_categories on delete set null,
  name text not null check (char_length(name) between 1 and 60),
  description text not null default '' check (char_length(description) <= 300),
  price numeric(8, 2) not null check (price > 0 and price <= 9999.99),
  photo_url text,
  available boolean not null default true,
  sold_out_until timestamptz,
  sold_out_with_category boolean not null default false,
  -- While its category keeps it off for longer: when it would have returned by itself.
  own_sold_out_until timestamptz,
  hidden_by_admin boolean not null default false,
  deleted boolean not null default false,
  updated_at timestamptz not null default platform_now(),
  check (deleted or category_id is not null)
);
create index on menu_items (store_id, lower(name), id);
create index on menu_items (category_id);
create index on menu_items (sold_out_until) where sold_out_until is not null;

-- An item is back at the instant that its time is up, whether or not the sweep has run.
create function item_is_available(item menu_items) returns boolean
language sql stable parallel safe
return item.available or coalesce(item.sold_out_until <= platform_now(), false);

create function item_is_orderable(item menu_items) returns boolean
language sql stable parallel safe
return not item.deleted and not item.hidden_by_admin and item_is_available(item);

create function check_menu_item() returns trigger
language plpgsql as $$
begin
  if not new.deleted and (tg_op = 'INSERT' or new.category_id is distinct from old.category_id) then
    perform from menu_categories where id = new.category_id and store_id = new.store_id for key share;
    if not found then
      raise exception using errcode = 'FD422', hint = 'unknown_category', column = 'category_id',
        message = 'Choose one of this store''s categories.';
    end if;
    new.sold_out_with_category := false;
  end if;
  if new.available then
    new.sold_out_until := null;
    new.sold_out_with_category := false;
  end if;
  if not new.sold_out_with_category then
    new.own_sold_out_until := null;
  end if;
  new.updated_at := platform_now();
  return new;
end $$;
create trigger check_menu_item before insert or update on menu_items
for each row execute function check_menu_item();

create function refuse_removing_filled_category() returns trigger
language plpgsql as $$
begin
  if exists (select from menu_items where category_id = old.id and not deleted) then
    raise exception using errcode = 'FD409', hint = 'category_not_empty',
      message = 'Move or delete this category''s items first.';
  end if;
  return old;
end $$;
create trigger refuse_removing_filled_category before delete on menu_categories
for each row execute function refuse_removing_filled_category();

-- PostgreSQL folds equal notifications of one transaction, so a whole category makes one event.
create function announce_menu_change() returns trigger
language plpgsql as $$
begin
  perform notify_change('menu', coalesce(new.store_id, old.store_id));
  return null;
end $$;
create trigger announce_menu_change after insert or update or delete on menu_categories
for each row execute function announce_menu_change();
create trigger announce_menu_change after insert or update or delete on menu_items
for each row execute function announce_menu_change();

-- Items as the API shows them.
create view menu_item_documents as
select id, store_id, category_id, name, description, price::text, photo_url,
  item_is_available(item) as available,
  case when not item_is_available(item) then sold_out_until end as sold_out_until,
  sold_out_with_category and not item_is_available(item) as sold_out_with_category,
  hidden_by_admin, deleted, updated_at
from menu_items item;
