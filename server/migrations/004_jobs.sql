-- Up Migration

-- An unsent link is itself the pending mail, so the mail that the job queue held is still sent.
drop schema if exists graphile_worker cascade;

-- While a process is sending, next_attempt_at is the end of its lease.
alter table magic_links rename column last_attempt_at to next_attempt_at;
alter table magic_links add column attempt_count integer not null default 0;

create index magic_links_due_index on magic_links (next_attempt_at) where not is_sent;

-- Down Migration

drop index magic_links_due_index;
alter table magic_links drop column attempt_count;
alter table magic_links rename column next_attempt_at to last_attempt_at;
