// Usage: npm run screenshots -- [PATTERN...]
// Captures the scenes whose "<theme>-<width>-<language>/<scene>" matches every regular expression PATTERN.
import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/metro';
import { SCENES } from '../scenes/allScenes';
import { createScenePage, type Scene } from '../scenes/scene';
import { prepareSceneFixtures, type SceneFixtures } from '../scenes/fixtures';
import { runWithStack } from '../support/command';
import { SCREENSHOTS_PER_SHEET, writeContactSheet } from './contactSheet';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
/** Longer than the app's longest transition. */
const TRANSITION_MS = 400;

const VARIANTS = (['dark', 'light'] as const).flatMap(colorScheme =>
  [
    { width: 390, height: 844 },
    { width: 320, height: 693 },
  ].flatMap(viewport =>
    (['en', 'fr', 'es'] as const).map(language => ({
      name: `${colorScheme}-${viewport.width}-${language}`,
      colorScheme,
      viewport,
      language,
    })),
  ),
);

type Variant = (typeof VARIANTS)[number];

function getScreenshotPath(variant: Variant, scene: Scene): string {
  return path.join(OUTPUT_DIRECTORY, variant.name, `${scene.name}.png`);
}

async function captureScene(
  browser: Browser,
  sceneFixtures: SceneFixtures,
  variant: Variant,
  scene: Scene,
): Promise<void> {
  const { colorScheme, viewport, language } = variant;
  const sceneContext = await createScenePage(browser, sceneFixtures, scene, language, {
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
  });
  const { page } = sceneContext;
  try {
    await scene.show(sceneContext);
    await page.waitForFunction(() =>
      [...document.images].every(image => image.complete || image.loading === 'lazy'),
    );
    await page.waitForTimeout(TRANSITION_MS);
  } catch (error) {
    console.error(`${variant.name}/${scene.name} failed; its screenshot shows where it stopped.\n${error}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path: getScreenshotPath(variant, scene) });
  await page.context().close();
}

async function writeContactSheets(variant: Variant, scenes: Scene[]): Promise<void> {
  const screenshotPaths = scenes.map(scene => getScreenshotPath(variant, scene));
  mkdirSync(path.join(OUTPUT_DIRECTORY, 'sheets'), { recursive: true });
  for (let sheetNumber = 1; screenshotPaths.length > 0; sheetNumber += 1) {
    const sheetPath = path.join(OUTPUT_DIRECTORY, 'sheets', `${variant.name}-${sheetNumber}.png`);
    await writeContactSheet(screenshotPaths.splice(0, SCREENSHOTS_PER_SHEET), variant.viewport, sheetPath);
    console.log(path.relative(PROJECT_DIRECTORY, sheetPath));
  }
}

const patterns = process.argv.slice(2).map(pattern => new RegExp(pattern));

function isSelected(variant: Variant, scene: Scene): boolean {
  return patterns.every(pattern => pattern.test(`${variant.name}/${scene.name}`));
}

const selectedScenes = SCENES.filter(scene => VARIANTS.some(variant => isSelected(variant, scene)));
if (selectedScenes.length === 0) {
  console.error(
    `No scene matches ${patterns.join(' and ')}. The scenes are: ${SCENES.map(scene => scene.name).join(', ')}`,
  );
  process.exit(1);
}

runWithStack({}, async (browser, stack) => {
  const sceneFixtures = await prepareSceneFixtures(browser, stack);
  // Only variants of one scene run together, because a scene may set a mode of the shared feed.
  for (const [index, scene] of selectedScenes.entries()) {
    console.log(`${index + 1}/${selectedScenes.length} ${scene.name}`);
    const variants = VARIANTS.filter(variant => isSelected(variant, scene));
    while (variants.length > 0) {
      await Promise.all(
        variants
          .splice(0, availableParallelism())
          .map(variant => captureScene(browser, sceneFixtures, variant, scene)),
      );
    }
  }
  for (const variant of VARIANTS) {
    await writeContactSheets(
      variant,
      selectedScenes.filter(scene => isSelected(variant, scene)),
    );
  }
});
