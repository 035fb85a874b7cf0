import type { Locale } from '@fob/domain';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import type { I18nProvider, TranslationMessages } from 'react-admin';

const MESSAGES: Record<Locale, () => Promise<{ default: TranslationMessages }>> = {
  en: () => import('./messages.en'),
  ur: () => import('./messages.ur'),
  ar: () => import('./messages.ar'),
};

export async function loadI18nProvider(locale: Locale): Promise<I18nProvider> {
  const { default: messages } = await MESSAGES[locale]();
  // react-admin passes labels through `translate` even when they are already translated.
  return polyglotI18nProvider(() => messages, locale, [], { allowMissing: true });
}
