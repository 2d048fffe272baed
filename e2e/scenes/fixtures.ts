import type { Browser, BrowserContext, Page } from '@playwright/test';
import { TEST_LOGIN, createTestLogin, type Credentials } from '../../dev/accounts';
import { addMatch, changeMatch } from '../../dev/feed/control/commands';
import { MINUTE_MS } from '../../dev/feed/season/time';
import type { MatchState } from '../../dev/feed/season/types';
import { QUERY_CACHE_STORAGE_KEY } from '../../src/data/storage/keys';
import { PHONE_OPTIONS } from '../support/browser';
import { hideSpoilers, installApp, setNotificationPermission, signIn } from '../support/phone';
import { createUser, waitForIngest } from '../support/server';
import type { Stack } from '../support/stack';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export const MATCH_NAMES = [
  'live',
  'upNext',
  'scheduled',
  'completed',
  'postponed',
  'cancelled',
  'forfeit',
  'undecided',
] as const;

type MatchName = (typeof MATCH_NAMES)[number];
export type Viewer = 'guest' | 'user' | 'newUser' | 'spoilerFreeUser';

/** What the scenes need beyond the generated season: a match in every state, and a phone per viewer. */
export interface SceneFixtures {
  stack: Stack;
  matches: Record<MatchName, MatchState>;
  storageStates: Record<Viewer, Awaited<ReturnType<BrowserContext['storageState']>>>;
}

function addMatches({ feed }: Stack): SceneFixtures['matches'] {
  const baseTime = Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const addMatchAt = (offsetMinutes: number, match: Parameters<typeof addMatch>[1]): MatchState =>
    addMatch(feed, { ...match, startTime: new Date(baseTime + offsetMinutes * MINUTE_MS).toISOString() });
  return {
    live: addMatchAt(-90, { teams: ['WLF', 'RVN'], games: ['A', 'B'] }),
    upNext: addMatchAt(60, { teams: ['FOX', 'BUL'] }),
    scheduled: addMatchAt(1500, { teams: ['OWL', 'WLF'] }),
    completed: addMatchAt(-300, { league: 'LPL', teams: ['DRG', 'PND'], games: ['A', 'B', 'A'] }),
    postponed: changeMatch(feed, addMatchAt(1440, { league: 'LCK', teams: ['HYD', 'LIO'] }).id, {
      action: 'postpone',
    }),
    cancelled: changeMatch(feed, addMatchAt(600, { league: 'LCS', teams: ['BAT', 'GTR'] }).id, {
      action: 'cancel',
    }),
    forfeit: changeMatch(feed, addMatchAt(-180, { league: 'LCK', teams: ['SFE', 'ANV'] }).id, {
      action: 'forfeit',
      winner: 'A',
    }),
    undecided: addMatchAt(3000, { teams: ['WLF'], bestOf: 5 }),
  };
}

export async function prepareSceneFixtures(browser: Browser, stack: Stack): Promise<SceneFixtures> {
  /** Signs in through the app and returns its storage without the cached responses. */
  async function recordStorage(
    credentials: Credentials,
    configureApp?: (page: Page) => Promise<void>,
  ): Promise<SceneFixtures['storageStates'][Viewer]> {
    const context = await browser.newContext({ ...PHONE_OPTIONS, baseURL: stack.previewUrl });
    await installApp(context, stack);
    const page = await context.newPage();
    await setNotificationPermission(page, 'granted');
    await signIn(page, credentials);
    await configureApp?.(page);
    const { origins } = await context.storageState();
    await context.close();
    return {
      cookies: [],
      origins: origins.map(origin => ({
        ...origin,
        localStorage: origin.localStorage.filter(({ name }) => name !== QUERY_CACHE_STORAGE_KEY),
      })),
    };
  }

  const matches = addMatches(stack);
  await waitForIngest(stack, Object.values(matches));
  await createTestLogin(stack);
  return {
    stack,
    matches,
    storageStates: {
      guest: { cookies: [], origins: [] },
      user: await recordStorage(TEST_LOGIN),
      newUser: await recordStorage(await createUser(stack)),
      spoilerFreeUser: await recordStorage(TEST_LOGIN, hideSpoilers),
    },
  };
}
