import { writeFile } from 'node:fs/promises';
import { createApp } from '../app.js';
import { parseConfig } from '../config.js';
import { createDependencies } from '../dependencies.js';

// Registering routes opens no connection, so these addresses are never contacted.
const config = parseConfig({
  DATABASE_URL: 'postgres://database.invalid/laneside',
  PUBLIC_URL: 'https://api.invalid',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'laneside@mail.invalid',
  FEED_URL: 'https://feed.invalid',
  FEED_TOKEN: 'unused',
  MEDIA_HOSTS: 'media.invalid',
  LOG_LEVEL: 'silent',
});

const app = await createApp(createDependencies(config));
await app.ready();
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
