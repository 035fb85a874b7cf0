import { historyStart } from './days';
import type { Company } from './records';
import type { Day, Id } from './units';

/** The countries that a company can be created in, with their currency and usual time zone. */
export const COUNTRIES: Readonly<Record<string, { currency: string; timeZone: string }>> = {
  PK: { currency: 'PKR', timeZone: 'Asia/Karachi' },
  SA: { currency: 'SAR', timeZone: 'Asia/Riyadh' },
  AE: { currency: 'AED', timeZone: 'Asia/Dubai' },
  QA: { currency: 'QAR', timeZone: 'Asia/Qatar' },
  KW: { currency: 'KWD', timeZone: 'Asia/Kuwait' },
  BH: { currency: 'BHD', timeZone: 'Asia/Bahrain' },
  OM: { currency: 'OMR', timeZone: 'Asia/Muscat' },
  JO: { currency: 'JOD', timeZone: 'Asia/Amman' },
  EG: { currency: 'EGP', timeZone: 'Africa/Cairo' },
  IN: { currency: 'INR', timeZone: 'Asia/Kolkata' },
  BD: { currency: 'BDT', timeZone: 'Asia/Dhaka' },
  LK: { currency: 'LKR', timeZone: 'Asia/Colombo' },
  KE: { currency: 'KES', timeZone: 'Africa/Nairobi' },
  NG: { currency: 'NGN', timeZone: 'Africa/Lagos' },
  GB: { currency: 'GBP', timeZone: 'Europe/London' },
  US: { currency: 'USD', timeZone: 'America/New_York' },
};

export function currencyDecimals(currency: string): number {
  return ['KWD', 'BHD', 'OMR', 'JOD'].includes(currency) ? 3 : 2;
}

/** A company that uses none of the optional features. */
export function newCompany(id: Id, name: string, country: string, today: Day): Company {
  const defaults = COUNTRIES[country];
  if (!defaults) {
    throw new Error(`Unknown country "${country}". Use ${Object.keys(COUNTRIES).join(', ')}.`);
  }
  return {
    id,
    name,
    address: '',
    phone: '',
    email: '',
    taxNumber: '',
    country,
    ...defaults,
    historyFrom: historyStart(today),
    deliverLater: false,
    fieldAdjustments: true,
    creditPolicy: 'warn',
    trackStock: false,
    pricesIncludeTax: false,
    taxRounding: country === 'SA' ? 'document' : 'line',
    furtherTaxPercent: 0,
    stampVisits: false,
  };
}
