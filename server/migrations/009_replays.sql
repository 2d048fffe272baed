-- Up Migration

-- The past broadcasts that Twitch still has.
create table broadcasts (
  video_id text primary key check (video_id ~ '^[0-9]{1,20}$'),
  channel text not null,
  start_time timestamptz not null,
  end_time timestamptz not null
);

create index broadcasts_channel_index on broadcasts (channel, end_time);

-- When each channel's broadcasts were last listed.
create table channel_reads (
  channel text primary key,
  read_at timestamptz not null
);

-- Down Migration

drop table channel_reads, broadcasts;
