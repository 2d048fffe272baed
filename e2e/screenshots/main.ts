// Usage: npm run screenshots -- [PATTERN...]
// Captures the scenes whose "<theme>-<width>-<language>/<scene>" matches every regular expression PATTERN.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/metro';
import { SCENES } from '../scenes/allScenes';
import { createScenePage, type Scene } from '../scenes/scene';
import { prepareShowcase, type Showcase } from '../scenes/showcase';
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
    (['en', 'fr'] as const).map(language => ({
      name: `${colorScheme}-${viewport.width}-${language}`,
      colorScheme,
      viewport,
      language,
    })),
  ),
);

type Variant = (typeof VARIANTS)[number];

async function captureScene(
  browser: Browser,
  showcase: Showcase,
  variant: Variant,
  scene: Scene,
): Promise<string> {
  const { colorScheme, viewport, language } = variant;
  const sceneContext = await createScenePage(browser, showcase, scene, language, {
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
  });
  const { page } = sceneContext;
  const outputPath = path.join(OUTPUT_DIRECTORY, variant.name, `${scene.name}.png`);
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
  await page.screenshot({ path: outputPath });
  await page.context().close();
  return outputPath;
}

async function captureVariant(
  browser: Browser,
  showcase: Showcase,
  variant: Variant,
  scenes: Scene[],
): Promise<void> {
  const screenshotPaths: string[] = [];
  for (const scene of scenes) screenshotPaths.push(await captureScene(browser, showcase, variant, scene));

  mkdirSync(path.join(OUTPUT_DIRECTORY, 'sheets'), { recursive: true });
  for (let sheetNumber = 1; screenshotPaths.length > 0; sheetNumber += 1) {
    const sheetPath = path.join(OUTPUT_DIRECTORY, 'sheets', `${variant.name}-${sheetNumber}.png`);
    await writeContactSheet(screenshotPaths.splice(0, SCREENSHOTS_PER_SHEET), variant.viewport, sheetPath);
    console.log(path.relative(PROJECT_DIRECTORY, sheetPath));
  }
}

runWithStack({}, async (browser, stack) => {
  const patterns = process.argv.slice(2).map(pattern => new RegExp(pattern));
  const listScenes = (variant: Variant): Scene[] =>
    SCENES.filter(scene => patterns.every(pattern => pattern.test(`${variant.name}/${scene.name}`)));
  if (VARIANTS.flatMap(listScenes).length === 0) {
    throw new Error(
      `No scene matches ${patterns.join(' and ')}. The scenes are: ${SCENES.map(scene => scene.name).join(', ')}`,
    );
  }
  const showcase = await prepareShowcase(browser, stack);
  for (const variant of VARIANTS) await captureVariant(browser, showcase, variant, listScenes(variant));
});
