-- Up Migration

do $$ begin
  if current_setting('server_encoding') <> 'UTF8' then
    raise 'Invalid database encoding "%": create the database with "createdb --encoding=UTF8 --template=template0"',
      current_setting('server_encoding');
  end if;
end $$;

create extension if not exists unaccent with schema public;

-- unaccent(text) is only stable, so indexes and generated columns need this immutable form.
-- The collation makes lower() independent of the database's locale: locale C folds only ASCII letters.
create function normalize_search_text(input text) returns text
  language sql immutable strict parallel safe
  return lower(public.unaccent('public.unaccent'::regdictionary, normalize(input, nfkc)) collate "und-x-icu");

-- Search matches substrings of two characters, which a trigram index cannot serve.
create function list_bigrams(input text) returns text[]
  language sql immutable strict parallel safe
  return array(select distinct substr(input, start_index, 2) from generate_series(1, char_length(input) - 1) as start_index);

-- Images

-- Re-encoded WebP files, served under their content hash.
create table media (
  hash text primary key check (hash ~ '^[0-9a-f]{32,64}$'),
  content bytea not null
);

alter table media alter column content set storage external;

-- One row per source URL. Records copy the outcome into their own columns, so reads need no join.
create table images (
  source_url text not null,
  kind text not null check (kind in ('logo', 'photo', 'news')),
  status text not null default 'pending' check (status in ('pending', 'ready', 'failed', 'refused')),
  media_hash text references media,
  accent_color text check (accent_color ~ '^#[0-9a-f]{6}$'),
  logo_background text not null default 'dark' check (logo_background in ('light', 'dark')),
  attempt_count integer not null default 0,
  next_attempt_at timestamptz not null default '-infinity',
  primary key (source_url, kind),
  check ((status = 'ready') = (media_hash is not null))
);

create index images_due_index on images (next_attempt_at) where status <> 'ready';

-- Competitions

create table leagues (
  id text primary key check (id = lower(code)),
  code text not null unique,
  kind text not null check (kind in ('regional', 'international')),
  name text not null,
  region text not null,
  position smallint not null unique,
  current_split_id text,
  logo_source_url text,
  logo_hash text references media,
  accent_color text check (accent_color ~ '^#[0-9a-f]{6}$'),
  logo_background text not null default 'dark' check (logo_background in ('light', 'dark')),
  unique (id, region)
);

insert into leagues (id, code, kind, name, region, position)
values ('lec', 'LEC', 'regional', 'LEC', 'EMEA', 1),
       ('lck', 'LCK', 'regional', 'LCK', 'Korea', 2),
       ('lpl', 'LPL', 'regional', 'LPL', 'China', 3),
       ('lcs', 'LCS', 'regional', 'LCS', 'North America', 4),
       ('lcp', 'LCP', 'regional', 'LCP', 'Asia-Pacific', 5),
       ('worlds', 'WORLDS', 'international', 'Worlds', 'International', 6),
       ('msi', 'MSI', 'international', 'Mid-Season Invitational', 'International', 7),
       ('fst', 'FST', 'international', 'First Stand', 'International', 8);

create table splits (
  id text primary key,
  league_id text not null references leagues,
  name text not null,
  starts_at timestamptz,
  ends_at timestamptz,
  -- False for a promotion, qualifier or exhibition, which never becomes the current split.
  is_regular boolean not null default true,
  -- True once every match of the split has been read.
  is_backfilled boolean not null default false
);

create index splits_league_index on splits (league_id, starts_at desc);

alter table leagues add foreign key (current_split_id) references splits on delete set null;

create table stages (
  id text primary key,
  split_id text not null references splits on delete cascade,
  name text not null,
  -- Only table and swiss stages count towards standings; only knockout stages have a bracket.
  kind text not null check (kind in ('table', 'swiss', 'knockout', 'other')),
  starts_at timestamptz
);

create index stages_split_index on stages (split_id);

-- Teams and players

create table teams (
  id text primary key,
  name text not null check (name <> ''),
  code text not null check (char_length(code) between 2 and 5),
  league_id text,
  region text,
  logo_source_url text,
  logo_hash text references media,
  accent_color text check (accent_color ~ '^#[0-9a-f]{6}$'),
  logo_background text not null default 'dark' check (logo_background in ('light', 'dark')),
  search_name text not null generated always as (normalize_search_text(name)) stored,
  search_code text not null generated always as (normalize_search_text(code)) stored,
  search_bigrams text[] not null generated always as (list_bigrams(normalize_search_text(name || ' ' || code))) stored,
  foreign key (league_id) references leagues,
  foreign key (league_id, region) references leagues (id, region) on update cascade
);

create index teams_league_index on teams (league_id, id);
create index teams_name_index on teams (search_name);
create index teams_search_index on teams using gin (search_bigrams) with (fastupdate = off);

create table players (
  id text primary key,
  handle text not null check (handle <> ''),
  role text check (role in ('top', 'jungle', 'mid', 'bot', 'support', 'coach')),
  team_id text references teams on delete set null,
  nationality text check (nationality ~ '^[A-Z]{2}$'),
  photo_source_url text,
  photo_hash text references media,
  search_handle text not null generated always as (normalize_search_text(handle)) stored,
  search_bigrams text[] not null generated always as (list_bigrams(normalize_search_text(handle))) stored
);

create index players_team_index on players (team_id);
create index players_handle_index on players (search_handle);
create index players_search_index on players using gin (search_bigrams) with (fastupdate = off);

-- Matches

create table matches (
  id text primary key,
  league_id text not null references leagues,
  split_id text not null references splits,
  stage_id text not null references stages,
  round text,
  team_a_id text references teams,
  team_b_id text references teams,
  start_time timestamptz not null,
  ended_at timestamptz,
  best_of smallint not null check (best_of in (1, 3, 5)),
  status text not null check (status in ('scheduled', 'live', 'completed', 'postponed', 'cancelled')),
  score_a smallint not null default 0 check (score_a >= 0),
  score_b smallint not null default 0 check (score_b >= 0),
  -- [{"number": 1, "winnerTeamId": "123" | null}], ordered by number.
  games jsonb not null default '[]' check (jsonb_typeof(games) = 'array'),
  twitch_channel text check (twitch_channel ~ '^[a-z0-9_]{1,25}$'),
  is_forfeit boolean not null default false,
  is_tiebreaker boolean not null default false,
  -- [{"matchId": "123", "outcome": "winner" | "loser"}], as the provider's bracket gives them.
  sources jsonb not null default '[]' check (jsonb_typeof(sources) = 'array'),
  -- Knockout stages only: the ids in sources, or else each team's previous match of the stage.
  previous_match_ids text[] not null default '{}',
  updated_at timestamptz not null,
  check (team_a_id <> team_b_id)
);

create index matches_start_index on matches (start_time, id);
create index matches_status_index on matches (status, start_time, id);
create index matches_league_index on matches (league_id, start_time, id);
create index matches_league_status_index on matches (league_id, status, start_time, id);
create index matches_split_index on matches (split_id, start_time, id);
create index matches_stage_index on matches (stage_id, start_time, id);
create index matches_team_a_index on matches (team_a_id, start_time, id);
create index matches_team_b_index on matches (team_b_id, start_time, id);

-- Standings are derived from matches, in the transaction that changes them.

create table standings (
  split_id text not null references splits on delete cascade,
  team_id text not null references teams,
  rank smallint not null check (rank >= 1),
  wins smallint not null check (wins >= 0),
  losses smallint not null check (losses >= 0),
  game_diff smallint not null,
  -- The last five results that count towards this table, oldest first.
  form text[] not null default '{}' check (form <@ '{win,loss}' and cardinality(form) <= 5),
  primary key (split_id, team_id)
);

create index standings_team_index on standings (team_id);

create table stage_standings (
  stage_id text not null references stages on delete cascade,
  team_id text not null references teams,
  rank smallint not null check (rank >= 1),
  wins smallint not null check (wins >= 0),
  losses smallint not null check (losses >= 0),
  game_diff smallint not null,
  form text[] not null default '{}' check (form <@ '{win,loss}' and cardinality(form) <= 5),
  primary key (stage_id, team_id)
);

-- News

create table news (
  id text primary key,
  title text not null check (title <> ''),
  -- Plain paragraphs joined by an empty line.
  body text not null default '',
  category text not null check (category in ('roster', 'announcement', 'highlight', 'result')),
  source_url text check (source_url ~ '^https?://'),
  image_source_url text,
  image_hash text references media,
  published_at timestamptz not null,
  unique (published_at, id)
);

create index news_category_index on news (category, published_at, id);

-- Tags repeat published_at so that a team's or player's latest items come from one index scan.
create table news_teams (
  news_id text not null,
  team_id text not null references teams on delete cascade,
  published_at timestamptz not null,
  primary key (news_id, team_id),
  foreign key (published_at, news_id) references news (published_at, id) on update cascade on delete cascade
);

create index news_teams_team_index on news_teams (team_id, published_at, news_id);

create table news_players (
  news_id text not null,
  player_id text not null references players on delete cascade,
  published_at timestamptz not null,
  primary key (news_id, player_id),
  foreign key (published_at, news_id) references news (published_at, id) on update cascade on delete cascade
);

create index news_players_player_index on news_players (player_id, published_at, news_id);

-- The documents that have been read at least once; a first read records no notification event.
create table news_documents (
  url_hash text primary key
);

-- Ingest

create table ingest_status (
  job text primary key,
  last_attempt_at timestamptz not null,
  last_success_at timestamptz,
  -- Null when the last attempt succeeded.
  last_error text,
  -- Invalid records in the last successful run.
  skipped_record_count integer not null default 0 check (skipped_record_count >= 0)
);

-- Down Migration

drop table ingest_status, news_documents, news_players, news_teams, news, stage_standings, standings,
  matches, players, teams, stages, splits, leagues, images, media;
drop function list_bigrams, normalize_search_text;
