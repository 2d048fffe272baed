import { expect, it } from 'vitest';
import { createTestApp } from '../support/testApp.js';

const HASH = 'b'.repeat(64);
const CONTENT = Buffer.from([0x52, 0x49, 0x46, 0x46, 0x00, 0xff]);

it('serves the stored bytes as an immutable WebP image that any origin may embed', async () => {
  const { app, pool } = await createTestApp();
  await pool.query('insert into media values ($1, $2)', [HASH, CONTENT]);

  const response = await app.inject(`/media/${HASH}`);

  expect(response.rawPayload).toEqual(CONTENT);
  expect(response.headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

it('serves an image that was stored after an earlier 404', async () => {
  const { app, pool } = await createTestApp();
  await app.inject(`/media/${HASH}`);
  await pool.query('insert into media values ($1, $2)', [HASH, CONTENT]);

  expect((await app.inject(`/media/${HASH}`)).statusCode).toBe(200);
});
