-- Up Migration

-- Matches

-- An entry of matches.games gains "status" ("scheduled" | "live" | "completed"), "startTime", "lengthSeconds"
-- and "isComplete", which is true once the provider's statistics are final.
alter table matches
  add column patch text,
  -- [{"channel": "lec", "language": "en", "isOfficial": true}]: the Twitch streams, best first.
  add column streams jsonb not null default '[]' check (jsonb_typeof(streams) = 'array');

update matches
   set games = (select coalesce(jsonb_agg(game || jsonb_build_object('status',
                         case when game ->> 'winnerTeamId' is null then 'scheduled' else 'completed' end)), '[]')
                  from jsonb_array_elements(games) as game);

update matches
   set streams = jsonb_build_array(jsonb_build_object('channel', twitch_channel, 'language', 'en', 'isOfficial', true))
 where twitch_channel is not null;

-- Every split is read again, for the fields that its stored matches lack.
update splits set is_backfilled = false;

-- Players

alter table players
  add column full_name text,
  add column birth_date date,
  -- The provider's estimate, for a player without a birth date.
  add column estimated_age smallint,
  add column search_full_name text generated always as (normalize_search_text(full_name)) stored,
  add column full_name_bigrams text[] generated always as (list_bigrams(normalize_search_text(full_name))) stored;

create index players_full_name_index on players using gin (full_name_bigrams) with (fastupdate = off);

-- Champions

alter table images
  drop constraint images_kind_check,
  add constraint images_kind_check check (kind in ('logo', 'photo', 'news', 'champion'));

create table champions (
  -- The letters and digits of the name, in lower case.
  id text primary key,
  -- The name and the image are those of this version.
  latest_version_id bigint not null,
  name text not null,
  image_source_url text,
  image_hash text references media
);

-- The provider gives a champion a new id whenever a patch changes it.
create table champion_versions (
  id bigint primary key,
  champion_id text not null references champions
);

-- Game statistics. A null number is one that the provider does not give.
-- Rows repeat the split and the start, so that a split's or a career's rows come from one index scan.

create table game_teams (
  match_id text not null references matches on delete cascade,
  game_number smallint not null,
  team_id text not null references teams,
  split_id text not null,
  start_time timestamptz not null,
  length_seconds integer,
  is_winner boolean not null,
  side text check (side in ('blue', 'red')),
  ban_ids text[] not null default '{}',
  kills smallint,
  gold integer,
  towers smallint,
  dragons smallint,
  barons smallint,
  inhibitors smallint,
  primary key (match_id, game_number, team_id)
);

create index game_teams_split_index on game_teams (split_id, team_id);
create index game_teams_team_index on game_teams (team_id, split_id, start_time);

create table game_players (
  match_id text not null,
  game_number smallint not null,
  player_id text not null references players,
  team_id text not null,
  split_id text not null,
  start_time timestamptz not null,
  role text check (role in ('top', 'jungle', 'mid', 'bot', 'support', 'coach')),
  champion_id text references champions,
  kills smallint,
  deaths smallint,
  assists smallint,
  creep_score smallint,
  primary key (match_id, game_number, player_id),
  foreign key (match_id, game_number, team_id) references game_teams on delete cascade
);

create index game_players_split_index on game_players (split_id, team_id);
create index game_players_player_index on game_players (player_id, split_id, team_id, start_time);

-- The last request for a match's statistics, and the state of the match at that time.
create table statistics_reads (
  match_id text primary key references matches on delete cascade,
  match_updated_at timestamptz not null,
  match_games jsonb not null,
  -- Null when only a change of the match causes another request.
  next_read_at timestamptz
);

-- Down Migration

drop table statistics_reads, game_players, game_teams, champion_versions, champions;

delete from images where kind = 'champion';

alter table images
  drop constraint images_kind_check,
  add constraint images_kind_check check (kind in ('logo', 'photo', 'news'));

alter table players
  drop column full_name_bigrams,
  drop column search_full_name,
  drop column estimated_age,
  drop column birth_date,
  drop column full_name;

alter table matches
  drop column streams,
  drop column patch;
