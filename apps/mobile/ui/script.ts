import type { Locale } from '@fob/domain';

export type Script = 'latin' | 'nastaliq' | 'naskh';

const ARABIC = '\\u0600-\\u06FF\\u0750-\\u077F\\uFB50-\\uFDFF\\uFE70-\\uFEFC';
const HAS_ARABIC = new RegExp(`[${ARABIC}]`);
const HAS_LATIN = /[A-Za-z]/;
const FIRST_LETTER_IS_LATIN = new RegExp(`^[^${ARABIC}\\u200F]*[A-Za-z]`);
const URDU_LETTERS = /[ٹڈڑںھہےکیگچپژ]/;
const LATIN_RUN = /([A-Za-z0-9](?:[ -~\u00A0]*[A-Za-z0-9%])?)/;

/** The script that sets a text's typeface. In English, its letters tell Urdu from Arabic. */
export function scriptOf(text: string, locale: Locale): Script {
  if (!HAS_ARABIC.test(text)) return 'latin';
  if (locale === 'en') return URDU_LETTERS.test(text) ? 'nastaliq' : 'naskh';
  return locale === 'ur' ? 'nastaliq' : 'naskh';
}

/** Splits mixed text so that every odd part is a run of Latin letters and figures. */
export function splitLatinRuns(text: string): string[] {
  return text.split(LATIN_RUN);
}

/**
 * Every platform takes a paragraph's direction from its first letter, which in a mixed sentence
 * may belong to a name. Returns the mark that makes such a sentence follow the app's direction.
 */
export function directionMark(text: string, rtl: boolean): string {
  if (!HAS_ARABIC.test(text) || !HAS_LATIN.test(text)) return '';
  if (FIRST_LETTER_IS_LATIN.test(text)) return rtl ? '\u200F' : '';
  return rtl ? '' : '\u200E';
}
