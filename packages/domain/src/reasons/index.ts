import type { Locale } from '../units';
import { ar } from './ar';
import { en } from './en';
import { ur } from './ur';

/** What each finding does to a command that comes from the field. Codes are stable. */
export const SEVERITY = {
  invalid: 'reject',
  required: 'reject',
  too_large: 'reject',
  not_allowed: 'reject',
  unknown_record: 'reject',
  duplicate_value: 'reject',
  in_use: 'reject',
  last_admin: 'reject',
  unknown_product: 'reject',
  inactive_product: 'reject',
  total_mismatch: 'reject',
  order_not_open: 'reject',
  already_reversed: 'reject',
  opening_exists: 'reject',
  day_closed: 'reject',
  day_not_closed: 'reject',
  office_rejected: 'reject',

  unknown_customer: 'hold',
  unknown_route: 'hold',
  unknown_price_group: 'hold',
  unknown_document: 'hold',
  not_your_route: 'hold',
  adjustments_withdrawn: 'hold',
  already_delivered: 'hold',
  excess_return: 'hold',
  rule_failed: 'hold',

  price_not_in_force: 'flag',
  tax_not_in_force: 'flag',
  scheme_not_in_force: 'flag',
  over_credit_limit: 'flag',
  overdue: 'flag',
  shop_moved: 'flag',
  inactive_customer: 'flag',
  duplicate_number: 'flag',
  order_changed: 'flag',
  field_adjustment: 'flag',
  field_void: 'flag',
  price_group_changed: 'flag',
  future_date: 'flag',
} as const;

export type ReasonCode = keyof typeof SEVERITY;

export interface Reason {
  code: ReasonCode;
  /** The payload's field at fault, as a dotted path: `items.2.productId`. */
  field?: string;
  /** What it is about, in the users' own words: a product's name, a number, the office's note. */
  about?: string;
}

const MESSAGES: Record<Locale, Record<ReasonCode, string>> = { en, ur, ar };

/** One plain sentence. A code from a newer server is shown as it is. */
export function describeReason({ code, about }: Reason, locale: Locale): string {
  const message = (MESSAGES[locale] as Record<string, string | undefined>)[code] ?? code;
  if (!about) return message;
  // Isolated, so that a Latin name or number keeps its order inside right-to-left text.
  return locale === 'en' ? `${message}: ${about}` : `${message}: \u2068${about}\u2069`;
}
