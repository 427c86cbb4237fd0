-- The one clock that every rule reads.
create function platform_now() returns timestamptz
language sql stable parallel safe
return statement_timestamp();

create function island_date(instant timestamptz) returns date
language sql immutable parallel safe
return (instant at time zone 'America/Grand_Turk')::date;

create function island_midnight(day date) returns timestamptz
language sql immutable parallel safe
return day::timestamp at time zone 'America/Grand_Turk';

-- Tells every server process, on commit, that a row changed.
create function notify_change(kind text, id uuid) returns void
language sql
return pg_notify('changes', kind || ':' || id::text);

create type island as enum (
  'providenciales', 'grand_turk', 'north_caicos', 'middle_caicos', 'south_caicos', 'salt_cay'
);
