import { type Milli, type Minor, mulDiv, ONE, sumOf } from '@fob/domain';
import type { StockReport } from '@fob/protocol';
import { sql } from 'kysely';
import { IN_STOCK } from '../lists/catalog-lists';
import type { Reading } from '../lists/reading';

export async function stockReport(reading: Reading): Promise<StockReport> {
  const [counts] = await reading.select<{ productCount: number; stocked: number }>(
    sql`select count(*) as "productCount", count(case when ${IN_STOCK} then 1 end) as "stocked"
      ${reading.from('products', sql`"active" = 1`)}`,
  );
  const shelf = await reading.select<{ qtyMilli: Milli; priceMinor: Minor }>(
    sql`select "qtyMilli", "priceMinor" from "stockLevels" join "products" using ("companyId", "id")
      where "companyId" = ${reading.companyId} and "qtyMilli" > 0`,
  );
  const { productCount = 0, stocked = 0 } = counts ?? {};
  return {
    productCount,
    outOfStockCount: productCount - stocked,
    valueMinor: sumOf(shelf, ({ qtyMilli, priceMinor }) => mulDiv(qtyMilli, priceMinor, ONE)),
  };
}
