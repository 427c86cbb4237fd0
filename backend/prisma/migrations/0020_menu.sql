create table menu_categories (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  name text not null,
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
  hidden_by_admin boolean not null default false,
  deleted boolean not null default false,
  updated_at timestamptz not null default platform_now(),
  check (deleted or category_id is not null)
);
create index on menu_items (store_id);

create function item_is_orderable(item menu_items) returns boolean
language sql stable
return not item.deleted and not item.hidden_by_admin
  and (item.available or coalesce(item.sold_out_until <= platform_now(), false));
