-- Up Migration

alter table splits
  -- True for an event of brackets alone, which never becomes a regional league's current split.
  add is_post_season boolean not null default false,
  add final_winner_team_id text references teams,
  -- True when its dates, or the rules that derive its tables, have changed since those were derived.
  add is_outdated boolean not null default false;

update splits set is_outdated = true;

-- The winners that the provider names. They reach further back than splits and teams, so they reference neither.
create table split_winners (
  split_id text primary key,
  league_id text not null references leagues,
  split_name text not null,
  starts_at timestamptz,
  is_regular boolean not null,
  team_id text not null
);

create index split_winners_team_index on split_winners (team_id);

-- A stage's kind is derived from its matches, in the transaction that stores them.
alter table stages
  alter kind set default 'other',
  add has_bracket boolean not null default false;

alter table matches
  add has_seeded_team boolean not null default false,
  -- Knockout stages only: {"winner": destination | null, "loser": destination | null}.
  add stakes jsonb,
  -- Completed table matches only: the teams' ranks when the match began.
  add prior_rank_a smallint,
  add prior_rank_b smallint;

drop table standings, stage_standings;

-- One row for each group of each table or Swiss phase.
create table standing_tables (
  -- The stage's id, followed by a letter when the stage has several groups.
  id text primary key,
  split_id text not null references splits on delete cascade,
  stage_id text not null references stages on delete cascade,
  name text not null,
  position smallint not null,
  phase_number smallint not null,
  phase_name text,
  is_default boolean not null,
  is_group boolean not null,
  is_ranked boolean not null,
  -- {"teamCount": 6, "stageName": "Playoffs"}
  qualifying_line jsonb,
  -- Swiss stages only: {"number": 2, "count": 5, "matchIds": ["123"]}
  swiss_round jsonb
);

create index standing_tables_split_index on standing_tables (split_id);

create table standings (
  table_id text not null references standing_tables on delete cascade,
  team_id text not null references teams,
  rank smallint not null check (rank >= 1),
  wins smallint not null check (wins >= 0),
  losses smallint not null check (losses >= 0),
  game_diff smallint not null,
  -- The last five results that count towards this table, oldest first.
  form text[] not null default '{}' check (form <@ '{win,loss}' and cardinality(form) <= 5),
  remaining_match_count smallint not null default 0,
  qualification text check (qualification in ('qualified', 'eliminated')),
  primary key (table_id, team_id)
);

create index standings_team_index on standings (team_id);

-- Search ignores punctuation: "xian" finds Xi'an. The colon stays, since news tags such as "team:1" use it.
create or replace function normalize_search_text(input text) returns text
  language sql immutable strict parallel safe
  return translate(
    lower(public.unaccent('public.unaccent'::regdictionary, normalize(input, nfkc)) collate "und-x-icu"), '''".,!?-', '');

-- Writing a column computes the search columns that are generated from it again.
update teams set name = name, code = code;
update players set handle = handle;

-- Down Migration

create or replace function normalize_search_text(input text) returns text
  language sql immutable strict parallel safe
  return lower(public.unaccent('public.unaccent'::regdictionary, normalize(input, nfkc)) collate "und-x-icu");

update teams set name = name, code = code;
update players set handle = handle;

drop table standings, standing_tables, split_winners;

alter table matches drop has_seeded_team, drop stakes, drop prior_rank_a, drop prior_rank_b;
alter table stages alter kind drop default, drop has_bracket;
alter table splits drop is_post_season, drop final_winner_team_id, drop is_outdated;

-- Version 1.0.0 fills these as matches change.
create table standings (
  split_id text not null references splits on delete cascade,
  team_id text not null references teams,
  rank smallint not null,
  wins smallint not null,
  losses smallint not null,
  game_diff smallint not null,
  form text[] not null default '{}',
  primary key (split_id, team_id)
);

create table stage_standings (
  stage_id text not null references stages on delete cascade,
  team_id text not null references teams,
  rank smallint not null,
  wins smallint not null,
  losses smallint not null,
  game_diff smallint not null,
  form text[] not null default '{}',
  primary key (stage_id, team_id)
);
