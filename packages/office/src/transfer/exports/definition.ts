import type { EpochMs, Id, Milli, Minor, Need, TableName } from '@fob/domain';
import type { ListFilter, ListName, ListRow } from '@fob/protocol';
import { factsOf, readBooks } from '../../books/books';
import { streamList } from '../../lists';
import type { Office } from '../../office';
import type { ExportColumn, ExportType } from '../export-table';
import { FileView } from '../view';

export type Export = (
  office: Office,
  companyId: Id,
  filter: ListFilter,
) => { columns: ExportColumn[]; batches: AsyncGenerator<string[][]> };

export interface Column<R> extends ExportColumn {
  value(row: R, view: FileView): string;
}

/** The table that each kind of reference points to. */
const REFERENCES: [field: string, table: TableName][] = [
  ['customerId', 'customers'],
  ['userId', 'users'],
  ['productId', 'products'],
  ['routeId', 'routes'],
  ['priceGroupId', 'priceGroups'],
  ['categoryId', 'categories'],
  ['brandId', 'brands'],
  ['unitId', 'units'],
  ['taxRateId', 'taxRates'],
];

/** Loads at once whatever these rows point to. */
export function referencesOf(rows: object[]): Need[] {
  return REFERENCES.map(([field, table]) => ({
    table,
    field: 'id',
    values: rows
      .map((row): unknown => Reflect.get(row, field))
      .filter((id) => typeof id === 'string'),
  }));
}

/** Spells one batch. What `needs` misses is loaded when a row reads it. */
export function spell<R>(
  office: Office,
  companyId: Id,
  batch: { rows: R[]; needs: Need[] },
  cellsOf: (row: R, view: FileView) => string[][],
): Promise<string[][]> {
  return readBooks(office, companyId, async (books) => {
    const facts = factsOf(books);
    await facts.load(batch.needs);
    const view = await facts.run(() => new FileView(facts, office.now()));
    const spelled: string[][] = [];
    for (const row of batch.rows) spelled.push(...(await facts.run(() => cellsOf(row, view))));
    return spelled;
  });
}

/** An export with any number of rows for each row of a list. */
export function expandList<L extends ListName, R>(
  list: L,
  expand: (row: ListRow<L>, view: FileView) => R[],
  columns: NoInfer<Column<R>>[],
  needs: (rows: ListRow<L>[]) => Need[] = referencesOf,
): Export {
  const cellsOf = (row: ListRow<L>, view: FileView): string[][] =>
    expand(row, view).map((part) => columns.map((column) => column.value(part, view)));
  async function* batches(
    office: Office,
    companyId: Id,
    filter: ListFilter,
  ): AsyncGenerator<string[][]> {
    for await (const rows of streamList(office, companyId, list, filter)) {
      yield await spell(office, companyId, { rows, needs: needs(rows) }, cellsOf);
    }
  }
  return (...query) => ({ columns, batches: batches(...query) });
}

export function fromList<L extends ListName>(list: L, columns: Column<ListRow<L>>[]): Export {
  return expandList(list, (row) => [row], [idColumn(), ...columns]);
}

type ColumnOf<V> = <R>(
  heading: string,
  pick: (row: R, view: FileView) => V | null | undefined,
) => Column<R>;

function columnOf<V>(
  type: ExportType,
  spellValue: (value: V, view: FileView) => string,
): ColumnOf<V> {
  return (heading, pick) => ({
    heading,
    type,
    value(row, view) {
      const value = pick(row, view);
      return value === null || value === undefined ? '' : spellValue(value, view);
    },
  });
}

export const text = columnOf<string>('text', (value) => value);
export const day = columnOf<string>('day', (value) => value);
export const number = columnOf<number>('number', String);
export const amount = columnOf<Minor>('amount', (value, view) => view.amount(value));
export const quantity = columnOf<Milli>('number', (value, view) => view.quantity(value));
export const time = columnOf<EpochMs>('time', (value, view) => view.time(value));
export const flag = columnOf<boolean>('flag', (value, view) => view.flag(value));

export function idColumn<R extends { id: Id }>(): Column<R> {
  return { heading: 'id', type: 'text', jsonOnly: true, value: (row) => row.id };
}

export function userColumn<R extends { userId: Id }>(): Column<R> {
  return text('user', (row, view) => view.name('users', row.userId));
}

export function shopColumns<R extends { customerId: Id | null }>(): Column<R>[] {
  return [
    text(
      'customer code',
      ({ customerId }, { facts }) => customerId && facts.get('customers', customerId)?.code,
    ),
    text('customer', (row, view) => view.name('customers', row.customerId)),
  ];
}

export function productColumns<R extends { productId: Id }>(): Column<R>[] {
  return [
    text('sku', (row, view) => view.sku(row.productId)),
    text('product', (row, view) => view.name('products', row.productId)),
  ];
}
