import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GAD7_BAND_COLORS, GRADIENTS, PALETTES } from '../../components/ui/theme.js';

const MINIMUM_CONTRAST = 4.5;
const TONES = ['gold', 'green', 'red', 'purple'];

// [text token, background token]
const TOKEN_PAIRS = [
  ['onPrimary', 'primary'],
  ['onSos', 'sos'],
  ['ink', 'highlight'],
  ['ink', 'mint'],
  ['textPrimary', 'surfaceSelected'],
  ...['background', 'surface', 'surfaceVariant'].flatMap((surface) =>
    ['textPrimary', 'textSecondary', ...TONES].map((text) => [text, surface]),
  ),
  ...TONES.flatMap((tone) =>
    ['textPrimary', 'textSecondary', tone].map((text) => [text, `${tone}Container`]),
  ),
];

/** Returns [red, green, blue]. A translucent color is blended over the lightest stop of the SOS gradient. */
function parseColor(color) {
  if (color.startsWith('#')) {
    return color.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  const backdrop = parseColor(GRADIENTS.sos.colors.at(-1));
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
  );
}

/** The relative luminance of WCAG 2. */
function calculateLuminance(color) {
  const [red, green, blue] = parseColor(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MINIMUM_CONTRAST;
}

for (const [scheme, palette] of Object.entries(PALETTES)) {
  test(`text tokens reach 4.5:1 on their backgrounds in the ${scheme} palette`, () => {
    const failingPairs = TOKEN_PAIRS.filter(([text, background]) =>
      hasLowContrast(palette[text], palette[background]),
    );

    assert.deepEqual(failingPairs, []);
  });
}

test('ink reaches 4.5:1 on every GAD-7 band color', () => {
  const failingColors = Object.values(GAD7_BAND_COLORS).filter((color) =>
    hasLowContrast(PALETTES.light.ink, color),
  );

  assert.deepEqual(failingColors, []);
});
