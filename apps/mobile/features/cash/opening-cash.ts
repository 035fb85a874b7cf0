import type { queries, QueryResult } from '@fob/device';
import { decimalText, type Formats } from '@fob/domain';

export type CashRegister = QueryResult<typeof queries.register>;

/** What an opening-cash field starts with: the day's own figure, or else what was kept at the last close. */
export function openingText(
  { cashDay, suggestedOpeningMinor }: CashRegister,
  formats: Formats,
): string {
  const minor = cashDay?.openingMinor ?? suggestedOpeningMinor;
  return minor === 0 ? '' : decimalText(minor, formats.decimals);
}
