-- Up Migration

-- The calendar event that was last served for each match. An event depends on other rows than its match's
-- (its teams, its league's next match), so a change is detected by comparing the content.
create table calendar_revisions (
  match_id text primary key references matches on delete cascade,
  content jsonb not null,
  revised_at timestamptz not null
);

-- Down Migration

drop table calendar_revisions;
