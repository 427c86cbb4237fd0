create table opening_hours (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  weekday integer not null check (weekday between 0 and 6),
  opens time not null,
  closes time not null
);
create index on opening_hours (store_id, weekday);
