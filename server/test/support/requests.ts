import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { expect } from 'vitest';
import { createSession } from '../../src/accounts/sessions.js';
import type { Queryable } from '../../src/db/pool.js';
import { insertRow } from './rows.js';
import { TEST_NOW } from './testApp.js';

/** Returns the body of a GET that must succeed. */
export async function getJson(app: FastifyInstance, url: string, headers = {}) {
  const response = await app.inject({ url, headers });
  expect(response.statusCode, response.body).toBe(200);
  return response.json();
}

export function listIds(records: { id: string }[]): string[] {
  return records.map(record => record.id);
}

/** Inserts a signed-in user with these favourites, and returns the headers of that user's requests. */
export async function insertSignedInUser(
  db: Queryable,
  favourites: { team?: string[]; league?: string[]; player?: string[] },
) {
  const user_id = randomUUID();
  await insertRow(db, 'users', { id: user_id, email: `${user_id}@laneside.test` });
  for (const [kind, targetIds] of Object.entries(favourites)) {
    for (const target_id of targetIds) await insertRow(db, 'favourites', { user_id, kind, target_id });
  }
  return { authorization: `Bearer ${await createSession(db, user_id, TEST_NOW)}` };
}
