import { addDays, type Day, type EpochMs } from '@fob/domain';
import { sql } from 'kysely';
import { DAY_MS } from '../clock';
import { type Db, STANDS } from '../storage/schema';
import { rowsOf } from '../storage/statement';

/** Settled commands are kept this long, to be sent again if the server is restored. */
export const KEEP_COMMANDS_DAYS = 45;

/** `historyFrom` moves a month at a time, so it may run this far ahead of the days that passed. */
const HISTORY_STEP_DAYS = 31;

/** The other open commands have no rows at this point: they are worked out again afterwards. */
const NOT_UNSENT = `id not in (
  select entry.value ->> 1 from outbox, json_each(outbox.undo) as entry where ${STANDS})`;

const UNPAID_INVOICES = `(
  select item.value ->> 'invoiceId' from broughtForward, json_each(openItems) as item
  where item.value ->> 'invoiceId' is not null)`;

/** These entries are in the brought-forward balances, and would otherwise count twice. */
export async function dropBroughtForward(db: Db, historyFrom: Day): Promise<void> {
  const old = `from ledger where day < ? and ${NOT_UNSENT}`;
  // Looking first spares every screen that shows a balance a needless refresh.
  const found = await rowsOf(db, `select 1 ${old} limit 1`, historyFrom);
  if (found.length > 0) await rowsOf(db, `delete ${old}`, historyFrom);
}

/** Drops what is older than the phone's history, unless there is still work to do on it. */
export async function dropHistory(db: Db, historyFrom: Day): Promise<void> {
  const finished = {
    visits: 'true',
    cashEntries: 'true',
    expenses: 'true',
    cashDays: 'true',
    orders: `state != 'open'`,
    cheques: `state != 'held'`,
    invoices: `coalesce(ofInvoiceId, id) not in ${UNPAID_INVOICES}`,
  };
  for (const [table, where] of Object.entries(finished)) {
    await rowsOf(
      db,
      `delete from ${table} where day < ? and ${where} and ${NOT_UNSENT}`,
      historyFrom,
    );
  }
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
