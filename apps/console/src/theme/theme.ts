import type { Locale } from '@fob/domain';
import type { RaThemeOptions } from 'react-admin';
import { direction, locale } from '../i18n/language';
import { componentStyles } from './components';
import { DARK, LIGHT, type Tokens } from './tokens';

interface Script {
  fontFamily: string;
  lineHeight: number;
  /** Nunito is set semi-bold; the same weight would clot the joined scripts. */
  bodyWeight: number;
}

const SCRIPTS: Record<Locale, Script> = {
  en: { fontFamily: 'Nunito, "Noto Naskh Arabic", sans-serif', lineHeight: 1.4, bodyWeight: 600 },
  ur: { fontFamily: 'Nunito, "Noto Nastaliq Urdu", serif', lineHeight: 2.25, bodyWeight: 500 },
  ar: { fontFamily: 'Nunito, "Noto Naskh Arabic", serif', lineHeight: 1.6, bodyWeight: 500 },
};

function typography({ fontFamily, lineHeight, bodyWeight }: Script): RaThemeOptions['typography'] {
  const heading = (fontSize: string): { fontSize: string; fontWeight: number } => ({
    fontSize,
    fontWeight: 800,
  });
  return {
    fontFamily,
    fontWeightRegular: bodyWeight,
    fontWeightMedium: 700,
    fontWeightBold: 800,
    allVariants: { lineHeight },
    h1: heading('1.625rem'),
    h2: heading('1.125rem'),
    h3: heading('1rem'),
    h4: heading('2rem'),
    h5: heading('1.375rem'),
    h6: heading('1.125rem'),
    body1: { fontSize: '1rem' },
    body2: { fontSize: '0.9375rem' },
    caption: { fontSize: '0.8125rem' },
    button: { fontSize: '0.9375rem', fontWeight: 800, textTransform: 'none' },
  };
}

function themeOf(mode: 'light' | 'dark', look: Tokens): RaThemeOptions {
  const script = SCRIPTS[locale];
  return {
    direction,
    palette: {
      mode,
      look,
      primary: { main: look.cobalt, contrastText: look.onCobalt },
      secondary: { main: look.cobalt, contrastText: look.onCobalt },
      success: { main: look.good, contrastText: look.ground },
      error: { main: look.owes, contrastText: look.ground },
      warning: { main: look.waiting, contrastText: look.ground },
      info: { main: look.cobalt, contrastText: look.onCobalt },
      text: { primary: look.ink, secondary: look.inkSoft },
      background: { default: look.ground, paper: look.ground },
      divider: look.line,
      action: { active: look.inkSoft },
    },
    typography: typography(script),
    components: componentStyles(look, script.lineHeight),
  };
}

export const lightTheme = themeOf('light', LIGHT);
export const darkTheme = themeOf('dark', DARK);
