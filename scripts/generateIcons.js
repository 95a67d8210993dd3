// Renders assets/logo.svg to the PNG files that app.json names.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./lib/chromium');
const { runScript } = require('./lib/commands');
const { ROOT_DIRECTORY } = require('./lib/project');

const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const IMAGE_SIZE = 1024;
const IMAGES = [
  { fileName: 'icon.png', logoSize: 720, background: 'linear-gradient(160deg, #DC2626, #B91C1C)' },
  // Android masks an adaptive icon to a central circle of 61% of its width.
  { fileName: 'adaptive-icon.png', logoSize: 500, background: 'transparent' },
  { fileName: 'splash-icon.png', logoSize: 1024, background: 'transparent' },
];

async function renderImage(page, logo, { fileName, logoSize, background }) {
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${logoSize}px; color: white }
    </style>
    ${logo}`);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
}

runScript(async () => {
  const logo = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const image of IMAGES) await renderImage(page, logo, image);
  } finally {
    await browser.close();
  }
});
