import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { listRevisionTimes, upsertRevisions } from '../../src/content/calendars/queries.js';
import { publishMessage } from '../../src/db/pubSub.js';
import { insertMatch, insertResult, insertTeam } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function createTeams() {
  const { app, pool } = await createTestApp();
  await insertTeam(pool, { id: 'wolves' });
  await insertTeam(pool, { id: 'owls', name: 'Night Owls' });
  return { app, pool };
}

async function readEvents(app, url) {
  const calendar = new ICAL.Component(ICAL.parse((await app.inject(url)).body));
  return calendar.getAllSubcomponents('vevent').map(component => {
    const event = new ICAL.Event(component);
    return {
      uid: event.uid,
      sequence: event.sequence,
      summary: event.summary,
      description: event.description,
      start: event.startDate.toString(),
      end: event.endDate.toString(),
      status: component.getFirstPropertyValue('status'),
      url: component.getFirstPropertyValue('url'),
    };
  });
}

describe('calendar feeds', () => {
  it('describes a match in UTC', async () => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { id: '7', team_a_id: 'wolves', round: 'Week 3', twitch_channel: 'lec' });

    expect(await readEvents(app, '/calendars/teams/wolves.ics')).toMatchObject([
      {
        uid: 'laneside-match-7',
        summary: 'Sample Wolves vs TBD (LEC)',
        description: 'LEC Winter 2027 · Regular Season · Week 3 · Best of 3',
        start: '2027-01-21T17:00:00Z',
        end: '2027-01-21T20:00:00Z',
        status: 'CONFIRMED',
        url: 'https://www.twitch.tv/lec',
      },
    ]);
  });

  it.each([
    ['/calendars/teams/wolves.ics', ['laneside-match-msi', 'laneside-match-wolves']],
    ['/calendars/leagues/LEC.ics', ['laneside-match-owls', 'laneside-match-wolves']],
  ])('limits %s to its own matches from the last 30 days on', async (url, expectedUids) => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { id: 'wolves', team_a_id: 'wolves' });
    await insertMatch(pool, { id: 'owls', team_a_id: 'owls' });
    await insertMatch(pool, { id: 'msi', league_id: 'msi', team_b_id: 'wolves' });
    await insertResult(pool, 'wolves', 'owls', { start_time: '2026-12-01T17:00:00Z' });

    expect((await readEvents(app, url)).map(event => event.uid)).toEqual(expectedUids);
  });

  it.each([
    ['cancelled', 'CANCELLED', 'Cancelled: TBD vs TBD (LEC)'],
    ['postponed', 'TENTATIVE', 'Postponed: TBD vs TBD (LEC)'],
  ])('keeps the UID and raises the sequence of a %s match', async (matchStatus, status, summary) => {
    const { app, pool } = await createTeams();
    await insertMatch(pool);
    const [before] = await readEvents(app, '/calendars/leagues/lec.ics');

    await pool.query('update matches set status = $1', [matchStatus]);
    await publishMessage(pool, 'content_changed');

    await expect
      .poll(() => readEvents(app, '/calendars/leagues/lec.ics'))
      .toMatchObject([{ uid: before.uid, sequence: before.sequence + 1, status, summary }]);
  });

  it('moves the event of a rescheduled match, under the same UID', async () => {
    const { app, pool } = await createTeams();
    await insertMatch(pool);
    const [before] = await readEvents(app, '/calendars/leagues/lec.ics');

    await pool.query(`update matches set start_time = '2027-01-22T19:00Z'`);
    await publishMessage(pool, 'content_changed');

    await expect
      .poll(() => readEvents(app, '/calendars/leagues/lec.ics'))
      .toMatchObject([
        {
          uid: before.uid,
          sequence: before.sequence + 1,
          start: '2027-01-22T19:00:00Z',
          end: '2027-01-22T22:00:00Z',
        },
      ]);
  });

  it('renames the event when its teams are decided, under the same UID', async () => {
    const { app, pool } = await createTeams();
    await insertMatch(pool);
    const [before] = await readEvents(app, '/calendars/leagues/lec.ics');

    await pool.query(`update matches set team_a_id = 'wolves', team_b_id = 'owls'`);
    await publishMessage(pool, 'content_changed');

    await expect
      .poll(() => readEvents(app, '/calendars/leagues/lec.ics'))
      .toMatchObject([{ uid: before.uid, summary: 'Sample Wolves vs Night Owls (LEC)' }]);
  });

  it.each([
    ['moves closer', `update matches set start_time = '2027-01-21T18:30Z' where id = 'next'`, '18:30'],
    ['moves away', `update matches set start_time = '2027-01-22T19:00Z' where id = 'next'`, '20:00'],
    ['is deleted', `delete from matches where id = 'next'`, '20:00'],
  ])('raises the sequence of an event whose end changes when the next match %s', async (_name, sql, end) => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { team_a_id: 'wolves' });
    await insertMatch(pool, { id: 'next', start_time: '2027-01-21T19:00Z' });
    const [before] = await readEvents(app, '/calendars/teams/wolves.ics');

    await pool.query(sql);
    await publishMessage(pool, 'content_changed');

    await expect
      .poll(() => readEvents(app, '/calendars/teams/wolves.ics'))
      .toMatchObject([{ sequence: before.sequence + 1, end: `2027-01-21T${end}:00Z` }]);
  });

  it('raises the sequence of an event whose team is renamed', async () => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { team_a_id: 'wolves' });
    const [before] = await readEvents(app, '/calendars/teams/wolves.ics');

    await pool.query(`update teams set name = 'Grey Wolves' where id = 'wolves'`);
    await publishMessage(pool, 'content_changed');

    await expect
      .poll(() => readEvents(app, '/calendars/teams/wolves.ics'))
      .toMatchObject([{ sequence: before.sequence + 1, summary: 'Grey Wolves vs TBD (LEC)' }]);
  });

  it('leaves an event unchanged when another match is added', async () => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { id: 'first' });
    const [before] = await readEvents(app, '/calendars/leagues/lec.ics');

    await insertMatch(pool, { id: 'second', start_time: '2027-01-28T17:00:00Z' });
    await publishMessage(pool, 'content_changed');

    await expect
      .poll(() => readEvents(app, '/calendars/leagues/lec.ics'))
      .toEqual([before, expect.objectContaining({ uid: 'laneside-match-second' })]);
  });

  it("cancels the event of tomorrow's forfeit, without naming the winner", async () => {
    const { app, pool } = await createTeams();
    const forfeit = { is_forfeit: true, start_time: '2027-01-21T17:00Z', twitch_channel: 'lec' };
    await insertResult(pool, 'wolves', 'owls', forfeit);

    expect(await readEvents(app, '/calendars/teams/wolves.ics')).toMatchObject([
      { status: 'CANCELLED', summary: 'Forfeit: Sample Wolves vs Night Owls (LEC)', url: null },
    ]);
  });

  it.each([
    ['at the next match of the league', {}, '2027-01-21T19:00:00Z'],
    ['regardless of a cancelled match', { status: 'cancelled' }, '2027-01-21T20:00:00Z'],
    ['regardless of another league', { league_id: 'lck' }, '2027-01-21T20:00:00Z'],
    ['regardless of a parallel match', { start_time: '2027-01-21T17:15Z' }, '2027-01-21T20:00:00Z'],
  ])('ends a best of 3 %s', async (_name, overrides, end) => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { team_a_id: 'wolves' });
    await insertMatch(pool, { start_time: '2027-01-21T19:00Z', ...overrides });

    expect(await readEvents(app, '/calendars/teams/wolves.ics')).toMatchObject([{ end }]);
  });

  it('shows two opposite results identically', async () => {
    const { app, pool } = await createTeams();
    await insertResult(pool, 'wolves', 'owls');
    await insertResult(pool, 'wolves', 'owls', { score_a: 0, score_b: 2 });

    const [win, loss] = await readEvents(app, '/calendars/teams/wolves.ics');

    expect(loss).toEqual({ ...win, uid: loss.uid });
  });

  it('keeps punctuation, line breaks and long Hangul names as text', async () => {
    const { app, pool } = await createTestApp();
    const name = `A, B; C\\D\nBEGIN:VEVENT ${'한화생명'.repeat(12)}`;
    await insertMatch(pool, { team_a_id: await insertTeam(pool, { id: 'punctuated', name }) });

    expect(await readEvents(app, '/calendars/teams/punctuated.ics')).toMatchObject([
      { summary: `${name} vs TBD (LEC)` },
    ]);
  });

  it('serves a calendar without matches as text/calendar', async () => {
    const { app } = await createTeams();

    const response = await app.inject('/calendars/leagues/lcp.ics');

    expect(response.headers['content-type']).toBe('text/calendar; charset=utf-8');
    expect(new ICAL.Component(ICAL.parse(response.body)).getFirstPropertyValue('name')).toBe(
      'LCP · Laneside',
    );
  });
});

describe('a feed with hideSpoilers', () => {
  const DERIVED_MATCHES = [
    { has_seeded_team: true },
    { previous_match_ids: ['semifinal'] },
    { seeded_phase_id: 'groups' },
  ];

  it.each(DERIVED_MATCHES)("names no team of a league's match with %j", async origin => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { team_a_id: 'wolves', team_b_id: 'owls', round: 'Final', ...origin });
    await app.inject('/calendars/leagues/lec.ics');

    expect(await readEvents(app, '/calendars/leagues/lec.ics?hideSpoilers=true')).toMatchObject([
      { summary: 'Final (LEC)' },
    ]);
  });

  it.each(DERIVED_MATCHES)("omits a team's match with %j", async origin => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { team_a_id: 'wolves', ...origin });
    await insertMatch(pool, { team_a_id: 'wolves', team_b_id: 'owls' });

    expect(await readEvents(app, '/calendars/teams/wolves.ics?hideSpoilers=true')).toMatchObject([
      { summary: 'Sample Wolves vs Night Owls (LEC)' },
    ]);
  });

  it('tells no forfeit, by its own event or by the end of the previous one', async () => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { start_time: '2027-01-19T15:00:00Z' });
    await insertResult(pool, 'wolves', 'owls', { start_time: '2027-01-19T17:00:00Z', is_forfeit: true });

    expect(await readEvents(app, '/calendars/leagues/lec.ics?hideSpoilers=true')).toMatchObject([
      { end: '2027-01-19T17:00:00Z' },
      { summary: 'Sample Wolves vs Night Owls (LEC)', status: 'CONFIRMED' },
    ]);
  });
});

it('stores no revision of a match that was deleted during the request', async () => {
  const { pool } = await createTeams();

  await upsertRevisions(pool, { deleted: {} }, new Date());

  expect(await listRevisionTimes(pool, ['deleted'])).toEqual(new Map());
});
