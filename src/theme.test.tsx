import { themes } from './theme';

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themes))('the %s theme', (_name, { colors, tones }) => {
  const textColors = [colors.onSurface, colors.onSurfaceVariant, colors.primary, colors.error];
  const backgrounds = [
    colors.background,
    colors.surface,
    colors.elevation.level3,
    ...Object.values(tones).map((tone) => tone.background),
  ];

  it.each([
    ...textColors.flatMap((color) => backgrounds.map((background) => [color, background])),
    ...Object.values(tones).map((tone) => [tone.foreground, tone.background]),
    [colors.onPrimary, colors.primary],
    [colors.onError, colors.error],
    [colors.inverseOnSurface, colors.inverseSurface],
    [colors.inversePrimary, colors.inverseSurface],
  ])('has a contrast of 4.5:1 for %s on %s', (color, background) => {
    expect(getContrastRatio(color, background)).toBeGreaterThanOrEqual(4.5);
  });
});
