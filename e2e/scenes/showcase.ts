import type { Browser, BrowserContext, Page } from '@playwright/test';
import { TEST_LOGIN, TEST_LOGIN_FAVOURITES, createAccount, type Credentials } from '../../dev/accounts';
import { addMatch, changeMatch } from '../../dev/feed/control/commands';
import { MINUTE_MS } from '../../dev/feed/season/time';
import type { MatchState } from '../../dev/feed/season/types';
import { QUERY_CACHE_STORAGE_KEY } from '../../src/data/storage/keys';
import { PHONE_OPTIONS } from '../support/browser';
import { hideSpoilers, installApp, setNotificationPermission, signIn } from '../support/phone';
import { createFan, waitForIngest } from '../support/server';
import type { Stack } from '../support/stack';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

type MatchName =
  'live' | 'upNext' | 'scheduled' | 'completed' | 'postponed' | 'cancelled' | 'forfeit' | 'undecided';
export type Viewer = 'guest' | 'fan' | 'newFan' | 'spoilerFreeFan';

/** What the scenes need beyond the generated season: a match in every state, and a phone per viewer. */
export interface Showcase {
  stack: Stack;
  matches: Record<MatchName, MatchState>;
  storageStates: Record<Viewer, Awaited<ReturnType<BrowserContext['storageState']>>>;
}

function addMatches({ feed }: Stack): Showcase['matches'] {
  const baseTime = Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const addAt = (minutes: number, match: Parameters<typeof addMatch>[1]): MatchState =>
    addMatch(feed, { ...match, startTime: new Date(baseTime + minutes * MINUTE_MS).toISOString() });
  return {
    live: addAt(-90, { teams: ['WLF', 'RVN'], games: ['A', 'B'] }),
    upNext: addAt(60, { teams: ['FOX', 'BUL'] }),
    scheduled: addAt(1500, { teams: ['OWL', 'WLF'] }),
    completed: addAt(-300, { league: 'LPL', teams: ['DRG', 'PND'], games: ['A', 'B', 'A'] }),
    postponed: changeMatch(feed, addAt(1440, { league: 'LCK', teams: ['HYD', 'LIO'] }).id, {
      action: 'postpone',
    }),
    cancelled: changeMatch(feed, addAt(600, { league: 'LCS', teams: ['BAT', 'GTR'] }).id, {
      action: 'cancel',
    }),
    forfeit: changeMatch(feed, addAt(-180, { league: 'LCK', teams: ['SFE', 'ANV'] }).id, {
      action: 'forfeit',
      winner: 'A',
    }),
    undecided: addAt(3000, { teams: ['WLF'], bestOf: 5 }),
  };
}

export async function prepareShowcase(browser: Browser, stack: Stack): Promise<Showcase> {
  /** Signs in through the app and returns its storage without the cached responses. */
  async function recordStorage(
    credentials: Credentials,
    configure?: (page: Page) => Promise<void>,
  ): Promise<Showcase['storageStates'][Viewer]> {
    const context = await browser.newContext({ ...PHONE_OPTIONS, baseURL: stack.previewUrl });
    await installApp(context, stack);
    const page = await context.newPage();
    await setNotificationPermission(page, 'granted');
    await signIn(page, credentials);
    await configure?.(page);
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
  await createAccount(stack.apiUrl, TEST_LOGIN, TEST_LOGIN_FAVOURITES);
  return {
    stack,
    matches,
    storageStates: {
      guest: { cookies: [], origins: [] },
      fan: await recordStorage(TEST_LOGIN),
      newFan: await recordStorage(await createFan(stack)),
      spoilerFreeFan: await recordStorage(TEST_LOGIN, hideSpoilers),
    },
  };
}
