import { test as baseTest } from '@playwright/test';
import { installApp } from './phone';
import { startStack, type Stack } from './stack';

interface TestFixtures {
  /** Set by tests that move the server's clock or change the season in ways that other tests would see. */
  needsOwnStack: boolean;
  /** Set by tests that go through the first launch. */
  isFreshInstall: boolean;
  stack: Stack;
}

interface WorkerFixtures {
  /** Starts the stack that a worker's tests share, on first use. */
  getSharedStack: () => Promise<Stack>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  needsOwnStack: [false, { option: true }],
  isFreshInstall: [false, { option: true }],

  getSharedStack: [
    async ({}, provide) => {
      let sharedStack: Promise<Stack> | undefined;
      await provide(() => (sharedStack ??= startStack()));
      await (await sharedStack)?.stop();
    },
    { scope: 'worker' },
  ],

  stack: async ({ needsOwnStack, getSharedStack }, provide) => {
    const stack = await (needsOwnStack ? startStack() : getSharedStack());
    stack.feed.twitchMode = 'online';
    await provide(stack);
    if (needsOwnStack) await stack.stop();
  },

  baseURL: ({ stack }, provide) => provide(stack.previewUrl),

  page: async ({ page }, provide) => {
    await provide(page);
    // A request that a route handler is still forwarding would fail the test while the page closes.
    if (!page.isClosed()) await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  context: async ({ context, stack, isFreshInstall }, provide) => {
    await installApp(context, stack, isFreshInstall);
    await provide(context);
  },
});
