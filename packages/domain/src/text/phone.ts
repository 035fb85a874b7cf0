import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { asciiDigits } from './digits';

/** One spelling for a phone number: E.164 where it can be read, else its digits. Empty for none. */
export function phoneKey(phone: string, country: string): string {
  const typed = asciiDigits(phone);
  const number = parsePhoneNumberFromString(typed, country as CountryCode);
  return number?.isPossible() ? number.number : typed.replace(/\D/g, '');
}
