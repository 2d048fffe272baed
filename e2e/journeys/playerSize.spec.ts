import { expect } from '@playwright/test';
import { test } from '../support/test';

// The frames that the app gives the page, in points. A phone's WebView applies the viewport tag; an iframe does not.
const PORTRAIT_FRAME = { width: 390, height: 292 };
const LANDSCAPE_FRAME = { width: 844, height: 390 };

test.use({ isMobile: true });

/** The player's size in CSS pixels, as far as it is on screen, as a share of Twitch's minimum of 400 × 300. */
function getShareOfMinimumSize(page) {
  return page.locator('#player').evaluate(({ offsetWidth, offsetHeight }) => {
    const { width, height } = visualViewport;
    return Math.min(Math.min(offsetWidth, width) / 400, Math.min(offsetHeight, height) / 300);
  });
}

for (const frame of [
  { width: 320, height: 240 },
  PORTRAIT_FRAME,
  LANDSCAPE_FRAME,
  { width: 960, height: 360 },
]) {
  test(`the player has Twitch's minimum size in a frame of ${frame.width} × ${frame.height}`, async ({
    page,
    stack,
  }) => {
    await page.setViewportSize(frame);

    await page.goto(`${stack.apiUrl}/streams/sample_channel`);

    expect(await getShareOfMinimumSize(page)).toBeGreaterThanOrEqual(1);
  });
}

for (const [name, firstFrame, secondFrame] of [
  ['landscape', PORTRAIT_FRAME, LANDSCAPE_FRAME],
  ['portrait', LANDSCAPE_FRAME, PORTRAIT_FRAME],
]) {
  test(`the player keeps Twitch's minimum size after a turn to ${name}`, async ({ page, stack }) => {
    await page.setViewportSize(firstFrame);
    await page.goto(`${stack.apiUrl}/streams/sample_channel`);

    await page.setViewportSize(secondFrame);

    await expect.poll(() => getShareOfMinimumSize(page)).toBeGreaterThanOrEqual(1);
  });
}
