create type announcement_audience as enum ('vendors', 'customers', 'all');
create type announcement_status as enum ('scheduled', 'sent', 'failed');

create table announcements (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references profiles,
  title text not null check (title ~ '\S' and char_length(title) <= 65),
  body text not null check (body ~ '\S' and char_length(body) <= 240),
  audience announcement_audience not null,
  -- Leave it out to send now.
  send_at timestamptz(3) not null,
  status announcement_status not null default 'scheduled'
);
create index on announcements (send_at, id);
create index due_announcements on announcements (send_at) where status = 'scheduled';

create function announcement_needs_lead_time() returns trigger
language plpgsql as $$
begin
  if new.send_at < platform_now() + interval '5 minutes' then
    raise exception using errcode = 'FD422', hint = 'send_at_too_soon', column = 'send_at',
      message = 'Choose a time at least 5 minutes from now.';
  end if;
  new.send_at := coalesce(new.send_at, date_trunc('milliseconds', platform_now()));
  return new;
end $$;
create trigger announcement_needs_lead_time before insert on announcements
for each row execute function announcement_needs_lead_time();

create function sent_announcement_is_final() returns trigger
language plpgsql as $$
begin
  raise exception using errcode = 'FD409', hint = 'announcement_already_sent',
    message = 'This announcement has already been sent.';
end $$;
create trigger sent_announcement_is_final before update or delete on announcements
for each row when (old.status = 'sent') execute function sent_announcement_is_final();

create function notify_announcement() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform notify_change('announcement', coalesce(new.id, old.id));
  if new.status = 'sent' then perform notify_change('announcement_sent', new.id); end if;
  return null;
end $$;
create trigger notify_announcement after insert or update or delete on announcements
for each row execute function notify_announcement();

-- Marking one sent and telling the servers are one commit, so it goes out once whatever
-- crashes. One that the database refuses is marked failed and does not hold up the rest.
create function send_due_announcements() returns void
language plpgsql as $$
declare
  due uuid;
begin
  for due in
    select id from announcements where status = 'scheduled' and send_at <= platform_now()
    order by send_at, id limit 100 for update skip locked
  loop
    begin
      update announcements set status = 'sent' where id = due;
    exception when raise_exception or integrity_constraint_violation or data_exception then
      raise warning 'Announcement % was not sent: %', due, sqlerrm;
      update announcements set status = 'failed' where id = due;
    end;
  end loop;
end $$;
