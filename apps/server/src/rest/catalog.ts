import { dayOf, type Id, type Percent, type Product, taxPercentOn } from '@fob/domain';
import { selectRecords } from '@fob/office';
import { Wire } from '@fob/protocol';
import { type Static, Type } from '@sinclair/typebox';
import { sql } from 'kysely';
import type { Api, Services } from '../http/api';
import { invalidField } from '../http/problem';
import type { Amounts } from './decimals';
import {
  type Changed,
  PAGE_QUERY,
  PageOf,
  type PageRequest,
  parseCursor,
  readPage,
} from './paging';
import { withReach } from './reach';
import { parseTime, showTime } from './times';

const OptionalText = Wire.Nullable(Type.String());

const RestProduct = Type.Object({
  id: Type.String(),
  sku: Type.String(),
  barcode: OptionalText,
  name: Type.String(),
  categoryId: OptionalText,
  brandId: OptionalText,
  unitId: OptionalText,
  basePrice: Type.Number(),
  retailPrice: Wire.Nullable(Type.Number()),
  taxRateId: OptionalText,
  taxPercent: Type.Number({ description: 'The rate in force today' }),
  packs: Type.Array(
    Type.Object({
      name: Type.String(),
      factor: Type.Integer(),
      price: Type.Number(),
      barcode: OptionalText,
    }),
  ),
  active: Type.Boolean(),
  updatedAt: Type.String(),
});

const RestGroupPrice = Type.Object({
  priceGroupId: Type.String(),
  productId: Type.String(),
  price: Type.Number(),
});

const ProductQuery = Type.Object({
  ...PAGE_QUERY,
  updatedSince: Type.Optional(
    Type.String({ maxLength: 400, description: 'The cursor of an earlier list, or a time' }),
  ),
});

function sinceRequest(query: Static<typeof ProductQuery>, timeZone: string): PageRequest {
  const { updatedSince: since, cursor, limit } = query;
  if (!since) return { cursor, limit };
  if (parseCursor(since)) return { cursor: cursor || since, limit };
  // An offset's plus sign arrives as a space when it was not escaped.
  const at = parseTime(since.replace(' ', '+'), timeZone);
  if (at === undefined) {
    throw invalidField('updatedSince', 'must be a cursor or an ISO 8601 time', { status: 400 });
  }
  return { cursor, limit, where: [sql`"changedAt" >= ${at}`] };
}

function showProduct(
  product: Changed<'products'>,
  taxPercent: Percent,
  amounts: Amounts,
): Static<typeof RestProduct> {
  const { id, sku, name, categoryId, brandId, unitId, taxRateId, active } = product;
  return {
    id,
    sku,
    barcode: product.barcode || null,
    name,
    categoryId,
    brandId,
    unitId,
    basePrice: amounts.show(product.priceMinor),
    retailPrice: amounts.showOptional(product.retailMinor),
    taxRateId,
    taxPercent,
    packs: product.packs.map((pack) => ({
      name: pack.name,
      factor: pack.factor,
      price: amounts.show(pack.priceMinor),
      barcode: pack.barcode || null,
    })),
    active,
    updatedAt: showTime(product.changedAt),
  };
}

function showGroupPrices(
  { id, groupPrices }: Product,
  amounts: Amounts,
): Static<typeof RestGroupPrice>[] {
  return Object.entries(groupPrices).map(([priceGroupId, priceMinor]) => ({
    priceGroupId,
    productId: id,
    price: amounts.show(priceMinor),
  }));
}

export function catalogRoutes(app: Api, { office }: Services): void {
  const config = { access: 'user' } as const;
  const tags = ['Catalog'];

  app.get(
    '/products',
    {
      config,
      schema: {
        tags,
        summary: 'Products, inactive ones included',
        querystring: ProductQuery,
        response: { 200: PageOf(RestProduct) },
      },
    },
    ({ caller, query }) =>
      withReach(office, caller, async ({ books, company, amounts }) => {
        const page = await readPage(books, 'products', sinceRequest(query, company.timeZone));
        const today = dayOf(office.now(), company.timeZone);
        const rates = await selectRecords(books, 'taxRates');
        const percents = new Map<Id | null, Percent>(
          rates.map((rate) => [rate.id, taxPercentOn(rate, today)]),
        );
        const items = page.items.map((product) =>
          showProduct(product, percents.get(product.taxRateId) ?? 0, amounts),
        );
        return { ...page, items };
      }),
  );

  app.get(
    '/group-prices',
    {
      config,
      schema: {
        tags,
        summary: 'The prices of price groups. A page holds all those of up to `limit` products',
        querystring: Type.Object(PAGE_QUERY),
        response: { 200: PageOf(RestGroupPrice) },
      },
    },
    ({ caller, query }) =>
      withReach(office, caller, async ({ books, amounts }) => {
        const { cursor, limit } = query;
        const page = await readPage(books, 'products', {
          cursor,
          limit,
          where: [sql`"groupPrices" <> '{}'`],
        });
        return {
          ...page,
          items: page.items.flatMap((product) => showGroupPrices(product, amounts)),
        };
      }),
  );
}
