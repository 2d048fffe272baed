-- Up Migration

-- The provider's planned end, which shows whether the stage's matches are all listed.
alter table stages add ends_at timestamptz;

update splits set is_outdated = true;

-- Down Migration

alter table stages drop ends_at;
