/** A browser has no system text size, so this applies one as React Native does on a phone. */

// react-native-web has no setting for the `fontScale` of useWindowDimensions.
const WEB_FONT_SCALE_SOURCE = 'fontScale:1,';

/** Runs in the page. Scales each text, within its `maxFontSizeMultiplier`, as it is mounted. */
function scaleTexts(fontScale) {
  const scaledElements = new WeakSet();

  // The DOM does not carry the native-only props, so they are read from the Text component.
  function readTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey];
    const props = {};
    do {
      Object.assign(props, fiber.memoizedProps);
      fiber = fiber.return;
    } while (fiber && typeof fiber.type !== 'string');
    return props;
  }

  function scaleText(element) {
    const { maxFontSizeMultiplier, adjustsFontSizeToFit } = readTextProps(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    function applyScale(scale) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }

    let scale = Math.min(fontScale, maxFontSizeMultiplier || fontScale);
    applyScale(scale);
    while (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth && scale > 0.5) {
      scale -= 0.05;
      applyScale(scale);
    }
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto], input, textarea, select')) {
      if (!scaledElements.has(element)) scaleText(element);
      scaledElements.add(element);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Call it before the app loads. */
async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleTexts, fontScale);
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    if (!bundle.includes(WEB_FONT_SCALE_SOURCE)) {
      throw new Error(`The preview's bundle does not contain "${WEB_FONT_SCALE_SOURCE}".`);
    }
    const body = bundle.replaceAll(WEB_FONT_SCALE_SOURCE, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

module.exports = { emulateFontScale };
