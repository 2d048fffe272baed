-- Up Migration

alter table magic_links
  drop constraint magic_links_intent_check,
  add constraint magic_links_intent_check
    check (intent in ('sign-in', 'sign-up', 'reset-password', 'confirm-email')),
  -- Null for a confirmation link, which cannot create a session.
  alter column request_secret_hash drop not null,
  add column language text not null default 'en',
  -- True when the last attempt to send failed for a reason other than the recipient's mailbox.
  add column has_relay_failed boolean not null default false;

-- Down Migration

delete from magic_links where intent in ('reset-password', 'confirm-email');

alter table magic_links
  drop column has_relay_failed,
  drop column language,
  alter column request_secret_hash set not null,
  drop constraint magic_links_intent_check,
  add constraint magic_links_intent_check check (intent in ('sign-in', 'sign-up'));
