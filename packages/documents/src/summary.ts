import { isRightToLeft } from '@fob/domain';
import type { TradeDocument } from './model';

/** A few lines that say what a document is and what it comes to, for a chat message or an email. */
export function documentSummary(document: TradeDocument): string {
  const { locale, issuer, title, number, marks, shop, facts, totals, account } = document;
  // Each line starts with a mark of its direction, and figures are isolated from the words.
  const [start, open, close] = isRightToLeft(locale)
    ? ['\u200f', '\u2068', '\u2069']
    : ['', '', ''];
  const unrepeated = facts.filter(({ label }) => !totals.some((total) => total.label === label));
  return [
    issuer.name,
    [title, number && open + number + close, ...marks].filter(Boolean).join(' '),
    shop.name,
    ...[...unrepeated, ...totals, ...account].map(
      ({ label, value }) => `${label}: ${open}${value.text}${close}`,
    ),
  ]
    .map((line) => start + line)
    .join('\n');
}
