import { TABLE_NAMES, TABLES } from '@fob/protocol';
import type { Tables } from './tables';

/** An index on `companyId` and then these columns or expressions. */
export interface Index {
  table: keyof Tables;
  name: string;
  on: string;
  where?: string;
}

function by(table: keyof Tables, ...columns: string[]): Index {
  return { table, name: columns.join('_'), on: columns.map((name) => `"${name}"`).join(', ') };
}

/** Rows in which the column is null cost nothing, and most are. */
function byOptional(table: keyof Tables, column: string): Index {
  return { ...by(table, column), where: `"${column}" is not null` };
}

const fedTables = TABLE_NAMES.filter((table) => TABLES[table].audience !== 'office');

/** Booking an order writes to five tables, and pays for each index on them. */
export const INDEXES: Index[] = [
  // The change feed.
  ...fedTables.map((table) => by(table, 'version', 'id')),
  by('verdicts', 'version', 'id'),

  // A shop's history, and the company's or one user's days.
  ...(['visits', 'orders', 'invoices', 'ledger'] as const).flatMap((table) => [
    by(table, 'customerId', 'day'),
    by(table, 'day', 'userId'),
  ]),
  by('cheques', 'customerId', 'day'),
  by('cheques', 'day', 'userId'),
  by('cashEntries', 'day', 'userId'),
  by('expenses', 'day', 'userId'),
  by('cashDays', 'day', 'userId'),
  by('stockMoves', 'productId', 'day'),

  // Unfinished business of any age.
  { ...by('orders', 'customerId', 'day', 'id'), name: 'open', where: `"state" = 'open'` },
  { ...by('cheques', 'customerId', 'day', 'id'), name: 'held', where: `"state" = 'held'` },
  { ...by('verdicts', 'sequence'), name: 'held', where: `"status" = 'held'` },
  {
    ...by('verdicts', 'sequence'),
    name: 'review',
    where: '"review" is not null',
  },

  // The office's lists. Where nearly every row has the same value, only the others are indexed.
  { ...by('orders', 'state', 'day'), where: `"state" <> 'billed'` },
  { ...by('invoices', 'kind', 'day'), where: `"kind" <> 'invoice'` },
  { ...by('ledger', 'type', 'day'), where: `"type" <> 'sale'` },
  { ...by('ledger', 'day', 'method'), where: '"method" is not null' },
  { ...by('visits', 'status', 'day'), where: `"status" <> 'visited'` },
  { ...by('stockMoves', 'kind', 'day'), where: `"kind" <> 'sale'` },
  by('stockMoves', 'day'),
  by('verdicts', 'receivedAt', 'userId', 'kind', 'customerId'),

  // What the rules look up.
  { table: 'products', name: 'sku', on: 'lower("sku")' },
  { table: 'customers', name: 'code', on: 'lower("code")' },
  by('customers', 'routeId', 'id'),
  by('orders', 'number'),
  by('invoices', 'number'),
  by('ledger', 'number'),
  byOptional('invoices', 'ofInvoiceId'),
  by('cashEntries', 'cashDayId'),
  by('expenses', 'cashDayId'),
  by('formerRecords', 'subject'),
];
