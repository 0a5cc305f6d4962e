import { PALETTES, TINTS } from '../../src/constants/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map(at => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAIRS = [
  ['onSolid', 'solid'],
  ...Object.entries(TINTS),
  ...['text', ...Object.keys(TINTS)].flatMap(ink =>
    ['page', 'wash', 'card', 'fill'].map(ground => [ink, ground]),
  ),
];

test.each(Object.entries(PALETTES))(
  'in %s mode, every text colour has 4.5:1 on every ground it sits on',
  (_mode, palette) => {
    expect(PAIRS.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual(
      [],
    );
  },
);
