import { type Customer, type Product, searchKey } from '@fob/domain';

/** What the office's search looks through, folded as the words typed will be. */
export function searchTextOf(record: Product | Customer): string {
  const words =
    'sku' in record
      ? [record.sku, record.barcode, ...record.packs.map((pack) => pack.barcode)]
      : [record.code, record.phone, record.area];
  return searchKey([record.name, ...words].join(' '));
}
