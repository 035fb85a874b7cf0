import type { EpochMs, Id, Origin, TableName, Verdict } from '@fob/domain';
import { type ColumnType, type ReviewKind, type Stored, TABLE_NAMES, TABLES } from '@fob/protocol';

/** What the office adds to every record. */
export interface Stamp {
  companyId: Id;
  /** The company's version at the row's last change. */
  version: number;
  changedAt: EpochMs;
}

export const SEARCHED_TABLES = ['products', 'customers'] as const;
export type SearchedTable = (typeof SEARCHED_TABLES)[number];

export type RecordTables = {
  [T in TableName]: Stored<T> & Stamp & (T extends SearchedTable ? { search: string } : unknown);
};

/** One row for each company. Every write locks it, and an idle sync reads nothing else. */
export interface HeadRow {
  companyId: Id;
  version: number;
  token: string;
  /** JSON: the version of each table's last change, so that a sync asks only those that changed. */
  changes: string;
  /** JSON: the last number that the office gave in each series. */
  numbers: string;
  commandCount: number;
  heldCount: number;
  /** `dayTotals` include everything up to this version. */
  totalsVersion: number;
}

/** A random token for each version, by which a cursor from before a restore is recognised. */
export interface VersionRow {
  companyId: Id;
  version: number;
  token: string;
  at: EpochMs;
}

/** A command and what came of it. These rows are also the audit trail and the review queue. */
export interface VerdictRow {
  companyId: Id;
  id: Id;
  version: number;
  /** The order of arrival within the company. */
  sequence: number;
  userId: Id;
  customerId: Id | null;
  origin: Origin;
  kind: string;
  receivedAt: EpochMs;
  hash: string;
  /** JSON. An order's items are left out once they are in the books and need no review. */
  command: string;
  status: Verdict['status'];
  /** JSON. */
  verdict: string;
  /** While held: JSON of the ids and tables whose change is a reason to try again. */
  waitsFor: string | null;
  /** While held: JSON of the verdict that it had before a restore, if any. */
  prior: string | null;
  review: ReviewKind | null;
  /** Null while the review is open. */
  reviewedAt: EpochMs | null;
  reviewedBy: Id | null;
  reviewAction: string | null;
  reviewNote: string | null;
}

export interface TombstoneRow {
  companyId: Id;
  tableName: TableName;
  id: Id;
  version: number;
}

/** The last time that a shop (`id`) joined or left a route. */
export interface ShopMoveRow {
  companyId: Id;
  routeId: Id;
  id: Id;
  version: number;
}

export interface PrefixRow {
  companyId: Id;
  prefix: string;
  userId: Id;
  issuedAt: EpochMs;
}

/** One sign-in on one phone. */
export interface PhoneContactRow {
  companyId: Id;
  id: Id;
  userId: Id;
  prefix: string;
  lastContactAt: EpochMs;
  backlog: number;
}

/** Sign-in asks this before the company is known, so it is the one table that spans companies. */
export interface DirectoryRow {
  email: string;
  companyId: Id;
  userId: Id;
}

interface OfficeTables {
  heads: HeadRow;
  versions: VersionRow;
  verdicts: VerdictRow;
  tombstones: TombstoneRow;
  shopMoves: ShopMoveRow;
  prefixes: PrefixRow;
  phones: PhoneContactRow;
  directory: DirectoryRow;
}

export interface Tables extends RecordTables, OfficeTables {}

export interface Layout<R = Record<string, unknown>> {
  key: string[];
  columns: { [F in keyof R]-?: ColumnType };
}

const OFFICE_LAYOUTS: { [T in keyof OfficeTables]: Layout<OfficeTables[T]> } = {
  heads: {
    key: ['companyId'],
    columns: {
      companyId: 'text',
      version: 'int',
      token: 'text',
      changes: 'json',
      numbers: 'json',
      commandCount: 'int',
      heldCount: 'int',
      totalsVersion: 'int',
    },
  },
  versions: {
    key: ['companyId', 'version'],
    columns: { companyId: 'text', version: 'int', token: 'text', at: 'int' },
  },
  verdicts: {
    key: ['companyId', 'id'],
    columns: {
      companyId: 'text',
      id: 'text',
      version: 'int',
      sequence: 'int',
      userId: 'text',
      customerId: 'text?',
      origin: 'text',
      kind: 'text',
      receivedAt: 'int',
      hash: 'text',
      status: 'text',
      verdict: 'json',
      waitsFor: 'json?',
      prior: 'json?',
      review: 'text?',
      reviewedAt: 'int?',
      reviewedBy: 'text?',
      reviewAction: 'text?',
      reviewNote: 'text?',
      command: 'json',
    },
  },
  tombstones: {
    key: ['companyId', 'tableName', 'id'],
    columns: { companyId: 'text', tableName: 'text', id: 'text', version: 'int' },
  },
  shopMoves: {
    key: ['companyId', 'routeId', 'id'],
    columns: { companyId: 'text', routeId: 'text', id: 'text', version: 'int' },
  },
  prefixes: {
    key: ['companyId', 'prefix'],
    columns: { companyId: 'text', prefix: 'text', userId: 'text', issuedAt: 'int' },
  },
  phones: {
    key: ['companyId', 'id'],
    columns: {
      companyId: 'text',
      id: 'text',
      userId: 'text',
      prefix: 'text',
      lastContactAt: 'int',
      backlog: 'int',
    },
  },
  directory: { key: ['email'], columns: { email: 'text', companyId: 'text', userId: 'text' } },
};

export function isSearched(table: string): table is SearchedTable {
  return (SEARCHED_TABLES as readonly string[]).includes(table);
}

function recordLayout(table: TableName): Layout {
  return {
    key: ['companyId', 'id'],
    columns: {
      companyId: 'text',
      version: 'int',
      changedAt: 'int',
      ...TABLES[table].columns,
      ...(isSearched(table) ? { search: 'text' } : {}),
    },
  };
}

/** The key and columns of every table, in stored order. */
export const LAYOUTS = Object.fromEntries([
  ...TABLE_NAMES.map((table) => [table, recordLayout(table)]),
  ...Object.entries(OFFICE_LAYOUTS),
]) as Record<keyof Tables, Layout>;
