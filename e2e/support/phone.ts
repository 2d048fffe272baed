import { expect, type BrowserContext, type Locator, type Page, type Response } from '@playwright/test';
import type { Credentials } from '../../dev/accounts';
import { getSliceStorageKey, QUERY_CACHE_STORAGE_KEY } from '../../src/data/storage/keys';
import type { Stack } from './stack';

export const OFFLINE_BANNER_PATTERN = /^Offline – last updated \d\d:\d\d$/;

/** Points the preview in `context` at the stack's API. Unless `isFreshInstall`, the app is past its first launch. */
export async function installApp(
  context: BrowserContext,
  { apiUrl }: Stack,
  isFreshInstall = false,
): Promise<void> {
  await context.addInitScript(
    apiBaseUrl => Object.assign(window, { lanesidePreview: { apiBaseUrl } }),
    apiUrl,
  );
  if (isFreshInstall) return;
  await context.addInitScript(key => {
    // The script also runs in the player's frame and in blank pages, which have no storage of the app's.
    if (window === window.top && location.protocol === 'http:') {
      localStorage[key] ??= '{"version":1,"state":{"isPending":false}}';
    }
  }, getSliceStorageKey('firstLaunch'));
}

/** Closes `page`, clears the app's storage and returns a new page. */
export async function reinstallApp(page: Page): Promise<Page> {
  await page.close();
  await page.context().setStorageState({ cookies: [], origins: [] });
  return page.context().newPage();
}

export async function setNotificationPermission(page: Page, permission: 'granted' | 'denied'): Promise<void> {
  await page.addInitScript(value => (localStorage['preview:permission'] ??= value), permission);
}

/** Runs in the page. It uses storage so that the state outlasts a reload. */
function reportConnectivity(eventType?: 'online' | 'offline'): void {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.connectivity !== 'offline',
  });
  if (!eventType) return;
  sessionStorage.connectivity = eventType;
  window.dispatchEvent(new Event(eventType));
}

/** Playwright's own offline mode would also keep the app's files from loading, which a phone has installed. */
export async function goOffline(page: Page, { apiUrl }: Stack): Promise<void> {
  await page.route(`${apiUrl}/**`, route => route.abort('internetdisconnected'));
  await page.addInitScript(reportConnectivity, undefined);
  await page.evaluate(reportConnectivity, 'offline' as const);
}

export async function goOnline(page: Page, { apiUrl }: Stack): Promise<void> {
  await page.unroute(`${apiUrl}/**`);
  await page.evaluate(reportConnectivity, 'online' as const);
}

/** Sets the time that the app sees: the phone's clock, and the `Date` header by which the app corrects it. */
export async function setAppTime(page: Page, { apiUrl }: Stack, time: number): Promise<void> {
  await page.clock.setSystemTime(time);
  await page.route(`${apiUrl}/**`, async route => {
    // An endless response cannot be fetched and rewritten.
    if (new URL(route.request().url()).pathname === '/events') return route.abort();
    if (route.request().resourceType() === 'image') return route.continue();
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), date: new Date(time).toUTCString() } });
  });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string | RegExp): Locator {
  return page.getByRole('tab', { name, exact: true });
}

/** Screens under the top one stay in the document, so only visible text counts. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Locates the match rows and cards, whose labels read "A vs B, league, status, score or time". */
export function getMatchRows(page: Page): Locator {
  return getButton(page, /^.+ vs .+, [A-Z]+, /);
}

/** Returns the labels of `locator` from the top of the screen down. Recycled rows are not in document order. */
export function listLabels(locator: Locator): Promise<string[]> {
  return locator.evaluateAll(elements =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map(element => element.ariaLabel ?? ''),
  );
}

export async function listMatchTitles(page: Page): Promise<string[]> {
  return (await listLabels(getMatchRows(page))).map(label => label.replace(/, .*/, ''));
}

export async function waitForContent(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor();
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0, { timeout: 25_000 });
}

/** The app writes its cache shortly after a response, so a restart has to wait for it. */
export async function waitForStoredText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(({ key, expected }) => localStorage.getItem(key)?.includes(expected), {
    key: QUERY_CACHE_STORAGE_KEY,
    expected: text,
  });
}

export function waitForPutResponse(page: Page, path: string): Promise<Response> {
  return page.waitForResponse(
    response => response.url().endsWith(path) && response.request().method() === 'PUT',
  );
}

export async function submitCredentials(
  page: Page,
  action: 'Sign in' | 'Create account',
  credentials: Credentials,
): Promise<void> {
  await page.getByRole('radio', { name: action }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await getButton(page, action).last().click();
}

/** Signs in on the Account screen, and waits until the phone is registered for notifications. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/account');
  await Promise.all([waitForPutResponse(page, '/devices'), submitCredentials(page, 'Sign in', credentials)]);
}

export async function hideSpoilers(page: Page): Promise<void> {
  await page.goto('/account/spoilers');
  await page.getByRole('switch', { name: 'Hide spoilers' }).click();
  await page.getByRole('switch', { name: 'Hide spoilers', checked: true }).waitFor();
}
