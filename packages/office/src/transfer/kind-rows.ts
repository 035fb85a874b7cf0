import {
  type Customer,
  type Id,
  type Milli,
  type Minor,
  type Offer,
  type Pack,
  type Product,
  type Scheme,
  taxPercentOn,
} from '@fob/domain';
import type { ImportField, ImportKind } from '@fob/protocol';
import type { FileView } from './view';

// Each record as the rows of its file. Exports write these, and imports compare them to see what
// changes, so whatever is exported imports back unchanged.

export type KindRow<K extends ImportKind> = Record<ImportField<K>, string>;

/** Between the names in a scheme's `price groups` cell. */
export const LIST_SEPARATOR = '|';

export function productRow(view: FileView, product: Product): KindRow<'products'> {
  const rate =
    product.taxRateId === null ? undefined : view.facts.get('taxRates', product.taxRateId);
  return {
    sku: product.sku,
    name: product.name,
    price: view.amount(product.priceMinor),
    tax: rate ? String(taxPercentOn(rate, view.today)) : '',
    barcode: product.barcode,
    category: view.name('categories', product.categoryId),
    brand: view.name('brands', product.brandId),
    unit: view.name('units', product.unitId),
    active: view.flag(product.active),
    'retail price': view.amount(product.retailMinor),
  };
}

export function customerRow(
  view: FileView,
  shop: Customer,
  openingMinor: Minor,
): KindRow<'customers'> {
  return {
    code: shop.code,
    name: shop.name,
    phone: shop.phone,
    area: shop.area,
    route: view.name('routes', shop.routeId),
    'price group': view.name('priceGroups', shop.priceGroupId),
    'opening balance': view.amount(openingMinor),
    'credit limit': view.amount(shop.creditLimitMinor),
    'credit days': String(shop.creditDays ?? ''),
    'tax registered': view.flag(shop.taxRegistered),
    'tax number': shop.taxNumber,
    active: view.flag(shop.active),
  };
}

export function priceRow(
  view: FileView,
  product: Product,
  pack: Pack | undefined,
  groupId: Id,
): KindRow<'prices'> {
  return {
    'price group': view.name('priceGroups', groupId),
    sku: product.sku,
    price: view.amount((pack ?? product).groupPrices[groupId]),
    pack: pack?.name ?? '',
  };
}

export function packRow(view: FileView, { sku }: Product, pack: Pack): KindRow<'packs'> {
  const { name, factor, priceMinor, barcode } = pack;
  return { sku, pack: name, factor: String(factor), price: view.amount(priceMinor), barcode };
}

export function stockRow(view: FileView, { sku }: Product, qtyMilli: Milli): KindRow<'stock'> {
  return { sku, quantity: view.quantity(qtyMilli) };
}

function offerCells(view: FileView, offer: Offer): Partial<KindRow<'schemes'>>[] {
  if (offer.kind === 'orderValue') {
    return offer.slabs
      .toSorted((a, b) => a.fromMinor - b.fromMinor)
      .map(({ fromMinor, percent }) => ({
        'order value': view.amount(fromMinor),
        discount: String(percent),
      }));
  }
  const sku = view.sku(offer.productId);
  if (offer.kind === 'slab') {
    return offer.slabs
      .toSorted((a, b) => a.fromMilli - b.fromMilli)
      .map(({ fromMilli, percent }) => ({
        sku,
        quantity: view.quantity(fromMilli),
        discount: String(percent),
      }));
  }
  const free = {
    'free sku': view.sku(offer.freeProductId),
    'free quantity': view.quantity(offer.freeMilli),
  };
  return [{ sku, quantity: view.quantity(offer.buyMilli), ...free }];
}

/** One row for each slab. */
export function schemeRows(view: FileView, scheme: Scheme): KindRow<'schemes'>[] {
  const groups = scheme.priceGroupIds.map((id) => view.name('priceGroups', id));
  return offerCells(view, scheme.offer).map((cells) => ({
    name: scheme.name,
    sku: '',
    quantity: '',
    'free sku': '',
    'free quantity': '',
    'order value': '',
    discount: '',
    ...cells,
    'first day': scheme.fromDay ?? '',
    'last day': scheme.toDay ?? '',
    'price groups': groups.join(` ${LIST_SEPARATOR} `),
    active: view.flag(scheme.active),
  }));
}
