import type {
  Command,
  Day,
  EpochMs,
  Id,
  Milli,
  Minor,
  Origin,
  Reason,
  Records,
  Register,
  Verdict,
} from '@fob/domain';

export const LIST_LIMITS = {
  rowsPerPage: 1000,
  /** Rows are counted, and pages reach, this far. A filter, a search or an export finds the rest. */
  reachRows: 10_000,
  valuesPerFilter: 1000,
  searchChars: 200,
} as const;

/** What the audit trail holds besides commands. A malformed command has lost its payload. */
export interface OtherDeed {
  id: Id;
  kind: 'import' | 'review.settle' | 'malformed';
  at: EpochMs;
  payload: Record<string, unknown>;
}

/** A command as the office keeps it: who did what, and what came of it. Its id is the command's. */
export interface AuditRow {
  id: Id;
  userId: Id;
  /** The shop that the command concerns, if any. */
  customerId: Id | null;
  origin: Origin;
  receivedAt: EpochMs;
  command: Command | OtherDeed;
  verdict: Verdict;
  /** The name or number of the record that the command acts on, where it only gives an id. */
  subject: string;
}

export const REVIEW_KINDS = ['held', 'flagged', 'adjustment'] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** A command that the office should look at. */
export interface ReviewRow extends AuditRow {
  kind: ReviewKind;
  reasons: Reason[];
  /** False for cash that a shop has paid, which must find its place in the books. */
  rejectable: boolean;
  /** Null while the item is open. */
  reviewedAt: EpochMs | null;
  reviewedBy: Id | null;
  reviewAction: string | null;
  reviewNote: string | null;
}

/** One sign-in of one user on one phone. */
export interface PhoneRow {
  id: Id;
  userId: Id;
  prefix: string;
  lastContactAt: EpochMs;
  backlog: number;
}

type PlainList = Exclude<
  keyof Records,
  | 'customers'
  | 'products'
  | 'ledger'
  | 'cashDays'
  | 'stockLevels'
  | 'broughtForward'
  | 'dayTotals'
  | 'formerRecords'
>;

/** The row of each list. */
export interface ListRecords extends Pick<Records, PlainList> {
  customers: Records['customers'] & { balanceMinor: Minor };
  products: Records['products'] & { stockMilli: Milli };
  ledger: Records['ledger'] & { reversed: boolean };
  cashDays: Records['cashDays'] & { register: Register };
  audit: AuditRow;
  reviews: ReviewRow;
  phones: PhoneRow;
}

export type ListName = keyof ListRecords;

/** `names.customerId` is the name of the shop that `customerId` points to, and so on. */
export type ListRow<L extends ListName> = ListRecords[L] & {
  names: Partial<Record<keyof ListRecords[L], string>>;
};

export type FilterValue = string | boolean | null | string[];

/**
 * Every list takes `id` and `q`, the words to search for. Dated lists take `from` and `to`, both
 * included. An array matches any of its values, and null matches an empty reference.
 */
export type ListFilter = Record<string, FilterValue> & { q?: string; from?: Day; to?: Day };

/** `GET /api/lists/{list}`, with `filter` as JSON. An unknown sort or filter is refused. */
export interface ListQuery {
  filter?: ListFilter;
  /** Left out, or `id`, for the list's own order. */
  sort?: string;
  order?: 'asc' | 'desc';
  offset?: number;
  /** 25 when left out. */
  limit?: number;
}

export interface ListPage<L extends ListName> {
  items: ListRow<L>[];
  /** At most `LIST_LIMITS.reachRows`. */
  total: number;
  /** There are more rows than `total`. */
  capped: boolean;
}
