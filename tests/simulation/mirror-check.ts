import { queries } from '@fob/device';
import { type Id, sumOf, type TableName } from '@fob/domain';
import { COLUMNS, TABLE_NAMES, TABLES } from '@fob/protocol';
import type { Phone } from './phone';
import type { Run } from './run';
import type { Server } from './server';

/** The rows that the user's phone must hold, said again here in the plainest way. */
function audienceOf(table: TableName, userId: Id): string {
  const routes = `(select id from routes where userIds like '%"${userId}"%')`;
  const shops = `(select id from customers where routeId in ${routes})`;
  if (table === 'users') return `id = '${userId}'`;
  if (table === 'routes') return `id in ${routes}`;
  if (table === 'customers' || table === 'broughtForward') return `id in ${shops}`;
  if (TABLES[table].audience === 'company') return 'true';
  if (TABLES[table].audience === 'user') return `userId = '${userId}'`;
  return `(userId = '${userId}' or customerId in ${shops})`;
}

/** Older rows may linger on a phone until its history next moves on. */
function recencyOf(table: TableName): string {
  const recent = 'day >= (select historyFrom from company)';
  const atHisShop =
    'customerId in (select id from customers where routeId in (select id from routes where userIds like ?))';
  if (table === 'orders') return `(${recent} or (state = 'open' and ${atHisShop}))`;
  if (table === 'cheques') return `(${recent} or (state = 'held' and ${atHisShop}))`;
  return 'day' in TABLES[table].columns ? recent : 'true';
}

function checkRows(run: Run, server: Server, { actor, disk, name }: Phone): void {
  for (const table of TABLE_NAMES.filter(
    (one) => !['admin', 'office'].includes(TABLES[one].audience),
  )) {
    const recent = recencyOf(table).replace('?', `'%"${actor.id}"%'`);
    const select = `select ${COLUMNS[table].map((column) => `"${column.name}"`).join()} from ${table} where ${recent}`;
    const texts = (rows: unknown[]) => new Set(rows.map((row) => JSON.stringify(row)));
    const held = texts(disk.rows(select));
    const wanted = texts(server.disk.rows(`${select} and ${audienceOf(table, actor.id)}`));
    for (const row of held)
      if (!wanted.has(row)) run.fail(`${name} should not hold, in ${table}, ${row}`);
    for (const row of wanted) if (!held.has(row)) run.fail(`${name} lacks, in ${table}, ${row}`);
  }
}

/** A phone at rest holds exactly its share of the office's books, and shows the same balances. */
export async function checkMirror(run: Run, server: Server, phone: Phone): Promise<void> {
  checkRows(run, server, phone);
  const ledger = server.records('ledger');
  for (const { id } of phone.disk.rows<{ id: Id }>('select id from customers order by id')) {
    const { balanceMinor, ageing } = (await phone.device!.read(queries.account(id)))!;
    const owedMinor = sumOf(ledger, (entry) => (entry.customerId === id ? entry.amountMinor : 0));
    const agedMinor = sumOf([...ageing.buckets, ageing.advanceMinor], (part) => part);
    run.expectEqual(
      `On ${phone.name}, the balance and ageing of ${id}`,
      [balanceMinor, agedMinor],
      [owedMinor, owedMinor],
    );
  }
}
