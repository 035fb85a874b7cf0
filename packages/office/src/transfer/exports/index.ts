import type { Id } from '@fob/domain';
import type { ListFilter, ListName } from '@fob/protocol';
import type { Office } from '../../office';
import type { ExportTable } from '../export-table';
import { KIND_EXPORTS, SETUP_EXPORTS } from './catalog';
import type { Export } from './definition';
import { journal } from './journal';
import { TRADE_EXPORTS } from './trade';

export { templateOf } from './catalog';

const EXPORTS = { ...KIND_EXPORTS, ...TRADE_EXPORTS, journal, ...SETUP_EXPORTS } satisfies Record<
  Exclude<ListName, 'company' | 'logos'>,
  Export
> &
  Record<string, Export>;

export type ExportName = keyof typeof EXPORTS;
export const EXPORT_NAMES = Object.keys(EXPORTS) as ExportName[];

/** Reads the first batch at once, so that a bad filter is refused before anything is written. */
export async function openExport(
  office: Office,
  companyId: Id,
  name: ExportName,
  filter: ListFilter = {},
): Promise<ExportTable> {
  const { columns, batches } = EXPORTS[name](office, companyId, filter);
  const first = await batches.next();
  async function* all(): AsyncGenerator<string[][]> {
    if (first.done) return;
    yield first.value;
    yield* batches;
  }
  return { name, columns, batches: all() };
}
