import { type Locale, LOCALES } from '@fob/domain';
import { changeLanguage, startI18n } from '../locales';
import { secureStorage } from '../platform/secure-storage';
import { systemLanguages } from '../platform/system-language';
import { loadFonts } from '../ui';

const KEY = 'language';

const isLocale = (code: string | null): code is Locale => LOCALES.some((locale) => locale === code);

async function chosenLanguage(): Promise<Locale | undefined> {
  const stored = await secureStorage.get(KEY).catch(() => null);
  return isLocale(stored) ? stored : undefined;
}

/** Readies the strings and fonts of the language chosen earlier, or else the phone's own. */
export async function startLanguage(): Promise<void> {
  const locale = (await chosenLanguage()) ?? systemLanguages().find(isLocale) ?? 'en';
  startI18n(locale);
  await loadFonts(locale);
}

/** Switches at once, and is remembered after signing out too. */
export async function chooseLanguage(locale: Locale): Promise<void> {
  await loadFonts(locale);
  await secureStorage.set(KEY, locale);
  await changeLanguage(locale);
}

/** Follows the language that the office set for the user, until he picks one himself. */
export async function followOfficeLanguage(locale: Locale): Promise<void> {
  // English is only the office's default, and so no reason to leave the phone's own language.
  if (locale !== 'en' && !(await chosenLanguage())) await chooseLanguage(locale);
}
