-- Up Migration

-- [{"tag": "Sample Wolves", "kind": "team" | "player", "id": "123"}]: what each tag named when it first resolved.
alter table news add tag_targets jsonb not null default '[]' check (jsonb_typeof(tag_targets) = 'array');

-- Down Migration

alter table news drop tag_targets;
