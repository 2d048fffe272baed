import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const EXAMPLE = {
  ...parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8')),
  FEED_TOKEN: 'token',
};

describe('parseConfig', () => {
  it('accepts .env.example once it has a token, and treats its empty variables as unset', () => {
    expect(parseConfig(EXAMPLE)).toMatchObject({
      mediaHosts: ['cdn.pandascore.co', 'cdn-api.pandascore.co'],
      newsFeedUrl: undefined,
      trustProxy: [],
      corsOrigins: [],
    });
  });

  it('normalises spaces, case and trailing slashes', () => {
    const config = parseConfig({
      ...EXAMPLE,
      PUBLIC_URL: ' https://api.example.com/ ',
      MEDIA_HOSTS: 'CDN.example.com , images.example.com,',
      CORS_ORIGINS: 'https://app.example.com/',
    });

    expect(config).toMatchObject({
      publicUrl: 'https://api.example.com',
      mediaHosts: ['cdn.example.com', 'images.example.com'],
      corsOrigins: ['https://app.example.com'],
    });
  });

  it.each([
    [{ FEED_URL: 'feed.example' }, 'Invalid FEED_URL "feed.example": expected an http(s) URL'],
    [{ PORT: 'eighty' }, 'Invalid PORT "eighty": expected an integer from 0 to 65535'],
    [
      { MEDIA_HOSTS: 'https://a.test' },
      'Invalid MEDIA_HOSTS "https://a.test": expected comma-separated host names',
    ],
    [
      { TRUST_PROXY: 'true' },
      'Invalid TRUST_PROXY "true": expected comma-separated IP addresses or CIDR ranges',
    ],
    [{ TWITCH_CLIENT_ID: 'client' }, 'Missing TWITCH_CLIENT_SECRET: see .env.example'],
    [{ TWITCH_CLIENT_SECRET: 'secret' }, 'Missing TWITCH_CLIENT_ID: see .env.example'],
    [{ SMTP_URL: 'user:secret@mail.example' }, 'Invalid SMTP_URL: expected an smtp(s) URL'],
    [{ DATABASE_URL: 'mysql://user:secret@db' }, 'Invalid DATABASE_URL: expected a postgres:// URL'],
    [
      { MAIL_FROM: '', FEED_TOKEN: '' },
      'Missing MAIL_FROM: see .env.example\nMissing FEED_TOKEN: see .env.example',
    ],
  ])('refuses %j', (variables, message) => {
    expect(() => parseConfig({ ...EXAMPLE, ...variables })).toThrow(new Error(message));
  });
});
