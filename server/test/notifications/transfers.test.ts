import { describe, expect, it } from 'vitest';
import { createNotificationFixture } from '../support/notificationFixture.js';

const DAY_MIN = 24 * 60;

async function createPlayerFollower() {
  const fixture = await createNotificationFixture();
  await fixture.changeMatch({ status: 'postponed' });
  await fixture.addFavourite('player', 'fenrir');

  /** Runs the dispatcher at `minute`, and lists the team of every move announced so far. */
  async function listAnnouncedTeamIds(minute: number) {
    await fixture.dispatchEvents(minute);
    return fixture.batches.map(batch => batch.message.player.teamId);
  }

  return { ...fixture, listAnnouncedTeamIds };
}

describe('a favourite player', () => {
  it.each([
    [179, []],
    [180, [null]],
  ])('who has been without a team for %i minutes gives %j', async (minute, expected) => {
    const { movePlayer, listAnnouncedTeamIds } = await createPlayerFollower();

    await movePlayer(null);

    expect(await listAnnouncedTeamIds(minute)).toEqual(expected);
  });

  it('whose roster is empty for an hour has not moved', async () => {
    const { movePlayer, listAnnouncedTeamIds } = await createPlayerFollower();
    await movePlayer(null);
    await listAnnouncedTeamIds(60);

    await movePlayer('wolves');

    expect(await listAnnouncedTeamIds(DAY_MIN)).toEqual([]);
  });

  it('who leaves one roster an hour before joining another moves once', async () => {
    const { movePlayer, listAnnouncedTeamIds } = await createPlayerFollower();
    await movePlayer(null);
    await listAnnouncedTeamIds(60);

    await movePlayer('tigers');

    expect(await listAnnouncedTeamIds(DAY_MIN)).toEqual(['tigers']);
  });

  it('who returns to a team within a week is announced each time', async () => {
    const { movePlayer, listAnnouncedTeamIds } = await createPlayerFollower();
    await movePlayer('tigers');
    await listAnnouncedTeamIds(DAY_MIN);
    await movePlayer('wolves');
    await listAnnouncedTeamIds(2 * DAY_MIN);

    await movePlayer('tigers');

    expect(await listAnnouncedTeamIds(3 * DAY_MIN)).toEqual(['tigers', 'wolves', 'tigers']);
  });

  it('keeps an announced move for the phone when the new roster is briefly empty', async () => {
    const { user, movePlayer, listAnnouncedTeamIds } = await createPlayerFollower();
    await movePlayer('tigers');
    await listAnnouncedTeamIds(60);

    await movePlayer(null);
    await movePlayer('tigers');

    expect(await user.listItems('/notifications')).toMatchObject([{ player: { teamId: 'tigers' } }]);
  });
});
