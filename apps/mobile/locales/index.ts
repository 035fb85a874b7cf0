import { createFormats, isRightToLeft, type Locale, LOCALES } from '@fob/domain';
import i18next, { type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { announceLanguage } from '../platform/language';
import * as ar from './ar';
import type { Arabic, Urdu } from './catalog';
import * as en from './en';
import * as ur from './ur';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Stands in for the company until someone signs in. No amount is shown before then. */
export const NO_REGION = { country: 'PK', currency: 'PKR', timeZone: 'UTC' };

export function localeOf(language: string | undefined): Locale {
  return LOCALES.find((locale) => locale === language) ?? 'en';
}

const FORMATS = {
  en: createFormats('en', NO_REGION),
  ur: createFormats('ur', NO_REGION),
  ar: createFormats('ar', NO_REGION),
};

/** Counts take the language's numerals. Names are isolated, so that they cannot reorder a sentence. */
const placeholders: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format(value: unknown, _format, language) {
    const locale = localeOf(language);
    if (typeof value === 'number') return FORMATS[locale].number(value);
    return isRightToLeft(locale) ? `\u2068${String(value)}\u2069` : String(value);
  },
};

/** Call once, before anything is drawn. */
export function startI18n(locale: Locale): void {
  void i18next
    .use(placeholders)
    .use(initReactI18next)
    .init({
      lng: locale,
      fallbackLng: 'en',
      initAsync: false,
      resources: {
        en: { translation: { ...en } },
        ur: { translation: { ...ur } satisfies Urdu<typeof en> },
        ar: { translation: { ...ar } satisfies Arabic<typeof en> },
      },
      // React draws every string as text, so escaping would only show entities.
      interpolation: { escapeValue: false, alwaysFormat: true },
    });
  announceLanguage(locale);
}

/** Redraws the app in another language and direction. */
export async function changeLanguage(locale: Locale): Promise<void> {
  await i18next.changeLanguage(locale);
  announceLanguage(locale);
}
