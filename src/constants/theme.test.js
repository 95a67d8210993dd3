import { themes } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['page', 'card', 'fill', 'tableHeader', 'highlight'];
const TONES = ['green', 'amber', 'blue', 'red', 'grey', 'link'];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) =>
    ['text', 'textSecondary', 'link'].map((text) => [text, surface]),
  ),
  ...TONES.flatMap((tone) => [`${tone}Tint`, 'card'].map((background) => [tone, background])),
  ...['brand', 'brandDeep', 'brandShade', 'primary'].map((background) => ['onBrand', background]),
  ...['onCharcoal', 'onCharcoalSecondary', 'onCharcoalLink'].map((text) => [text, 'charcoal']),
  ['onSelectedChip', 'selectedChip'],
  ['text', 'raisedFill'],
  ['textSecondary', 'disabledFill'],
  ['link', 'redTint'],
  ['link', 'amberTint'],
];

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.keys(themes))('the %s theme', (scheme) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (...colorNames) => {
    const luminances = colorNames.map((name) => calculateLuminance(themes[scheme].colors[name]));
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
