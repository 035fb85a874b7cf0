import type { Locale } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../../app/language';
import { ChoiceChips, type Option, useLocale } from '../../ui';

/** Each in its own words, for someone who cannot read the present one. */
const LANGUAGES: Option<Locale>[] = [
  { value: 'en', label: 'English' },
  { value: 'ur', label: 'اردو' },
  { value: 'ar', label: 'العربية' },
];

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  return (
    <ChoiceChips
      label={t('settings.language')}
      options={LANGUAGES}
      value={locale}
      onChange={(chosen) => void chooseLanguage(chosen)}
    />
  );
}
