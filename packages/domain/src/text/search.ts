import { asciiDigits } from './digits';

const LETTER_VARIANTS: Record<string, string> = {
  ك: 'ک',
  ي: 'ی',
  ى: 'ی',
  ے: 'ی',
  ة: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ۃ: 'ه',
  ە: 'ه',
  ں: 'ن',
  ٱ: 'ا',
};
const VARIANT = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

// Latin accents, Arabic vowel marks and hamzas (once decomposed), the tatweel and the joiners.
const IGNORED = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0640\u200b-\u200d]/g;

/** Text as search compares it: without case, diacritics, or Urdu and Arabic letter variants. */
export function searchKey(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return asciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT, (letter) => LETTER_VARIANTS[letter] ?? letter);
}

export function searchWords(query: string): string[] {
  return searchKey(query).split(/\s+/).filter(Boolean);
}

/** Whether every word of the query is in the text, in any order. */
export function matchesSearch(text: string, query: string): boolean {
  const key = searchKey(text);
  return searchWords(query).every((word) => key.includes(word));
}
