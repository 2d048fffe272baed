import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { getMessages, type Language } from '../../src/ui/shared/i18n/messages';
import { PHONE_OPTIONS } from '../support/browser';
import { installApp, waitForContent } from '../support/phone';
import type { Showcase, Viewer } from './showcase';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR', es: 'es-ES' };

export interface SceneContext extends Showcase {
  page: Page;
  /** The app's own text in the scene's language, to find controls by. */
  t: TFunction;
  /** Opens a path and waits for its content. */
  open: (path: string) => Promise<void>;
  /** Taps the topmost control whose label starts with `label`, and waits for the resulting content. */
  tap: (label: string) => Promise<void>;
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
    async show({ open, tap, t }) {
      await open(path);
      for (const label of listLabels?.(t) ?? []) await tap(label);
    },
  };
}

export async function createScenePage(
  browser: Browser,
  showcase: Showcase,
  scene: Scene,
  language: Language,
  options: BrowserContextOptions = {},
): Promise<SceneContext> {
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    baseURL: showcase.stack.previewUrl,
    locale: LOCALES[language],
    reducedMotion: 'reduce',
    storageState: showcase.storageStates[scene.viewer ?? 'guest'],
    ...options,
  });
  await installApp(context, showcase.stack);
  const page = await context.newPage();
  return {
    ...showcase,
    page,
    t: await createInstance().init({
      lng: language,
      resources: { [language]: { translation: getMessages(language) } },
      interpolation: { escapeValue: false },
    }),
    async open(path) {
      await page.goto(path);
      await waitForContent(page);
    },
    async tap(label) {
      await page
        .locator(`[tabindex][aria-label^=${JSON.stringify(label)}]:visible`)
        .last()
        .click();
      await waitForContent(page);
    },
    waitForText: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}
