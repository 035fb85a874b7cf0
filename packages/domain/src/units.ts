/** An amount, as a whole number of the currency's minor unit (paisa, halala, fils). */
export type Minor = number;

/** A quantity, as a whole number of thousandths. */
export type Milli = number;

/** A percentage with at most three decimals: 17 means 17%. */
export type Percent = number;

/** A date in the company's time zone, as `YYYY-MM-DD`. Days sort as text. */
export type Day = string;

/** Milliseconds since 1970. Shown to people, never used to order writes. */
export type EpochMs = number;

export type Id = string;

export const LOCALES = ['en', 'ur', 'ar'] as const;
export type Locale = (typeof LOCALES)[number];

/** One whole unit of a product. */
export const ONE: Milli = 1000;
