import {
  createFormats,
  dayOf,
  type Company,
  type Day,
  type Formats as Figures,
  type Percent,
} from '@fob/domain';
import { useCompany } from '../data/workplace';
import { locale } from '../i18n/language';

export interface Formats extends Figures {
  percent(percent: Percent): string;
  /** The company's day now. */
  today(): Day;
}

/** Shared by every cell of every table, since Intl's formatters are slow to build. */
const built = new WeakMap<Company, Formats>();

function formatsOf(company: Company): Formats {
  const known = built.get(company);
  if (known) return known;
  const figures = createFormats(locale, company);
  const formats: Formats = {
    ...figures,
    percent: (percent) => figures.number(percent) + (locale === 'ar' ? '٪' : '%'),
    today: () => dayOf(Date.now(), company.timeZone),
  };
  built.set(company, formats);
  return formats;
}

/** Domain's formats, for the company and the language in use. */
export function useFormats(): Formats {
  return formatsOf(useCompany());
}
