import type { Facts } from '../facts';
import type { Records, TableName } from '../records';
import type { Id } from '../units';
import type { Context, Effect } from './command';

/** The fields that a phone may go on using offline after the office has changed them. */
const TERMS: { [T in TableName]?: (keyof Records[T])[] } = {
  company: ['pricesIncludeTax', 'taxRounding', 'furtherTaxPercent'],
  routes: ['userIds'],
  taxRates: ['percent', 'changes'],
  products: ['priceMinor', 'retailMinor', 'groupPrices', 'packs', 'taxRateId'],
  schemes: ['offer', 'fromDay', 'toDay', 'priceGroupIds', 'active'],
  customers: ['routeId', 'priceGroupId', 'taxRegistered'],
};

export function formerSubject(table: TableName, id: Id): string {
  return `${table}:${id}`;
}

/** Keeps a record that is about to change, or to go (`after` is null), if its terms do. */
export function keepFormer<T extends TableName>(
  commandId: Id,
  table: T,
  before: Records[T],
  after: Partial<Records[T]> | null,
  { origin }: Pick<Context, 'origin'>,
): Effect[] {
  const changes = (field: keyof Records[T]): boolean =>
    after === null ||
    (after[field] !== undefined && JSON.stringify(after[field]) !== JSON.stringify(before[field]));
  const terms = (TERMS[table] ?? []) as (keyof Records[T])[];
  if (origin === 'phone' || !terms.some(changes)) return [];
  const subject = formerSubject(table, before.id);
  const row = { id: `${commandId}:${before.id}`, subject, record: before };
  return [{ op: 'put', table: 'formerRecords', row }];
}

/** Whether a record passes the test now, or ever did. The past is read only when it has to be. */
export function everWas<T extends TableName>(
  facts: Facts,
  table: T,
  id: Id,
  test: (record: Records[T]) => boolean,
): boolean {
  const current = facts.get(table, id);
  if (current && test(current)) return true;
  return facts
    .where('formerRecords', 'subject', formerSubject(table, id))
    .some(({ record }) => test(record as Records[T]));
}
