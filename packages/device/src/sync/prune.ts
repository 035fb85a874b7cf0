import { addDays, type Day, type EpochMs } from '@fob/domain';
import { sql } from 'kysely';
import { DAY_MS } from '../clock';
import type { Db } from '../storage/schema';

/** Settled commands are kept this long, to be sent again if the server is restored. */
export const KEEP_COMMANDS_DAYS = 45;

/** `historyFrom` moves a month at a time, so it may run this far ahead of the days that passed. */
const HISTORY_STEP_DAYS = 31;

const NOT_UNSENT = sql<boolean>`id not in (
  select entry.value ->> 1 from outbox, json_each(outbox.undo) as entry where state = 'queued')`;

const UNPAID_INVOICES = sql<string>`(
  select item.value ->> 'invoiceId' from broughtForward, json_each(openItems) as item
  where item.value ->> 'invoiceId' is not null)`;

/** These entries are in the brought-forward balances, and would otherwise count twice. */
export async function dropBroughtForward(db: Db, historyFrom: Day): Promise<void> {
  const old = db.selectFrom('ledger').select('id').where('day', '<', historyFrom).where(NOT_UNSENT);
  // Looking first spares every screen that shows a balance a needless refresh.
  if (await old.limit(1).executeTakeFirst())
    await db.deleteFrom('ledger').where('id', 'in', old).execute();
}

/** Drops what is older than the phone's history, unless there is still work to do on it. */
export async function dropHistory(db: Db, historyFrom: Day): Promise<void> {
  const old = sql<boolean>`day < ${historyFrom} and ${NOT_UNSENT}`;
  for (const table of ['visits', 'cashEntries', 'expenses', 'cashDays'] as const) {
    await db.deleteFrom(table).where(old).execute();
  }
  await db.deleteFrom('orders').where(old).where('state', '!=', 'open').execute();
  await db.deleteFrom('cheques').where(old).where('state', '!=', 'held').execute();
  await db
    .deleteFrom('invoices')
    .where(old)
    .where(sql`coalesce(ofInvoiceId, id)`, 'not in', UNPAID_INVOICES)
    .execute();
  await db.deleteFrom('dayTotals').where('id', '<', historyFrom).execute();
}

/** The server's calendar must agree, so that a phone's wrong clock cannot drop them early. */
export async function dropSettledCommands(db: Db, historyFrom: Day, now: EpochMs): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where(sql<boolean>`(state = 'accepted' or (state = 'rejected' and dismissed))`)
    .where('settledAt', '<', now - KEEP_COMMANDS_DAYS * DAY_MS)
    .where('settledUnder', '<', addDays(historyFrom, -KEEP_COMMANDS_DAYS - HISTORY_STEP_DAYS))
    .execute();
}
