import { isRightToLeft, type Locale } from '@fob/domain';

export function announceLanguage(locale: Locale): void {
  document.documentElement.lang = locale;
  document.documentElement.dir = isRightToLeft(locale) ? 'rtl' : 'ltr';
}
