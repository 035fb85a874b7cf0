import type { DocumentSetting, ProductNames } from '@fob/documents';
import type { BalanceChange, Bill, Id, ShopRecord, Statement } from '@fob/domain';
import type { DayRange } from '@fob/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, locale, readAll, readRow, useWorkplace } from '../kit';
import { readProducts } from './products';

export function readStatement(customerId: Id, range: DayRange): Promise<Statement> {
  return api.get(`/customers/${encodeURIComponent(customerId)}/statement`, { ...range });
}

/** The shop's balance before and after one of its entries. */
export async function readBalanceAround(
  { customerId, day }: ShopRecord,
  entryId: Id,
): Promise<BalanceChange | undefined> {
  const { lines } = await readStatement(customerId, { from: day, to: day });
  const line = lines.find(({ entry }) => entry.id === entryId);
  return (
    line && {
      previousMinor: line.balanceMinor - line.entry.amountMinor,
      newMinor: line.balanceMinor,
    }
  );
}

export async function readProductNames({ lines }: Bill): Promise<ProductNames> {
  const [products, units] = await Promise.all([
    readProducts(lines.map((line) => line.productId)),
    readAll('units'),
  ]);
  return (id) => {
    const product = products.get(id);
    const unit = units.find((each) => each.id === product?.unitId);
    return product && { name: product.name, unit: unit?.symbol ?? '' };
  };
}

/** Who issues a document, and to whom. */
export type ReadParties = (customerId: Id) => Promise<DocumentSetting>;

/** Loads what a page with a document shows. */
export function useDocumentData<Data>(
  key: unknown[],
  read: (parties: ReadParties) => Promise<Data>,
): UseQueryResult<Data> {
  const { company, logoUrl } = useWorkplace();
  const parties: ReadParties = async (customerId) => ({
    locale,
    company,
    logo: logoUrl ?? undefined,
    customer: await readRow('customers', customerId),
  });
  return useQuery({ queryKey: ['document', ...key], queryFn: () => read(parties) });
}
