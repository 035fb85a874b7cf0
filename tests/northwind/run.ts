// Usage: npm run -s test:northwind -- DIR
// DIR holds the CSV files of Microsoft's Northwind sample, which are not kept in this repository.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { queries } from '@fob/device';
import { type Id, ONE, sumOf } from '@fob/domain';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { HttpPhone } from '../support/http-phone';
import { DEMO, runCli, startServer, type TestServer } from '../support/server';

/** Worked out apart from this program, with exact decimals and 17% rounded half up on each line. */
const EXPECTED = {
  orders: 830,
  lines: 2155,
  shopsInDebt: 89,
  subtotalMinor: 144_936_731,
  totalMinor: 169_576_094,
  balanceMinor: 169_576_094,
};
const BOOKER = { email: 'booker@northwind.example', password: DEMO.password };

type Row = Record<string, string>;

const folder = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
if (!existsSync(join(folder, 'order-details.csv'))) {
  console.error(`No Northwind files in ${folder}. Usage: npm run -s test:northwind -- DIR`);
  process.exit(1);
}

function rowsOf(name: string): Row[] {
  const text = readFileSync(join(folder, name), 'utf8');
  return Papa.parse<Row>(text, { header: true, skipEmptyLines: true }).data;
}

async function savedOtherwise(rows: Row[]): Promise<(string | Buffer)[]> {
  const table = [
    Object.keys(rows[0]!).map((heading) => heading.toUpperCase()),
    ...rows.map((row) => Object.values(row)),
  ];
  const withPrices = <T>(spell: (price: string) => T) =>
    table.map((cells) => cells.map((cell) => (/^\d+\.\d\d$/.test(cell) ? spell(cell) : cell)));
  const inArabic = (price: string) =>
    price.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!).replace('.', '٫');
  return [
    `Northwind Traders\n\n${Papa.unparse(
      withPrices((price) => price.replace('.', ',')),
      { delimiter: ';', newline: '\n' },
    )}`,
    Buffer.from(`\uFEFF${Papa.unparse(withPrices(inArabic), { delimiter: '\t' })}`, 'utf16le'),
    await writeWorkbook(withPrices(Number)).toBuffer(),
  ];
}

class Company {
  constructor(
    readonly server: TestServer,
    readonly id: string,
  ) {}

  /** Imports one of the files with further columns. Saved in any other way, it then changes nothing. */
  async import(kind: string, columns: Row): Promise<void> {
    const rows = rowsOf(`${kind}.csv`).map((row) => ({ ...row, ...columns }));
    const run = (content: string | Buffer): Promise<string> => {
      const file = join(this.server.env.DATA_DIR!, kind);
      writeFileSync(file, content);
      return this.server.cli('import', kind, file, '--company', this.id);
    };
    assert.match(await run(Papa.unparse(rows)), new RegExp(`${rows.length} added, 0 changed`));
    for (const content of await savedOtherwise(rows)) {
      assert.match(await run(content), new RegExp(`0 added, 0 changed, ${rows.length} unchanged`));
    }
  }

  async export<T = Row>(kind: string): Promise<T[]> {
    return JSON.parse(
      await this.server.cli('export', kind, '--company', this.id, '--format', 'json'),
    );
  }

  async idsBy(kind: string, key: string): Promise<Map<string, Id>> {
    return new Map((await this.export(kind)).map((row) => [row[key]!, row.id!]));
  }
}

async function refuseUnquotedCommas(company: Company): Promise<void> {
  const file = join(folder, 'customers-unquoted-commas.csv');
  const damaged = rowsOf('customers.csv').flatMap((row, index) =>
    Object.values(row).join('').includes(',') ? index + 2 : [],
  );
  const { code, stderr } = await runCli(
    ['import', 'customers', file, '--company', company.id],
    company.server.env,
  );
  assert.equal(code, 1);
  assert.equal(damaged.length, 24);
  assert.deepEqual(
    [...stderr.matchAll(/^row (\d+): The row has 12 cells/gm)].map(([, row]) => Number(row)),
    damaged,
  );
  assert.deepEqual(await company.export('customers'), []);
  console.log('customers-unquoted-commas.csv: 24 rows named, nothing imported');
}

async function hireBooker(company: Company, admin: string): Promise<void> {
  const office = await company.server.apiAs(admin);
  await office.save('users', 'booker', { name: 'Booker', email: BOOKER.email, role: 'booker' });
  await office.ok('PUT', '/users/booker/password', { password: BOOKER.password });
  const routeId = (await company.idsBy('routes', 'name')).get('World')!;
  await office.save('routes', routeId, { userIds: ['booker'] });
}

async function bookOffline(
  phone: HttpPhone,
  productIds: Map<string, Id>,
  shopIds: Map<string, Id>,
): Promise<Id[]> {
  phone.network = () => Promise.reject(new TypeError('Network request failed'));
  const details = rowsOf('order-details.csv');
  const orderIds: Id[] = [];
  for (const { orderID, customerID } of rowsOf('orders.csv')) {
    const cart = details
      .filter((line) => line.orderID === orderID)
      .map((line) => ({
        productId: productIds.get(line.productID!)!,
        qtyMilli: Number(line.quantity) * ONE,
      }));
    orderIds.push(await phone.book(shopIds.get(customerID!)!, cart));
  }
  assert.equal((await phone.device.sync.now()).pending, EXPECTED.orders);
  return orderIds;
}

/** Every third reply is lost after the server has acted on its request, the very first included. */
async function reconnect(phone: HttpPhone): Promise<{ requests: number; dropped: number }> {
  const counts = { requests: 0, dropped: 0 };
  phone.network = async (url, request) => {
    const response = await fetch(url, request);
    if (counts.requests++ % 3 !== 0) return response;
    await response.text();
    counts.dropped++;
    throw new TypeError('Network request failed');
  };
  while ((await phone.device.sync.now()).badge !== 'synced') {
    assert.ok(counts.requests < 100, 'The queue does not drain');
  }
  return counts;
}

async function onPhone(
  { device }: HttpPhone,
  orderIds: Id[],
  shopIds: Id[],
): Promise<typeof EXPECTED> {
  const orders = await Promise.all(
    orderIds.map(async (id) => (await device.read(queries.order(id)))!.order),
  );
  const balances = await Promise.all(
    shopIds.map(async (id) => (await device.read(queries.account(id)))!.balanceMinor),
  );
  return {
    orders: orders.filter(({ state }) => state === 'billed').length,
    lines: sumOf(orders, ({ lines }) => lines.length),
    shopsInDebt: balances.filter((balance) => balance !== 0).length,
    subtotalMinor: sumOf(orders, (order) => order.subtotalMinor),
    totalMinor: sumOf(orders, (order) => order.totalMinor),
    balanceMinor: sumOf(balances, (balance) => balance),
  };
}

async function inOffice(company: Company): Promise<typeof EXPECTED> {
  type Figures = Record<string, number>;
  const [orders, shops] = [
    await company.export<Figures>('orders'),
    await company.export<Figures>('customers'),
  ];
  const minorSum = (rows: Figures[], key: string) =>
    sumOf(rows, (row) => Math.round(row[key]! * 100));
  return {
    orders: orders.length,
    lines: (await company.export('orderLines')).length,
    shopsInDebt: shops.filter((shop) => shop['current balance'] !== 0).length,
    subtotalMinor: minorSum(orders, 'subtotal'),
    totalMinor: minorSum(orders, 'total'),
    balanceMinor: minorSum(shops, 'current balance'),
  };
}

async function timed<T>(work: Promise<T>): Promise<[T, string]> {
  const started = performance.now();
  return [await work, `${((performance.now() - started) / 1000).toFixed(2)} s`];
}

async function run(server: TestServer): Promise<void> {
  const { companyId, admin } = await server.createCompany();
  const company = new Company(server, companyId);
  await refuseUnquotedCommas(company);
  await company.import('products', { tax: '17' });
  await company.import('customers', { route: 'World' });
  await hireBooker(company, admin);
  const [productIds, shopIds] = [
    await company.idsBy('products', 'sku'),
    await company.idsBy('customers', 'code'),
  ];

  const phone = await HttpPhone.signIn(server.url, BOOKER, join(server.env.DATA_DIR!, 'phone.db'));
  const [orderIds, bookingTime] = await timed(bookOffline(phone, productIds, shopIds));
  console.log(`Booked ${orderIds.length} orders offline in ${bookingTime}`);
  assert.deepEqual(await onPhone(phone, orderIds, [...shopIds.values()]), EXPECTED);

  const [{ requests, dropped }, syncTime] = await timed(reconnect(phone));
  console.log(
    `Synced in ${syncTime} and ${requests} requests, ${dropped} of whose replies were dropped`,
  );
  assert.deepEqual(await onPhone(phone, orderIds, [...shopIds.values()]), EXPECTED);
  assert.deepEqual(await inOffice(company), EXPECTED);
  assert.deepEqual(await company.export('reviews'), []);
  await server.cli('verify');
  await phone.device.close();
  console.log(`Phone and office agree with the expected totals: ${JSON.stringify(EXPECTED)}`);
}

const server = await startServer({ data: 'empty' });
await run(server).finally(() => server.close());
