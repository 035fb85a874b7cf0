import { getLocales } from 'expo-localization';

/** The languages set on the phone, best first, as ISO 639 codes. */
export function systemLanguages(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}
