import type { Locale } from '@fob/domain';

/** The plural forms that each language has, by the suffixes that i18next gives them. */
interface PluralForms {
  en: 'one' | 'other';
  ur: 'one' | 'other';
  ar: 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
}

type KeysIn<L extends Locale, K> = K extends `${infer Base}_other`
  ? `${Base}_${PluralForms[L]}`
  : K;

/** The keys of the English strings `T`, with every plural in all the forms of the language. */
export type Translation<T, L extends Locale> = {
  [K in keyof T as KeysIn<L, K>]: T[K] extends string ? string : Translation<T[K], L>;
};

export type Urdu<T> = Translation<T, 'ur'>;
export type Arabic<T> = Translation<T, 'ar'>;
