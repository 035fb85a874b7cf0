import {
  type Account,
  addDays,
  type Ageing,
  ageingOf,
  type Cheque,
  type Customer,
} from '@fob/domain';
import { type Day, EMPTY_ACCOUNT, type Id, type LedgerEntry, type Named } from '@fob/domain';
import { type OpenItem, type Route, settle, type Statement, statementOf } from '@fob/domain';
import { type DayRange, SyncFailure } from '@fob/protocol';
import { findRecord, selectRecords } from '../storage/records';
import type { Db } from '../storage/schema';
import type { QuerySource, Reading } from './query';
import { selectShops, type Shop } from './routes';
import { type SyncMark, syncMarks } from './sync-marks';

export interface ShopAccount extends Shop {
  route: Route | null;
  priceGroup: Named | null;
  ageing: Ageing;
  /** Unpaid debits, oldest first. */
  openItems: OpenItem[];
  /** Newest first. */
  cheques: Cheque[];
  mark: SyncMark;
}

export interface ShopStatement {
  customer: Customer;
  statement: Statement;
  /** Set when older days were asked for and the office is out of reach: it starts on this day. */
  heldFrom: Day | null;
  /** By entry id. Synced entries are left out. */
  marks: Record<Id, SyncMark>;
}

export async function readLedger(
  db: Db,
  customerId: Id,
): Promise<{ start: Account; entries: LedgerEntry[] }> {
  return {
    start: (await findRecord(db, 'broughtForward', customerId)) ?? EMPTY_ACCOUNT,
    entries: await selectRecords(db, 'ledger', 'customerId = ?', customerId),
  };
}

/** Null if the shop has left this phone. */
export async function account(reading: Reading, customerId: Id): Promise<ShopAccount | null> {
  const { db } = reading;
  const [shop] = await selectShops(reading, 'id = ?', customerId);
  if (!shop) return null;
  const { start, entries } = await readLedger(db, customerId);
  const settled = settle(start, entries);
  return {
    ...shop,
    route: (await findRecord(db, 'routes', shop.customer.routeId)) ?? null,
    priceGroup: (await findRecord(db, 'priceGroups', shop.customer.priceGroupId)) ?? null,
    ageing: ageingOf(settled, await reading.today()),
    openItems: settled.openItems,
    cheques: await selectRecords(db, 'cheques', 'customerId = ? order by at desc', customerId),
    mark: (await syncMarks(db, [customerId]))(customerId),
  };
}

/** Undefined when the office is out of reach. */
export async function ifReachable<T>(answer: Promise<T>): Promise<T | undefined> {
  try {
    return await answer;
  } catch (error) {
    if (error instanceof SyncFailure) return undefined;
    throw error;
  }
}

async function heldStatement(
  reading: Reading,
  customerId: Id,
  range: DayRange,
): Promise<ShopStatement | null> {
  const customer = await findRecord(reading.db, 'customers', customerId);
  if (!customer) return null;
  const { start, entries } = await readLedger(reading.db, customerId);
  const { historyFrom } = await reading.company();
  const cut = range.from < historyFrom;
  const held = {
    from: cut ? historyFrom : range.from,
    to: range.to < historyFrom ? historyFrom : range.to,
  };
  const markOf = await syncMarks(
    reading.db,
    entries.map(({ id }) => id),
  );
  const marks = entries
    .map(({ id }) => [id, markOf(id)] as const)
    .filter(([, mark]) => mark !== 'synced');
  return {
    customer,
    statement: statementOf(start, entries, held),
    heldFrom: cut ? historyFrom : null,
    marks: Object.fromEntries(marks),
  };
}

/** Days before the phone's history come from the office; the rest, with unsent work, from here. */
export async function statement(
  source: QuerySource,
  customerId: Id,
  range: DayRange,
): Promise<ShopStatement | null> {
  const local = await source.read((reading) => heldStatement(reading, customerId, range));
  if (!local?.heldFrom) return local;
  const allOld = range.to < local.heldFrom;
  const to = allOld ? range.to : addDays(local.heldFrom, -1);
  const old = await ifReachable(source.api.statement(customerId, { from: range.from, to }));
  if (!old) return local;
  if (allOld) return { ...local, statement: old, heldFrom: null };
  // A backdated entry that is still on its way, in either direction, would break the running balance.
  if (old.closingMinor !== local.statement.broughtForwardMinor) return local;
  const { from, broughtForwardMinor } = old;
  const lines = [...old.lines, ...local.statement.lines];
  return {
    ...local,
    statement: { ...local.statement, from, broughtForwardMinor, lines },
    heldFrom: null,
  };
}
