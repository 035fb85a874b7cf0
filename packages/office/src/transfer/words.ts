import { searchKey } from '@fob/domain';

/** A heading or keyword as it is compared: letters and digits only, in one spelling. */
export function wordKey(text: string): string {
  return searchKey(text).replace(/[^\p{L}\p{N}]/gu, '');
}

export function wordKeys(words: string): string[] {
  return words.split('|').map(wordKey);
}

const NEEDS_CLEANING = /[^ -~]/;

/** One line in one Unicode form, without what pasting and fixed-width exports leave behind. */
export function cleanText(text: string): string {
  if (!NEEDS_CLEANING.test(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Cs}\u00a0\u202f]+/gu, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .trim();
}
