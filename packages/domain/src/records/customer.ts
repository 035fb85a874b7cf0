import type { Day, EpochMs, Id, Minor } from '../units';

/** A shop. Its balance is not stored: it is the sum of its ledger. */
export interface Customer {
  id: Id;
  code: string;
  name: string;
  phone: string;
  area: string;
  routeId: Id | null;
  /** Shops are visited in the order of (position, id). */
  position: number;
  priceGroupId: Id | null;
  creditLimitMinor: Minor | null;
  /** Days until an invoice is overdue. Null for no terms. */
  creditDays: number | null;
  taxRegistered: boolean;
  taxNumber: string;
  createdOffline: boolean;
  active: boolean;
}

/** What every record of work at a shop carries: where, who and when. */
export interface ShopRecord {
  id: Id;
  customerId: Id;
  userId: Id;
  day: Day;
  at: EpochMs;
}

export interface Place {
  latitude: number;
  longitude: number;
  accuracyM: number;
}

export interface Visit extends ShopRecord {
  status: 'visited' | 'skipped';
  reason: string;
  place: Place | null;
}
