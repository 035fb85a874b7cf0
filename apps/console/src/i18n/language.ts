import { LOCALES, type Locale } from '@fob/domain';

const STORAGE_KEY = 'office.language';

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  ur: 'اردو',
  ar: 'العربية',
};

function chosenLocale(): Locale {
  const wanted = [localStorage.getItem(STORAGE_KEY), ...navigator.languages];
  for (const tag of wanted) {
    const known = LOCALES.find((code) => code === tag?.split('-')[0]);
    if (known) return known;
  }
  return 'en';
}

/** Fixed while the page lives: direction, styles, fonts and strings are all built from it. */
export const locale: Locale = chosenLocale();

export const direction: 'ltr' | 'rtl' = locale === 'en' ? 'ltr' : 'rtl';

export function switchLanguage(next: Locale): void {
  localStorage.setItem(STORAGE_KEY, next);
  window.location.reload();
}
