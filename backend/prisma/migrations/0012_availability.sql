-- A pause that the owner can end: their own, or the automatic one.
create function owner_can_reopen(s stores, at timestamptz) returns boolean
language sql immutable parallel safe
return s.paused_indefinitely or s.auto_pause_reason is not null or coalesce(s.pause_until > at, false);

create function store_is_paused(s stores, at timestamptz) returns boolean
language sql immutable parallel safe
return owner_can_reopen(s, at) or s.admin_pause_reason is not null or s.island_pause_reason is not null;

-- Why a store takes no order at an instant, or null. Every order pays for this, so it never looks ahead.
create function store_refusal(s stores, at timestamptz) returns text
language sql stable parallel safe
return case
  when s.status <> 'approved' then 'not_approved'
  when store_is_paused(s, at) then 'paused'
  when not store_is_open(s.id, at) then 'closed'
end;

create function store_availability(
  s stores, at timestamptz,
  out reason text, out accepting_at timestamptz,
  out open boolean, out next_open timestamptz, out next_close timestamptz
)
language plpgsql stable parallel safe as $$
declare
  horizon timestamptz := at + interval '1 year';
  resumes timestamptz := greatest(at, s.pause_until);
begin
  reason := store_refusal(s, at);
  open := reason is null or reason <> 'closed' and store_is_open(s.id, at);
  if open then
    next_close := first_instant_when(s.id, false, at, horizon);
    next_open := first_instant_when(s.id, true, next_close, horizon);
  else
    next_open := first_instant_when(s.id, true, at, horizon);
    next_close := first_instant_when(s.id, false, next_open, horizon);
  end if;

  if reason is null then
    accepting_at := at;
  elsif reason = 'closed' then
    accepting_at := next_open;
  elsif reason = 'paused' and not store_is_paused(s, resumes) then
    accepting_at := first_instant_when(s.id, true, resumes, horizon);
  end if;
end $$;

-- When an owner's pause ends. `minutes` is null for a pause until the next opening.
create function pause_end(s stores, minutes integer) returns timestamptz
language plpgsql stable as $$
declare
  ends timestamptz := coalesce(
    date_trunc('milliseconds', platform_now()) + make_interval(mins => minutes),
    (store_availability(s, platform_now())).next_open
  );
begin
  if ends is null then
    raise exception using errcode = 'FD422', hint = 'no_next_opening', column = 'until',
      message = format('%s has no next opening. Pause it until reopened instead.', s.name);
  end if;
  return ends;
end $$;

-- The next midnight at which a special date, and so its label, starts or stops applying.
create function next_special_midnight(store uuid, today date) returns timestamptz
language sql stable parallel safe
return (
  select island_midnight(greatest(day, today + 1)) from special_hours
  where store_id = store and day >= today order by day limit 1
);
