import {
  caselessKey,
  LIMITS,
  type Pack,
  type Product,
  RECORD_DEFAULTS,
  unscaleNumber,
  withGroupPrice,
} from '@fob/domain';
import type { ImportField } from '@fob/protocol';
import type { Entry } from '../entries';
import { RowRefusal } from '../fault';
import { packRow, priceRow, productRow, stockRow } from '../kind-rows';
import { nameKey } from '../names';
import type { Plan } from '../plan';

/** For a file this long, reading the whole catalog costs less than looking each sku up. */
const WHOLE_CATALOG_FROM_ROWS = 20_000;

export async function loadProducts(plan: Plan, skus: string[]): Promise<void> {
  if (skus.length >= WHOLE_CATALOG_FROM_ROWS)
    await plan.facts.run((facts) => facts.all('products'));
  else await plan.facts.load([{ table: 'products', field: 'sku', values: skus }]);
}

export function productOf(plan: Plan, field: ImportField, sku: string): Product {
  const [product] = plan.facts.where('products', 'sku', sku);
  if (!product) throw RowRefusal.of(field, 'unknown_product', sku);
  return plan.latest(product);
}

function packOf({ packs }: Product, name: string): Pack | undefined {
  const exact = packs.find((pack) => pack.name === name);
  return exact ?? packs.find((pack) => nameKey(pack.name) === nameKey(name));
}

function withEntry(
  { names }: Plan,
  base: Omit<Product, 'id'>,
  id: string,
  entry: Entry<'products'>,
): Product {
  const percent = entry.tax === undefined ? undefined : unscaleNumber(entry.tax, 3);
  return {
    id,
    sku: base.sku || entry.sku,
    name: entry.name,
    barcode: entry.barcode ?? base.barcode,
    categoryId: names.idOf('categories', entry.category, base.categoryId),
    brandId: names.idOf('brands', entry.brand, base.brandId),
    unitId: names.idOf('units', entry.unit, base.unitId),
    taxRateId: names.taxRateId(percent, base.taxRateId),
    priceMinor: entry.price,
    retailMinor: entry['retail price'] ?? base.retailMinor,
    groupPrices: base.groupPrices,
    packs: base.packs,
    active: entry.active ?? base.active,
  };
}

export async function planProducts(plan: Plan, entries: Entry<'products'>[]): Promise<void> {
  await loadProducts(
    plan,
    entries.map(({ sku }) => sku),
  );
  plan.each(entries, (entry) => {
    plan.claim(caselessKey(entry.sku), entry.row, 'sku', entry.sku);
    const [stored] = plan.facts.where('products', 'sku', entry.sku);
    const product = withEntry(
      plan,
      stored ?? RECORD_DEFAULTS.products,
      stored?.id ?? plan.newId(),
      entry,
    );
    return {
      label: product.name,
      before: stored && productRow(plan.view, stored),
      after: () => productRow(plan.view, product),
      save: () => plan.save('products', product),
    };
  });
}

export async function planPrices(plan: Plan, entries: Entry<'prices'>[]): Promise<void> {
  await loadProducts(
    plan,
    entries.map(({ sku }) => sku),
  );
  plan.each(entries, (entry) => {
    const product = productOf(plan, 'sku', entry.sku);
    const pack = entry.pack === undefined ? undefined : packOf(product, entry.pack);
    if (entry.pack !== undefined && !pack) throw RowRefusal.of('pack', 'unknown_pack', entry.pack);
    const priceGroupId = plan.names.idNamed('priceGroups', entry['price group']);
    const key = `${product.id} ${priceGroupId} ${pack?.name ?? ''}`;
    plan.claim(key, entry.row, 'sku', `${entry['price group']}, ${entry.sku}`);
    const before = priceRow(plan.view, product, pack, priceGroupId);
    const cell = { pack: pack?.name, priceGroupId, priceMinor: entry.price };
    return {
      label: product.name,
      before: before.price === '' ? undefined : before,
      after: () => ({ ...before, price: plan.view.amount(entry.price) }),
      save: () => plan.save('products', withGroupPrice(product, cell)),
    };
  });
}

export async function planPacks(plan: Plan, entries: Entry<'packs'>[]): Promise<void> {
  await loadProducts(
    plan,
    entries.map(({ sku }) => sku),
  );
  plan.each(entries, (entry) => {
    const product = productOf(plan, 'sku', entry.sku);
    plan.claim(
      `${product.id} ${nameKey(entry.pack)}`,
      entry.row,
      'pack',
      `${entry.sku}, ${entry.pack}`,
    );
    const stored = packOf(product, entry.pack);
    if (!stored && product.packs.length >= LIMITS.packsPerProduct) {
      throw new RowRefusal('pack', { code: 'too_many', params: { limit: LIMITS.packsPerProduct } });
    }
    const base = stored ?? { name: entry.pack, barcode: '', groupPrices: {} };
    const pack = {
      ...base,
      factor: entry.factor,
      priceMinor: entry.price,
      barcode: entry.barcode ?? base.barcode,
    };
    const packs = stored
      ? product.packs.map((old) => (old === stored ? pack : old))
      : [...product.packs, pack];
    return {
      label: product.name,
      before: stored && packRow(plan.view, product, stored),
      after: () => packRow(plan.view, product, pack),
      save: () => plan.save('products', { ...product, packs }),
    };
  });
}

/** Each row is a count, not a receipt, so that importing it twice does not double the stock. */
export async function planStock(plan: Plan, entries: Entry<'stock'>[]): Promise<void> {
  const { facts, view } = plan;
  await loadProducts(
    plan,
    entries.map(({ sku }) => sku),
  );
  const ids = entries.flatMap(({ sku }) => facts.where('products', 'sku', sku).map(({ id }) => id));
  await facts.load([{ table: 'stockLevels', field: 'id', values: ids }]);
  plan.each(entries, ({ row, sku, quantity: qtyMilli }) => {
    const product = productOf(plan, 'sku', sku);
    plan.claim(product.id, row, 'sku', sku);
    return {
      label: product.name,
      before: stockRow(view, product, facts.get('stockLevels', product.id)?.qtyMilli ?? 0),
      after: () => stockRow(view, product, qtyMilli),
      save(): void {
        const range = { min: 0, max: view.quantity(LIMITS.qtyMilli) };
        if (qtyMilli < 0)
          throw RowRefusal.of('quantity', 'out_of_range', view.quantity(qtyMilli), range);
        plan.post('stock.record', { kind: 'count', lines: [{ productId: product.id, qtyMilli }] });
      },
    };
  });
}
