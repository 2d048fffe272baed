-- Up Migration

-- Set for a link that answers the requests past the attempt limits: the time at which it is mailed.
-- Such a link has no request_secret_hash of its own.
alter table magic_links add column batch_time timestamptz;

create unique index magic_links_batch_index on magic_links (email, batch_time) where batch_time is not null;

create table batched_link_requests (
  link_id uuid not null references magic_links on delete cascade,
  request_secret_hash bytea not null,
  intent text not null check (intent in ('sign-in', 'reset-password')),
  primary key (link_id, request_secret_hash)
);

-- Down Migration

drop table batched_link_requests;

delete from magic_links where batch_time is not null;

alter table magic_links drop column batch_time;
