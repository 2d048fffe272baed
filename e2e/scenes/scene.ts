import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { LOCALES, type Language } from '../../src/locales/registry';
import { PHONE_OPTIONS } from '../support/browser';
import { installApp, waitForContent } from '../support/phone';
import type { SceneFixtures, Viewer } from './fixtures';

export interface SceneContext extends SceneFixtures {
  page: Page;
  /** The app's own text in the scene's language, to find controls by. */
  t: TFunction;
  /** Opens a path and waits for its content. */
  openPath: (path: string) => Promise<void>;
  /** Taps the topmost control whose label starts with `label`, and waits for the resulting content. */
  tapControl: (label: string) => Promise<void>;
  waitForText: (text: string) => Promise<void>;
}

/** One screen in one state. The screenshots and the accessibility tour both run every scene. */
export interface Scene {
  name: string;
  viewer?: Viewer;
  show: (context: SceneContext) => Promise<unknown>;
}

/** Creates a scene that opens `path` and then taps the controls that `listLabels` returns. */
export function createScene(
  name: string,
  viewer: Scene['viewer'],
  path: string,
  listLabels?: (t: SceneContext['t']) => string[],
): Scene {
  return {
    name,
    viewer,
    async show({ openPath, tapControl, t }) {
      await openPath(path);
      for (const label of listLabels?.(t) ?? []) await tapControl(label);
    },
  };
}

export async function createScenePage(
  browser: Browser,
  sceneFixtures: SceneFixtures,
  scene: Scene,
  language: Language,
  options: BrowserContextOptions = {},
): Promise<SceneContext> {
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    baseURL: sceneFixtures.stack.previewUrl,
    locale: LOCALES[language].dateLocale.code,
    reducedMotion: 'reduce',
    storageState: sceneFixtures.storageStates[scene.viewer ?? 'guest'],
    ...options,
  });
  await installApp(context, sceneFixtures.stack);
  const page = await context.newPage();
  return {
    ...sceneFixtures,
    page,
    t: await createInstance().init({
      lng: language,
      resources: { [language]: { translation: LOCALES[language].messages } },
      interpolation: { escapeValue: false },
    }),
    async openPath(path) {
      await page.goto(path);
      await waitForContent(page);
    },
    async tapControl(label) {
      await page
        .locator(`[tabindex][aria-label^=${JSON.stringify(label)}]:visible`)
        .last()
        .click();
      await waitForContent(page);
    },
    waitForText: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}
