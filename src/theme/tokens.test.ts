import { darkColors, lightColors, tones } from './tokens';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const pairs = [
  ...Object.values(tones),
  ...['textPrimary', 'textSecondary', 'textMuted', 'accentText', 'dangerText'].flatMap(text =>
    ['background', 'surface', 'surfaceInset'].map(background => ({ text, background })),
  ),
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text colour of the %s theme has a contrast of 4.5', (_, colors) => {
  const failures = pairs.filter(
    pair => getContrast(colors[pair.text], colors[pair.background]) < 4.5,
  );
  expect(failures).toEqual([]);
});
