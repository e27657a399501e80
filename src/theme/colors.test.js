import { darkColors, getTintToken, lightColors } from './colors';

const TONES = [
  'primary',
  'neutral',
  'success',
  'warning',
  'danger',
  'assistant',
];
const TEXT_PAIRS = [
  ...TONES.flatMap(tone => [
    [tone, getTintToken(tone)],
    [tone, 'card'],
    [tone, 'background'],
  ]),
  ['text', 'card'],
  ['textMuted', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onHeaderMuted', 'header'],
  ['brand', 'onHeader'],
];

// Relative luminance and contrast ratio, as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(byte => parseInt(byte, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_, colors) => {
  test('text has a contrast of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, fill]) => getContrastRatio(colors[text], colors[fill]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test('a field’s border has a contrast of at least 3', () => {
    expect(
      getContrastRatio(colors.fieldBorder, colors.card),
    ).toBeGreaterThanOrEqual(3);
  });
});
