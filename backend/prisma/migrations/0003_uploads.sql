create type upload_purpose as enum ('logo', 'menu_item', 'document', 'chat', 'evidence');

-- One row for each photo in the data folder, whose file is named after the id.
create table uploads (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references profiles,
  purpose upload_purpose not null,
  created_at timestamptz not null default platform_now()
);
