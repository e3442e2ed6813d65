import { palettes } from './palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map(luminance);
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

test.each(Object.entries(palettes))(
  'all text in the %s theme has a contrast of 4.5 or more',
  (_name, theme) => {
    const tones = Object.values(theme.tones);
    const inks = [theme.text, theme.secondary, ...tones.map(({ text }) => text)];
    const pairs = [
      ...inks.flatMap((ink) => [
        [ink, theme.page],
        [ink, theme.card],
      ]),
      ...tones.map(({ text, background }) => [text, background]),
      ...[theme.brandFill, theme.dangerFill, theme.toast].map((fill) => [theme.onBrand, fill]),
      ...theme.gradient.map((fill) => [theme.onBrandSecondary, fill]),
      [theme.onAccent, theme.accent],
      [theme.brand, theme.chosenSegment],
    ];

    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);

test.each(Object.entries(palettes))(
  'the chosen segment is lighter than its track in the %s theme',
  (_name, theme) => {
    expect(luminance(theme.chosenSegment)).toBeGreaterThan(luminance(theme.input));
  },
);
