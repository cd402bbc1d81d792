import { colors } from '@/theme';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...tokens) {
  const luminances = tokens.map((token) => calculateLuminance(colors[token]) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function combineTokens(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const SURFACES = ['screen', 'input', 'card', 'bezel', 'glass'];
const TINTS = ['accentTint', 'greenTint', 'amberTint', 'redTint'];

test.each(['amber', 'green', 'red'])('%s LED digits have a contrast of at least 7:1', (token) => {
  expect(calculateContrast(token, 'glass')).toBeGreaterThanOrEqual(7);
});

test.each([
  ...combineTokens(['text', 'muted'], [...SURFACES, ...TINTS]),
  ...combineTokens(['accent', 'green', 'amber', 'red'], SURFACES),
  ...combineTokens(['onAccent'], ['accent', 'green', 'red']),
  ...combineTokens(['placeholder'], ['input', 'glass']),
  ['green', 'greenTint'],
  ['amber', 'amberTint'],
  ['red', 'redTint'],
])('%s text on %s has a contrast of at least 4.5:1', (foreground, background) => {
  expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
});
