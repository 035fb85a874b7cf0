import {
  cashDayPostings,
  chequePostings,
  entryPostings,
  expensePostings,
  type Id,
} from '@fob/domain';
import { invoicePostings, type Minor, sumOf, type Verdict } from '@fob/domain';
import { verify } from '@fob/office';
import { COMPANY_ID } from './company';
import type { Run } from './run';
import type { Server } from './server';
import { dayKey, type Deed, type Heard, Tally } from './tally';
import type { World } from './world';

function sums<T>(
  rows: T[],
  keyOf: (row: T) => string,
  amountOf: (row: T) => Minor,
): Map<string, Minor> {
  const totals = new Map<string, Minor>();
  for (const row of rows) totals.set(keyOf(row), (totals.get(keyOf(row)) ?? 0) + amountOf(row));
  return totals;
}

function compareSums(
  run: Run,
  what: string,
  found: Map<string, Minor>,
  wanted: Map<string, Minor>,
): void {
  for (const key of new Set([...found.keys(), ...wanted.keys()])) {
    run.expectEqual(`In the office, ${what} of ${key}`, found.get(key) ?? 0, wanted.get(key) ?? 0);
  }
}

/** The table in which an accepted command leaves a record under its own id. */
const RECORD_OF: Partial<Record<Deed['kind'], string>> = {
  'order.book': 'orders',
  'order.deliver': 'invoices',
  'invoice.return': 'invoices',
  'payment.receive': 'ledger',
  'adjustment.post': 'ledger',
  'visit.record': 'visits',
  'expense.add': 'expenses',
};

function checkRecords(run: Run, server: Server, heard: Heard[]): void {
  for (const { deed, status } of heard) {
    const table = RECORD_OF[deed.kind];
    if (!table) continue;
    // A rejected order stays on record, and is billed after all if its goods were delivered.
    const standing = table === 'orders' && status === 'rejected' ? `state = 'open'` : 'true';
    const rows = server.disk.rows(`select 1 from ${table} where id = ? and ${standing}`, deed.id);
    run.expectEqual(
      `The count of records of ${status} ${deed.kind} ${deed.id}`,
      rows.length,
      Number(status === 'accepted'),
    );
  }
}

function checkJournal(run: Run, server: Server, owedMinor: Minor): void {
  const postings = [
    ...server.records('invoices').flatMap(invoicePostings),
    ...server.records('ledger').flatMap(entryPostings),
    ...server.records('cheques').flatMap(chequePostings),
    ...server.records('expenses').flatMap(expensePostings),
    ...server.records('cashDays').flatMap(cashDayPostings),
  ];
  const accounts = sums(
    postings,
    ({ account }) => account,
    ({ amountMinor }) => amountMinor,
  );
  run.expectEqual(
    'The sum of the journal',
    sumOf([...accounts.values()], (sum) => sum),
    0,
  );
  run.expectEqual('The receivables in the journal', accounts.get('receivables') ?? 0, owedMinor);
}

/** The office's books must be what the commands that it accepted come to. */
export async function checkBooks(run: Run, server: Server): Promise<void> {
  const heard = server.heard();
  const tally = new Tally(heard);
  const byDay = ({ userId, day }: { userId: Id; day: string }) => dayKey(userId, day);
  const amount = ({ amountMinor }: { amountMinor: Minor }) => amountMinor;
  const signed = ({ kind, totalMinor }: { kind: string; totalMinor: Minor }) =>
    kind === 'invoice' ? totalMinor : -totalMinor;

  compareSums(
    run,
    'the balance',
    sums(server.records('ledger'), (entry) => entry.customerId, amount),
    tally.balances,
  );
  compareSums(run, 'the cash', sums(server.records('cashEntries'), byDay, amount), tally.cash);
  compareSums(run, 'the expenses', sums(server.records('expenses'), byDay, amount), tally.expenses);
  compareSums(run, 'the sales', sums(server.records('invoices'), byDay, signed), tally.sales);
  compareSums(
    run,
    'the stock',
    sums(
      server.records('stockLevels'),
      ({ id }) => id,
      ({ qtyMilli }) => qtyMilli,
    ),
    sums(
      server.records('stockMoves'),
      ({ productId }) => productId,
      ({ changeMilli }) => changeMilli,
    ),
  );
  checkRecords(run, server, heard);
  checkJournal(
    run,
    server,
    sumOf([...tally.balances.values()], (balance) => balance),
  );
  run.expectEqual('What `verify` finds', await verify(server.start(), COMPANY_ID), []);
}

/** Only a phone restored from its own backup may repeat a number, and then the office is told. */
export function checkNumbers({ run, server, phones }: World): void {
  const repeats = server.disk.rows<{ number: string; ids: string }>(`
    select number, json_group_array(id) as ids from (
      select id, number from orders where id in (select id from verdicts where status = 'accepted')
      union select id, number from invoices where kind != 'void'
      union select id, number from ledger where type = 'payment')
    group by number having count(*) > 1 order by number`);
  for (const { number, ids } of repeats) {
    const verdicts = server.disk.rows<{ userId: Id; verdict: string }>(
      'select userId, verdict from verdicts where id in (select value from json_each(?))',
      ids,
    );
    const flagged = verdicts.some(({ verdict }) => {
      const { flags = [] } = JSON.parse(verdict) as Extract<Verdict, { status: 'accepted' }>;
      return flags.some(({ code }) => code === 'duplicate_number');
    });
    const restored = phones.some(
      ({ actor, wasRestored }) => wasRestored && actor.id === verdicts[0]?.userId,
    );
    if (!flagged || !restored)
      run.fail(`The number ${number} is on ${ids}${flagged ? '' : ', with no flag'}`);
  }
}
