import { type ColorName, PALETTES, TONES } from './theme';

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const ON_ANY_GROUND: ColorName[] = ['ink', 'inkSoft', 'cobalt', 'good', 'owes', 'waiting'];
const PAIRS: { color: ColorName; ground: ColorName }[] = [
  ...Object.values(TONES),
  ...ON_ANY_GROUND.flatMap((color) =>
    (['ground', 'glaze'] as const).map((ground) => ({ color, ground })),
  ),
  { color: 'onHeader', ground: 'header' },
  { color: 'onHeaderSoft', ground: 'header' },
];

test.each(Object.entries(PALETTES))(
  'text has a contrast of 4.5 in the %s theme',
  (_name, colors) => {
    const faint = PAIRS.filter(({ color, ground }) => {
      const ends = [luminance(colors[color]) + 0.05, luminance(colors[ground]) + 0.05];
      return Math.max(...ends) / Math.min(...ends) < 4.5;
    });
    expect(faint).toEqual([]);
  },
);
