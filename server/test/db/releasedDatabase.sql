-- Rows in every table, as version 1.0.0 stored them shortly before TEST_NOW. This file never changes.

insert into media (hash, content) values ('0123456789abcdef0123456789abcdef', 'image bytes');

insert into images (source_url, kind, status, media_hash, accent_color, attempt_count)
values ('https://cdn.test/wolves', 'logo', 'ready', '0123456789abcdef0123456789abcdef', '#e02020', 0),
       ('https://cdn.test/zoe', 'photo', 'failed', null, null, 2);

insert into splits (id, league_id, name, starts_at, is_backfilled)
values ('10', 'lec', 'Winter 2027', '2027-01-09T00:00Z', true);

update leagues set current_split_id = '10' where id = 'lec';

insert into stages (id, split_id, name, kind, starts_at)
values ('100', '10', 'Regular Season', 'table', '2027-01-09T00:00Z'),
       ('200', '10', 'Playoffs', 'knockout', '2027-02-20T00:00Z');

insert into teams (id, name, code, league_id, region, logo_source_url, logo_hash, accent_color)
values ('1', 'Sample Wolves', 'WLF', 'lec', 'EMEA', 'https://cdn.test/wolves', '0123456789abcdef0123456789abcdef', '#e02020'),
       ('2', 'Sample Owls', 'OWL', 'lec', 'EMEA', null, null, null);

insert into players (id, handle, role, team_id, nationality, photo_source_url)
values ('11', 'Zoé', 'mid', '1', 'FR', 'https://cdn.test/zoe');

insert into matches (id, league_id, split_id, stage_id, team_a_id, team_b_id, start_time, ended_at, best_of, status,
                     score_a, score_b, games, twitch_channel, updated_at)
values ('1', 'lec', '10', '100', '1', '2', '2027-01-20T09:00Z', '2027-01-20T11:00Z', 3, 'completed', 2, 0,
        '[{"number": 1, "winnerTeamId": "1"}, {"number": 2, "winnerTeamId": "1"}]', 'lec', '2027-01-20T11:00Z'),
       ('2', 'lec', '10', '100', '2', '1', '2027-01-21T17:00Z', null, 3, 'scheduled', 0, 0,
        '[]', 'lec', '2027-01-10T00:00Z');

insert into matches (id, league_id, split_id, stage_id, round, start_time, best_of, status, sources,
                     previous_match_ids, updated_at)
values ('3', 'lec', '10', '200', 'Semifinal', '2027-02-20T17:00Z', 5, 'scheduled', '[]', '{}', '2027-01-10T00:00Z'),
       ('4', 'lec', '10', '200', 'Final', '2027-02-21T17:00Z', 5, 'scheduled',
        '[{"matchId": "3", "outcome": "winner"}]', '{3}', '2027-01-10T00:00Z');

insert into standings (split_id, team_id, rank, wins, losses, game_diff, form)
values ('10', '1', 1, 1, 0, 2, '{win}'), ('10', '2', 2, 0, 1, -2, '{loss}');

insert into stage_standings (stage_id, team_id, rank, wins, losses, game_diff, form)
values ('100', '1', 1, 1, 0, 2, '{win}'), ('100', '2', 2, 0, 1, -2, '{loss}');

insert into news (id, title, body, category, source_url, published_at)
values ('6b86b273ff34fce19d6b', 'Wolves sign Zoé', e'One\n\nTwo', 'roster', 'https://blog.test/1', '2027-01-19T10:00Z');

insert into news_teams (news_id, team_id, published_at) values ('6b86b273ff34fce19d6b', '1', '2027-01-19T10:00Z');
insert into news_players (news_id, player_id, published_at) values ('6b86b273ff34fce19d6b', '11', '2027-01-19T10:00Z');
insert into news_documents (url_hash) values ('00112233445566778899');

insert into ingest_status (job, last_attempt_at, last_success_at)
values ('live', '2027-01-20T11:59Z', '2027-01-20T11:59Z');

-- The password is "correct horse battery".
insert into users (id, email, password_hash, is_email_verified, created_at)
values ('00000000-0000-4000-8000-000000000001', 'user@example.com',
        '$argon2id$v=19$m=19456,t=2,p=1$iDu3/hETYIMtgGS6ZKuv8g$mefc+11ZK/jlSM2dG6KvFS0pQrmTRYzgxhotkiclDdU',
        true, '2027-01-01T00:00Z');

insert into sessions (id, user_id, token_hash, created_at, last_used_at)
values ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001',
        sha256(repeat('s', 43)::bytea), '2027-01-01T00:00Z', '2027-01-20T00:00Z');

insert into magic_links (id, email, intent, request_secret_hash, token_hash, token_expires_at, requested_at,
                         last_attempt_at, is_sent)
values ('00000000-0000-4000-8000-000000000003', 'user@example.com', 'sign-in', sha256(repeat('r', 43)::bytea),
        sha256(repeat('t', 43)::bytea), '2027-01-20T12:10Z', '2027-01-20T11:55Z', '2027-01-20T11:55Z', true),
       ('00000000-0000-4000-8000-000000000004', 'new@example.com', 'sign-up', sha256(repeat('n', 43)::bytea),
        null, null, '2027-01-20T11:59Z', '2027-01-20T11:59Z', false);

insert into attempt_counters (key_hash, attempt_count, window_ends_at)
values (sha256('password:email:user@example.com'), 1, '2027-01-20T12:10Z');

insert into favourites (user_id, kind, target_id, created_at)
values ('00000000-0000-4000-8000-000000000001', 'team', '1', '2027-01-02T00:00Z'),
       ('00000000-0000-4000-8000-000000000001', 'league', 'lec', '2027-01-03T00:00Z'),
       ('00000000-0000-4000-8000-000000000001', 'player', '11', '2027-01-04T00:00Z');

insert into match_reminders (user_id, match_id) values ('00000000-0000-4000-8000-000000000001', '2');

-- Team 2 is the tombstone of a removed favourite.
insert into follow_changes (user_id, kind, target_id, changed_at)
values ('00000000-0000-4000-8000-000000000001', 'team', '1', '2027-01-02T00:00Z'),
       ('00000000-0000-4000-8000-000000000001', 'league', 'lec', '2027-01-03T00:00Z'),
       ('00000000-0000-4000-8000-000000000001', 'player', '11', '2027-01-04T00:00Z'),
       ('00000000-0000-4000-8000-000000000001', 'match', '2', '2027-01-05T00:00Z'),
       ('00000000-0000-4000-8000-000000000001', 'team', '2', '2027-01-20T10:00Z');

insert into notification_prefs (user_id, enabled, match_start, match_start_lead_min, results, highlights, news, players)
values ('00000000-0000-4000-8000-000000000001', true, true, 60, true, false, true, false);

insert into device_registrations (session_id, user_id, channel_id, platform, updated_at)
values ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001', 'channel-1', 'ios',
        '2027-01-01T00:00Z');

insert into notification_events (event_key, type, subject_id, created_at, expires_at, dispatched_state)
values ('match-result:1', 'match-result', '1', '2027-01-20T11:00Z', '2027-01-22T11:00Z', '');

insert into notification_deliveries (event_id, user_id, delivered_at)
values (1, '00000000-0000-4000-8000-000000000001', '2027-01-20T11:00Z');

insert into push_batches (event_id, user_ids) values (1, '{00000000-0000-4000-8000-000000000001}');

insert into start_alert_checks (user_id) values ('00000000-0000-4000-8000-000000000001');
