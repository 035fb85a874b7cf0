import { addDays, barcodeKey, type Id, type Milli, type Order, type PriceBook } from '@fob/domain';
import { type Product, schemesOnOffer } from '@fob/domain';
import { sql } from 'kysely';
import { NO_PACK } from '../storage/product-index';
import { findRecord, recordsById, recordsOf, selectRecords } from '../storage/records';
import { findProducts, type ProductSearch } from './product-search';
import type { Reading } from './query';

export interface CatalogProduct {
  product: Product;
  /** Its unit's symbol, or empty. */
  unit: string;
  /** The last level that the office sent. Null when the company does not track stock. */
  stockMilli: Milli | null;
}

export interface BarcodeMatch extends CatalogProduct {
  /** Set when the code is that of a pack. */
  pack?: string;
}

export interface CartPrices {
  /** For domain's `quoteCart`, `itemFor` and `bookingOf`. */
  book: PriceBook;
  /** The products asked for, inactive ones too, and those that the shop's schemes give away. */
  products: Map<Id, CatalogProduct>;
}

const BARCODE_MATCHES = 50;
const USUAL_DAYS = 90;
const USUAL_ORDERS = 12;
const USUAL_PRODUCTS = 50;
const STANDING = `state in ('open', 'billed')`;

async function describe({ db, company }: Reading, found: Product[]): Promise<CatalogProduct[]> {
  if (found.length === 0) return [];
  const { trackStock } = await company();
  const units = await recordsById(
    db,
    'units',
    found.map(({ unitId }) => unitId),
  );
  const stock = await recordsById(db, 'stockLevels', trackStock ? found.map(({ id }) => id) : []);
  return found.map((product) => ({
    product,
    unit: units.get(product.unitId ?? '')?.symbol ?? '',
    stockMilli: trackStock ? (stock.get(product.id)?.qtyMilli ?? 0) : null,
  }));
}

export async function products(reading: Reading, search: ProductSearch): Promise<CatalogProduct[]> {
  return describe(reading, recordsOf('products', await findProducts(reading.db, search)));
}

export async function productsById(
  reading: Reading,
  ids: readonly Id[],
): Promise<Map<Id, CatalogProduct>> {
  const found = await describe(reading, [
    ...(await recordsById(reading.db, 'products', ids)).values(),
  ]);
  return new Map(found.map((item) => [item.product.id, item]));
}

/** The active products and packs that have this code. Suppliers do reuse one, so there may be several. */
export async function barcode(reading: Reading, code: string): Promise<BarcodeMatch[]> {
  const rows = await reading.db
    .selectFrom('barcodes')
    .innerJoin('products', 'products.id', 'barcodes.productId')
    .selectAll('products')
    .select('pack')
    .where('key', '=', barcodeKey(code))
    .where('active', '=', 1)
    .orderBy('products.name')
    .orderBy('pack')
    .limit(BARCODE_MATCHES)
    .execute();
  const matches = await describe(reading, recordsOf('products', rows));
  return matches.map((match, index) => {
    const pack = rows[index]?.pack;
    return pack === NO_PACK ? match : { ...match, pack };
  });
}

/** What the shop's recent orders hold, most often bought first. */
export async function usualProducts(reading: Reading, customerId: Id): Promise<CatalogProduct[]> {
  const { rows } = await sql<{ id: Id }>`
    select line.value ->> 'productId' as id
    from (
      select at, lines from orders
      where customerId = ${customerId} and day >= ${addDays(await reading.today(), -USUAL_DAYS)} and ${sql.raw(STANDING)}
      order by at desc limit ${USUAL_ORDERS}) as recent, json_each(recent.lines) as line
    where line.value ->> 'free' is null
    group by 1 order by count(distinct at) desc, max(at) desc, min(line.key)
    limit ${USUAL_PRODUCTS}`.execute(reading.db);
  const found = await productsById(
    reading,
    rows.map(({ id }) => id),
  );
  return rows.flatMap(({ id }) => found.get(id) ?? []).filter(({ product }) => product.active);
}

/** The shop's newest order that still stands. Domain's `cartEntriesOf` makes a cart of it. */
export async function lastOrder({ db }: Reading, customerId: Id): Promise<Order | null> {
  const newest = `customerId = ? and ${STANDING} order by at desc, number desc limit 1`;
  return (await selectRecords(db, 'orders', newest, customerId))[0] ?? null;
}

/** All that prices a cart of these products for this shop today. Null if the shop has gone. */
export async function cartPrices(
  reading: Reading,
  customerId: Id,
  productIds: readonly Id[],
): Promise<CartPrices | null> {
  const { db } = reading;
  const customer = await findRecord(db, 'customers', customerId);
  if (!customer) return null;
  const book: PriceBook = {
    company: await reading.company(),
    customer,
    day: await reading.today(),
    taxRates: await selectRecords(db, 'taxRates'),
    schemes: await selectRecords(db, 'schemes', 'active = 1'),
  };
  const gifts = schemesOnOffer(book).flatMap(({ offer }) =>
    offer.kind === 'free' ? [offer.freeProductId] : [],
  );
  return { book, products: await productsById(reading, [...productIds, ...gifts]) };
}
