import { type Day, dayOf, type Id, openingId, type Visit } from '@fob/domain';
import { among, balancesOf, type Books, Reading, selectRecords } from '@fob/office';
import { Wire } from '@fob/protocol';
import { type Static, Type } from '@sinclair/typebox';
import { sql } from 'kysely';
import { type Page, type PageRequest, readPage } from './paging';
import type { Reach } from './reach';
import { showTime } from './times';

const OptionalText = Wire.Nullable(Type.String());

export const VisitStatus = Wire.OneOf(['pending', 'visited', 'skipped']);

export const RestCustomer = Type.Object({
  id: Type.String(),
  code: OptionalText,
  name: Type.String(),
  phone: OptionalText,
  area: OptionalText,
  routeId: OptionalText,
  priceGroupId: OptionalText,
  openingBalance: Type.Number(),
  balance: Type.Number({ description: 'Positive when the customer owes' }),
  creditLimit: Wire.Nullable(Type.Number()),
  creditDays: Wire.Nullable(Type.Integer()),
  taxRegistered: Type.Boolean(),
  taxNumber: OptionalText,
  visitStatus: VisitStatus,
  skipReason: OptionalText,
  createdOffline: Type.Boolean(),
  active: Type.Boolean(),
  updatedAt: Type.String(),
});

export type RestCustomer = Static<typeof RestCustomer>;

async function lastVisits(books: Books, shopIds: Id[], day: Day): Promise<Map<Id, Visit>> {
  const atShops = among(books.engine, 'customerId', shopIds);
  const visits = await selectRecords(books, 'visits', sql`${atShops} and "day" = ${day}`);
  return new Map(visits.sort((a, b) => a.at - b.at).map((visit) => [visit.customerId, visit]));
}

export async function readCustomers(
  { books, company, amounts }: Reach,
  request: PageRequest,
  now: number,
): Promise<Page<RestCustomer>> {
  const page = await readPage(books, 'customers', request);
  const ids = page.items.map(({ id }) => id);
  const balances = await balancesOf(new Reading(books.engine, books.db, company.id), ids);
  const visits = await lastVisits(books, ids, dayOf(now, company.timeZone));
  const entries = await selectRecords(
    books,
    'ledger',
    among(books.engine, 'id', ids.map(openingId)),
  );
  const openings = new Map(entries.map((entry) => [entry.customerId, entry.amountMinor]));
  const items = page.items.map((shop): RestCustomer => {
    const { id, name, routeId, priceGroupId, creditDays, taxRegistered, createdOffline } = shop;
    return {
      id,
      code: shop.code || null,
      name,
      phone: shop.phone || null,
      area: shop.area || null,
      routeId,
      priceGroupId,
      openingBalance: amounts.show(openings.get(id) ?? 0),
      balance: amounts.show(balances.get(id) ?? 0),
      creditLimit: amounts.showOptional(shop.creditLimitMinor),
      creditDays,
      taxRegistered,
      taxNumber: shop.taxNumber || null,
      visitStatus: visits.get(id)?.status ?? 'pending',
      skipReason: visits.get(id)?.reason || null,
      createdOffline,
      active: shop.active,
      updatedAt: showTime(shop.changedAt),
    };
  });
  return { ...page, items };
}
