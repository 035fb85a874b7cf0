import { type Company, createFormats, type Formats, isRightToLeft, type Locale } from '@fob/domain';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { localeOf, NO_REGION } from '../locales';

export type Region = Pick<Company, 'country' | 'currency' | 'timeZone'>;

interface LocaleInfo extends Region {
  locale: Locale;
  rtl: boolean;
  formats: Formats;
}

const LocaleContext = createContext<LocaleInfo | null>(null);

interface LocaleProviderProps {
  region?: Region;
  children: ReactNode;
}

export function LocaleProvider({
  region = NO_REGION,
  children,
}: LocaleProviderProps): ReactElement {
  const locale = localeOf(useTranslation().i18n.language);
  const { country, currency, timeZone } = region;
  const info = useMemo(() => {
    const place = { country, currency, timeZone };
    return { ...place, locale, rtl: isRightToLeft(locale), formats: createFormats(locale, place) };
  }, [locale, country, currency, timeZone]);
  return <LocaleContext value={info}>{children}</LocaleContext>;
}

export function useLocale(): LocaleInfo {
  const info = use(LocaleContext);
  if (!info) throw new Error('useLocale needs a UiProvider above it');
  return info;
}

/** Money, quantities and days, as this company shows them in this language. */
export function useFormats(): Formats {
  return useLocale().formats;
}
