import { type BroughtForward, type Id, type Line, sumOf } from '@fob/domain';
import { type RawBuilder, sql } from 'kysely';
import { type Books, companyOf, readBooks, selectRecords } from '../books/books';
import { readHead } from '../books/head';
import type { Office } from '../office';
import { restateBroughtForward } from './brought-forward';
import { staleDays, tallyDay, tradingDays } from './tally-days';

/** Something in the books that does not add up. */
export interface Discrepancy {
  check: string;
  /** The id of the record at fault. */
  id: Id;
}

const REPORTED_PER_CHECK = 100;
const INVOICES_PER_QUERY = 1000;

/** Each query selects the ids of the records that break its rule. */
function sqlChecks(companyId: Id): Record<string, RawBuilder<unknown>> {
  const of = (table: string, alias: string): RawBuilder<unknown> =>
    sql`(select * from ${sql.id(table)} where "companyId" = ${companyId}) as ${sql.id(alias)}`;
  return {
    'An invoice or credit note has no ledger entry of its amount': sql`
      select i.id from ${of('invoices', 'i')} left join ${of('ledger', 'e')}
        on e.id = case i.kind when 'void' then i."ofInvoiceId" || ':e:r' else i.id || ':e' end
      where e.id is null or e."customerId" <> i."customerId"
        or e."amountMinor" <> case i.kind when 'invoice' then 1 else -1 end * i."totalMinor"`,
    'A sale or return in the ledger has no invoice': sql`
      select e.id from ${of('ledger', 'e')} left join ${of('invoices', 'i')}
        on i.id = substr(e.id, 1, length(e.id) - 2)
      where e.type in ('sale', 'return') and e."invoiceId" is not null and i.id is null`,
    'An order is not billed exactly as often as its state says': sql`
      select o.id from ${of('orders', 'o')} left join (
        select "orderId", count(*) as bills from ${of('invoices', 'i')}
        where kind = 'invoice' group by "orderId") as b on b."orderId" = o.id
      where coalesce(b.bills, 0) <> case o.state when 'billed' then 1 else 0 end`,
    'More has been credited than an invoice billed': sql`
      select i.id from ${of('invoices', 'i')} join ${of('invoices', 'c')} on c."ofInvoiceId" = i.id
      group by i.id, i."totalMinor" having sum(c."totalMinor") > i."totalMinor"`,
    'A reversal does not undo an entry': sql`
      select r.id from ${of('ledger', 'r')} left join ${of('ledger', 'e')} on e.id = r.reverses
      where r.type = 'reversal'
        and (e.id is null or (r."orderId" is null and r."amountMinor" <> -e."amountMinor"))`,
    'A ledger entry belongs to no shop': sql`
      select e.id from ${of('ledger', 'e')} left join ${of('customers', 'c')}
        on c.id = e."customerId" where c.id is null`,
    'Cash in the ledger is not in a register': sql`
      select e.id from ${of('ledger', 'e')} left join ${of('cashEntries', 'c')} on c.id = e.id
      where e.method = 'cash' and (c.id is null or c."amountMinor" <> -e."amountMinor")`,
    'A cheque disagrees with the ledger': sql`
      select c.id from ${of('cheques', 'c')} left join ${of('ledger', 'e')} on e.id = c.id
        left join ${of('ledger', 'r')} on r.id = c.id || ':r'
      where e.id is null or e."amountMinor" <> -c."amountMinor"
        or (c.state in ('bounced', 'void')) <> (r.id is not null)`,
    'A stock level is not the sum of its moves': sql`
      select id from (
        select id, "qtyMilli" as qty from ${of('stockLevels', 'l')} union all
        select "productId", -"changeMilli" from ${of('stockMoves', 'm')}) as stock
      group by id having sum(qty) <> 0`,
    'An accepted order or payment is missing': sql`
      select v.id from ${of('verdicts', 'v')} left join ${of('orders', 'o')} on o.id = v.id
        left join ${of('ledger', 'e')} on e.id = v.id
      where v.status = 'accepted' and v.kind in ('order.book', 'payment.receive')
        and o.id is null and e.id is null`,
    'The count of held commands is wrong': sql`
      select "companyId" as id from ${of('heads', 'h')}
      where "heldCount" <> (select count(*) from ${of('verdicts', 'v')} where status = 'held')`,
  };
}

async function unbalancedInvoices({ db, companyId }: Books): Promise<Id[]> {
  const wrong: Id[] = [];
  for (let after: Id | undefined = ''; after !== undefined;) {
    const rows: { id: Id; lines: string; totalMinor: number; partsMinor: number }[] = await db
      .selectFrom('invoices')
      .select(['id', 'lines', 'totalMinor'])
      .select(sql<number>`"subtotalMinor" + "taxMinor" + "furtherTaxMinor"`.as('partsMinor'))
      .where('companyId', '=', companyId)
      .where('id', '>', after)
      .orderBy('id')
      .limit(INVOICES_PER_QUERY)
      .execute();
    for (const { id, lines, totalMinor, partsMinor } of rows) {
      const linesMinor = sumOf(JSON.parse(lines) as Line[], (line) => line.totalMinor);
      if (linesMinor !== totalMinor || partsMinor !== totalMinor) wrong.push(id);
    }
    after = rows[INVOICES_PER_QUERY - 1]?.id;
  }
  return wrong;
}

async function wrongBroughtForward(books: Books): Promise<Id[]> {
  const { historyFrom } = await companyOf(books);
  const text = ({ balanceMinor, openItems }: BroughtForward): string =>
    JSON.stringify([balanceMinor, openItems]);
  const stored = await selectRecords(books, 'broughtForward');
  const unmatched = new Map(stored.map((row) => [row.id, text(row)]));
  const shopIds = (await selectRecords(books, 'customers')).map(({ id }) => id);
  await restateBroughtForward(books, shopIds, historyFrom, async (rows) => {
    for (const row of rows) {
      if (unmatched.get(row.id) === text(row)) unmatched.delete(row.id);
      else unmatched.set(row.id, '');
    }
  });
  return [...unmatched.keys()];
}

async function wrongDayTotals(books: Books): Promise<Id[]> {
  const stale = new Set(
    await staleDays(books, await readHead(books.engine, books.db, books.companyId)),
  );
  const wrong: Id[] = [];
  for (const day of await tradingDays(books, { from: '0', to: '9' })) {
    if (stale.has(day)) continue;
    const [stored] = await selectRecords(books, 'dayTotals', sql`"id" = ${day}`);
    if (JSON.stringify(stored?.totals) !== JSON.stringify(await tallyDay(books, day)))
      wrong.push(day);
  }
  return wrong;
}

const RECOUNTS: Record<string, (books: Books) => Promise<Id[]>> = {
  'An invoice’s lines or taxes do not add up to its total': unbalancedInvoices,
  'A brought-forward balance differs from the ledger': wrongBroughtForward,
  'A day’s totals differ from its records': wrongDayTotals,
};

/** Recounts one company's books from one snapshot, while work goes on. Empty when all is right. */
export function verify(office: Office, companyId: Id): Promise<Discrepancy[]> {
  return readBooks(office, companyId, async (books) => {
    const found: Discrepancy[] = [];
    for (const [check, query] of Object.entries(sqlChecks(companyId))) {
      const { rows } = await sql<{ id: Id }>`${query} limit ${REPORTED_PER_CHECK}`.execute(
        books.db,
      );
      found.push(...rows.map(({ id }) => ({ check, id })));
    }
    for (const [check, recount] of Object.entries(RECOUNTS)) {
      const ids = await recount(books);
      found.push(...ids.slice(0, REPORTED_PER_CHECK).map((id) => ({ check, id })));
    }
    return found;
  });
}
