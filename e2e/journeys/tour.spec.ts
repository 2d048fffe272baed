import AxeBuilder from '@axe-core/playwright';
import { expect, test as baseTest } from '@playwright/test';
import { SCENES } from '../scenes/allScenes';
import { createScenePage } from '../scenes/scene';
import { prepareSceneFixtures } from '../scenes/fixtures';
import { startStack } from '../support/stack';

const MIN_TARGET_SIZE = 44;
const THIRD_PARTY_MESSAGE_PATTERNS = [
  // The browser logs every failed request, and several scenes fail some on purpose.
  /^Failed to load resource/,
  // FlashList's sticky headers ask for the native driver, which react-native-web lacks.
  /^Animated: `useNativeDriver` is not supported/,
];

const test = baseTest.extend({
  sceneFixtures: [
    async ({ browser }, provide) => {
      const stack = await startStack();
      await prepareSceneFixtures(browser, stack).then(provide).finally(stack.stop);
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

test.describe.configure({ mode: 'parallel' });

function recordActivity(page) {
  const activity = { messages: [], failedRequests: [], origins: new Set() };
  page.on('pageerror', error => activity.messages.push(error.message));
  page.on('console', message => {
    const isWarningOrError = ['error', 'warning'].includes(message.type());
    const isThirdParty = THIRD_PARTY_MESSAGE_PATTERNS.some(pattern => pattern.test(message.text()));
    if (isWarningOrError && !isThirdParty) activity.messages.push(message.text());
  });
  page.on('request', request => {
    // The stream page, in its own frame, is the one place that may contact Twitch.
    if (request.frame() === page.mainFrame()) activity.origins.add(new URL(request.url()).origin);
  });
  page.on('requestfailed', request => {
    activity.failedRequests.push(`${request.url()}: ${request.failure().errorText}`);
  });
  page.on('response', response => {
    if (response.status() >= 400) activity.failedRequests.push(`${response.url()}: ${response.status()}`);
  });
  return activity;
}

/** Puts the page's state in the error, because a CI log has no screenshot. */
async function showScene(scene, sceneContext, { messages, failedRequests }) {
  try {
    await scene.show(sceneContext);
  } catch (cause) {
    const { page } = sceneContext;
    const state = { url: page.url(), text: await page.locator('body').innerText(), failedRequests, messages };
    throw new Error(`Cannot show scene ${scene.name}: ${JSON.stringify(state)}`, { cause });
  }
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(node => `${violation.id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

function listSmallTargets(page) {
  return page
    .locator(
      ':is(input, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]):visible',
    )
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => `${element.ariaLabel}: ${element.offsetWidth}×${element.offsetHeight}`),
      MIN_TARGET_SIZE,
    );
}

for (const [index, scene] of SCENES.entries()) {
  // Alternating the themes checks the contrast of both without running every scene twice.
  const colorScheme = index % 2 === 0 ? 'dark' : 'light';

  test(`${scene.name} (${colorScheme}) is accessible, logs nothing and contacts only the API`, async ({
    browser,
    sceneFixtures,
  }) => {
    const sceneContext = await createScenePage(browser, sceneFixtures, scene, 'en', { colorScheme });
    const { page, stack } = sceneContext;
    const activity = recordActivity(page);

    await showScene(scene, sceneContext, activity);

    expect.soft(await listSeriousViolations(page), 'axe violations').toEqual([]);
    expect.soft(await listSmallTargets(page), 'small targets').toEqual([]);
    expect.soft(activity.messages, 'console messages').toEqual([]);
    expect.soft([stack.previewUrl, stack.apiUrl]).toEqual(expect.arrayContaining([...activity.origins]));
    await page.context().close();
  });
}
