import { expect, it } from 'vitest';
import { createTestApp } from './support/testApp.js';

it('answers an unknown path with the error shape', async () => {
  const { app } = await createTestApp();

  const response = await app.inject('/unknown');

  expect(response.statusCode).toBe(404);
  expect(response.json()).toEqual({ code: 'not_found', message: 'No GET route at this path' });
});
