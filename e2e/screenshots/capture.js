import path from 'node:path';

import { expect } from '@playwright/test';

import { test as baseTest } from '../support/browser';

const OUTPUT_DIRECTORY = path.join(__dirname, 'output');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** Takes pictures until two in a row are the same, which outlasts animations and image loading. */
async function saveStableScreenshot(page, filePath) {
  let previousImage = Buffer.alloc(0);
  await expect(async () => {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [250] });
}

/**
 * Like `test`: the function opens a screen and waits for its content. The screen is then saved at
 * each width as `<title>-<width>.png`.
 */
export const captureScreen = baseTest.extend({
  async page({ page }, provide, testInfo) {
    await provide(page);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.mouse.move(0, 0);
      await saveStableScreenshot(
        page,
        path.join(OUTPUT_DIRECTORY, `${testInfo.title}-${viewport.width}.png`),
      );
    }
  },
});

export const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const tapButton = (page, name, role = 'button') =>
  page.getByRole(role, { name }).first().tap();

/** Makes the API requests that match `pattern` hang, for a loading state. */
export const stallRequests = (page, pattern) => page.route(pattern, () => {});

/** Makes the API requests that match `pattern` fail, for an error state. */
export const failRequests = (page, pattern) => page.route(pattern, (route) => route.abort());
