import type { Id } from '@fob/domain';
import type { FilterValue, ListName, ListRecords } from '@fob/protocol';
import type { RawBuilder } from 'kysely';
import type { Tables } from '../schema/tables';
import type { NamedTable } from './names';
import type { Condition, Reading } from './reading';

/** Turns a filter's value into SQL. Undefined says that the filter does not take such a value. */
export type Filter = (
  value: FilterValue,
  reading: Reading,
) => Condition | undefined | Promise<Condition | undefined>;

export type SortKeys = RawBuilder<unknown>[];

/** Everything that a list offers. What is not named here cannot be asked for. */
export interface List<L extends ListName> {
  table: keyof Tables;
  /** Which of the table's rows belong to the list, when not all do. */
  only?: Condition;
  filters: Record<string, Filter>;
  /**
   * The first is the list's own order, and its keys are never null. A list that grows with history
   * offers only the sorts that an index serves.
   */
  sorts: Record<string, SortKeys>;
  newestFirst?: true;
  /** The table that each reference points to. */
  names?: { [F in keyof ListRecords[L]]?: NamedTable };
  load(reading: Reading, ids: Id[]): Promise<ListRecords[L][]>;
}

export type Lists<Names extends ListName> = { [L in Names]: List<L> };
