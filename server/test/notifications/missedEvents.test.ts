import { describe, expect, it } from 'vitest';
import { announceMatches } from '../../src/content/matches/announcements.js';
import { runMaintenance } from '../../src/maintenance.js';
import { signUpClient } from '../support/accounts.js';
import { countRows } from '../support/databaseSearch.js';
import { openEventStream } from '../support/eventStream.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';

const RESULT = { status: 'completed', ended_at: getTimeAfter(0) };

async function startServer() {
  const fixture = await createNotificationFixture();
  const address = await fixture.app.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...fixture,
    async resumeStream(missedSeconds: number, headers: Record<string, string> = fixture.user.headers) {
      const stream = await openEventStream(address, headers, `?missedSeconds=${missedSeconds}`);
      await stream.waitForEvents('resumed');
      return stream;
    },
    /** The relay reads a published message a moment later, so these rows are written without one. */
    insertMatchAnnouncement: (matchId: string, ageSeconds = 0) =>
      fixture.pool.query('insert into match_announcements values ($1, now() - make_interval(secs => $2))', [
        matchId,
        ageSeconds,
      ]),
    insertFollowAnnouncement: (ageSeconds = 0) =>
      fixture.pool.query('insert into follow_announcements values ($1, now() - make_interval(secs => $2))', [
        fixture.user.userId,
        ageSeconds,
      ]),
  };
}

async function startServerAfterResult() {
  const server = await startServer();
  await server.addFavourite('team', 'wolves');
  await server.changeMatch(RESULT);
  await server.dispatchEvents();
  return server;
}

describe('a stream that resumes', () => {
  it('gets a match that changed meanwhile, also as a guest', async () => {
    const server = await startServer();
    await server.insertMatchAnnouncement('m1', 200);

    const stream = await server.resumeStream(210, {});

    expect(stream.listEvents('match')).toMatchObject([{ id: 'm1' }]);
  });

  it('gets a change whose transaction committed after the stream ended', async () => {
    const server = await startServer();
    await server.insertMatchAnnouncement('m1', 60);

    const stream = await server.resumeStream(1);

    expect(stream.listEvents('match')).toHaveLength(1);
  });

  it('gets no older change', async () => {
    const server = await startServer();
    await server.insertMatchAnnouncement('m1', 200);
    await server.insertFollowAnnouncement(200);

    const stream = await server.resumeStream(10);

    expect(stream.getText()).toBe('retry: 500\n\nevent: resumed\ndata: {"isComplete":true}\n\n');
  });

  it('gets a deletion', async () => {
    const server = await startServer();
    await server.insertMatchAnnouncement('deleted');

    const stream = await server.resumeStream(10);

    expect(stream.listEvents('match-deleted')).toEqual([{ id: 'deleted' }]);
  });

  it("gets a change of its user's favourites", async () => {
    const server = await startServer();
    await server.addFavourite('team', 'wolves');

    const stream = await server.resumeStream(10);

    expect(stream.listEvents('follows-changed')).toHaveLength(1);
  });

  it("gets its user's notification", async () => {
    const server = await startServerAfterResult();

    const stream = await server.resumeStream(10);

    expect(stream.listEvents('notification')).toContainEqual(
      expect.objectContaining({ eventKey: 'match-result:m1' }),
    );
  });

  it('gets no older notification', async () => {
    const server = await startServerAfterResult();
    server.clock.set(getTimeAfter(10));

    const stream = await server.resumeStream(10, server.user.headers);

    expect(stream.listEvents('notification')).toEqual([]);
  });

  it("gets none of another user's events", async () => {
    const server = await startServerAfterResult();
    const { headers } = await signUpClient(server.app, 'other@example.com');

    const stream = await server.resumeStream(10, headers);

    expect(stream.getText()).not.toMatch(/notification|follows-changed/);
  });

  it('is incomplete after more than five minutes', async () => {
    const server = await startServer();

    const stream = await server.resumeStream(301);

    expect(stream.listEvents('resumed')).toEqual([{ isComplete: false }]);
  });

  it('is incomplete after more than 50 matches changed', async () => {
    const server = await startServer();
    await announceMatches(
      server.pool,
      'match_changed',
      Array.from({ length: 51 }, (_, index) => `m${index}`),
    );

    const stream = await server.resumeStream(10);

    expect(stream.listEvents('resumed')).toEqual([{ isComplete: false }]);
  });

  it('is refused a negative missedSeconds', async () => {
    const { app } = await createNotificationFixture();

    expect((await app.inject('/events?missedSeconds=-1')).statusCode).toBe(400);
  });
});

it('resends a match whose last announcement is recent', async () => {
  const server = await startServer();
  await server.insertMatchAnnouncement('deleted', 3600);
  await announceMatches(server.pool, 'match_changed', ['deleted']);

  const stream = await server.resumeStream(10);

  expect(stream.listEvents('match-deleted')).toHaveLength(1);
});

it.each([
  [380, 1],
  [400, 0],
])('after %i s, maintenance leaves %i follow announcements', async (ageSeconds, rowCount) => {
  const server = await startServer();
  await server.insertFollowAnnouncement(ageSeconds);

  await runMaintenance(server.dependencies);

  expect(await countRows(server.pool, 'follow_announcements')).toBe(rowCount);
});
