const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../scripts/lib/project');
const { expect, test: baseTest } = require('../support/fixtures');

const ANIMATION_DURATION_MS = 700;

/** Runs in the page. Playwright scrolls a sheet's clipped container to reach a moving control. */
function resetClippedScrolling() {
  for (const element of document.querySelectorAll('[role=dialog] div')) {
    if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
  }
}

const test = baseTest.extend({
  /** Writes the viewport to screenshots/<name>-<light|dark>.png. */
  saveScreenshot: async ({ page, colorScheme }, provide) => {
    await provide(async (name) => {
      // A phone has no pointer to leave a hover tint behind.
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.evaluate(resetClippedScrolling);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}-${colorScheme}.png`),
        animations: 'disabled',
      });
    });
  },
});

module.exports = { expect, test };
