import { currencyDecimals } from '../countries';
import type { Company } from '../records';
import { type Day, type EpochMs, type Locale, type Milli, type Minor, ONE } from '../units';
import { unscaleNumber } from './decimal';

export function isRightToLeft(locale: Locale): boolean {
  return locale !== 'en';
}

/** How one company's figures are shown in one language. */
export interface Formats {
  /** Decimals of the company's currency. */
  decimals: number;
  /** With the currency: "Rs 1,250.50". */
  money(amount: Minor): string;
  /** Without it: "1,250.50". */
  amount(amount: Minor): string;
  quantity(quantity: Milli): string;
  /** A count or a percentage's figure. */
  number(value: number): string;
  day(day: Day): string;
  time(at: EpochMs): string;
  dateTime(at: EpochMs): string;
}

/** Building an Intl formatter is slow, and most screens use only a few. */
function lazily<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

export function createFormats(
  locale: Locale,
  { country, currency, timeZone }: Pick<Company, 'country' | 'currency' | 'timeZone'>,
): Formats {
  // Left to itself Intl drops the paisa, and gives a Saudi phone the Hijri calendar.
  const extension = `-u-ca-gregory-nu-${locale === 'ar' ? 'arab' : 'latn'}`;
  const numberTag = `${locale}-${country}${extension}`;
  const dateTag = `${locale === 'en' ? 'en-GB' : locale}${extension}`;
  const decimals = currencyDecimals(currency);
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = { hour: 'numeric', minute: '2-digit', hour12: true, timeZone } as const;

  const money = lazily(
    () => new Intl.NumberFormat(numberTag, { style: 'currency', currency, ...digits }),
  );
  const amount = lazily(() => new Intl.NumberFormat(numberTag, digits));
  const number = lazily(() => new Intl.NumberFormat(numberTag, { maximumFractionDigits: 3 }));
  const day = lazily(() => new Intl.DateTimeFormat(dateTag, { ...date, timeZone: 'UTC' }));
  const time = lazily(() => new Intl.DateTimeFormat(dateTag, clock));
  const dateTime = lazily(() => new Intl.DateTimeFormat(dateTag, { ...date, ...clock }));

  return {
    decimals,
    money: (value) => money().format(unscaleNumber(value + 0, decimals)),
    amount: (value) => amount().format(unscaleNumber(value + 0, decimals)),
    quantity: (value) => number().format(value / ONE + 0),
    number: (value) => number().format(value),
    day: (value) => day().format(Date.parse(value)),
    time: (at) => time().format(at),
    dateTime: (at) => dateTime().format(at),
  };
}
