import { StyleSheet, useColorScheme } from 'react-native';

const light = {
  ground: '#FFFFFF',
  glaze: '#EAF1FD',
  line: '#C9D6F0',
  ink: '#0D1A44',
  inkSoft: '#4A5781',
  cobalt: '#1238A8',
  onCobalt: '#FFFFFF',
  header: '#1238A8',
  onHeader: '#FFFFFF',
  onHeaderSoft: '#C9D9FF',
  headerWell: '#0B277D',
  turquoise: '#2CC5C9',
  good: '#00696E',
  goodGround: '#DDF6F5',
  owes: '#B3261E',
  owesGround: '#FDECEA',
  waiting: '#7A4B00',
  waitingGround: '#FFF1CF',
  scrim: 'rgba(6, 12, 36, 0.6)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#0A1230',
  glaze: '#16224D',
  line: '#2D3C73',
  ink: '#F1F5FF',
  inkSoft: '#AEBBE3',
  cobalt: '#9DB8FF',
  onCobalt: '#0A1230',
  header: '#12286F',
  onHeader: '#FFFFFF',
  onHeaderSoft: '#C9D9FF',
  headerWell: '#0B1A4F',
  turquoise: '#2CC5C9',
  good: '#6FE3E0',
  goodGround: '#0B3A44',
  owes: '#FFB4AB',
  owesGround: '#4D1714',
  waiting: '#FFD58A',
  waitingGround: '#43300A',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light, dark };
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const GUTTER = SPACE.lg;
export const RADIUS = { tile: 14, sheet: 32, pill: 999 } as const;
export const TARGET = 48;
export const MAIN_ACTION_HEIGHT = 56;

/** The meanings that a badge, a notice or an arch can carry, each as a colour on its ground. */
export const TONES = {
  plain: { color: 'inkSoft', ground: 'glaze' },
  cobalt: { color: 'cobalt', ground: 'glaze' },
  solid: { color: 'onCobalt', ground: 'cobalt' },
  good: { color: 'good', ground: 'goodGround' },
  owes: { color: 'owes', ground: 'owesGround' },
  waiting: { color: 'waiting', ground: 'waitingGround' },
} as const satisfies Record<string, { color: ColorName; ground: ColorName }>;
export type Tone = keyof typeof TONES;

function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
