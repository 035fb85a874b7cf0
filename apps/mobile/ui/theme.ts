import { DARK, LIGHT } from '@fob/documents/palette';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  ...LIGHT,
  onHeaderSoft: '#C9D9FF',
  headerWell: '#0B277D',
  scrim: 'rgba(6, 12, 36, 0.6)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...DARK,
  onHeaderSoft: '#C9D9FF',
  headerWell: '#0B1A4F',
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

/** Set once at the root: each `useColorScheme` is a listener, and every text would have one. */
export const SchemeContext = createContext<keyof typeof PALETTES>('light');

const useScheme = (): keyof typeof PALETTES => use(SchemeContext);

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
