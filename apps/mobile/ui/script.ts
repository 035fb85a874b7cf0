import type { Locale } from '@fob/domain';

export type Script = 'latin' | 'nastaliq' | 'naskh';

const ARABIC = '\\u0600-\\u06FF\\u0750-\\u077F\\uFB50-\\uFDFF\\uFE70-\\uFEFC';
const HAS_ARABIC = new RegExp(`[${ARABIC}]`);
const HAS_LATIN_OR_ISOLATE = /[A-Za-z\u2068]/;
// Platforms disagree on whether a letter inside an isolate can be a paragraph's first.
const OPENS_IN_ARABIC = new RegExp(`^[^A-Za-z\\u2068]*[${ARABIC}]`);
const URDU_LETTERS = /[ٹڈڑںھہےکیگچپژ]/;
// A run takes the spaces beside it, since Nastaliq's own are too narrow to set a figure off.
const LATIN_RUN = /([ \u2068]*[A-Za-z0-9|/][ -~·\u00A0\u2068\u2069]*)/;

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
  if (!HAS_ARABIC.test(text)) return '';
  if (rtl) return OPENS_IN_ARABIC.test(text) ? '' : '\u200F';
  return HAS_LATIN_OR_ISOLATE.test(text) ? '\u200E' : '';
}

/** Joins the parts that there are, so that no part's direction reorders its neighbour. */
export function joinParts(...parts: (string | undefined)[]): string {
  const present = parts.filter((part): part is string => !!part);
  const mixed = present.length > 1 && present.some((part) => HAS_ARABIC.test(part));
  // Beside Arabic figures a dot would read as their zero.
  return mixed ? present.map((part) => `\u2068${part}\u2069`).join(' | ') : present.join(' · ');
}
