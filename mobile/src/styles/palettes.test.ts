import { palettes } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_colorScheme, { colors, tones }) => {
  test.each(['text', 'textMuted', 'link', 'danger'])('%s is readable on a surface', colorName => {
    expect(calculateContrast(colors[colorName], colors.surface)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tones))('tone %s is readable on its background', (_name, tone) => {
    expect(calculateContrast(tone.foreground, tone.background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});
