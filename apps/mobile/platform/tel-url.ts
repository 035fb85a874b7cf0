import { asciiDigits } from '@fob/domain';

/** Keeps only the digits and a leading plus, so that stored text cannot dial a service code. */
export function telUrl(phone: string): string {
  const typed = asciiDigits(phone).trim();
  return `tel:${typed.startsWith('+') ? '+' : ''}${typed.replace(/\D/g, '')}`;
}
