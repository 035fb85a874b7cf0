import type { Effect, Facts, Id, Records, TableName } from '@fob/domain';
import { type Cell, type TableChanges, toCells } from '@fob/protocol';
import { PHONE_TABLES } from '../storage/schema';

/** What each row was before a command wrote it. A row that the command made has no cells. */
export type Undo = [table: TableName, id: Id, before?: Cell[]][];

function rowIdOf(effect: Effect): Id {
  return effect.op === 'put' ? effect.row.id : effect.id;
}

/** Rows to be written together. The last state given for a row is the one that is stored. */
export class RowChanges {
  private readonly tables = new Map<TableName, Map<Id, Cell[] | undefined>>();

  /** No cells remove the row. */
  set(table: TableName, id: Id, cells: Cell[] | undefined): void {
    const rows = this.tables.get(table) ?? new Map<Id, Cell[] | undefined>();
    this.tables.set(table, rows.set(id, cells));
  }

  /** Undo commands newest first, so that each row ends as it was before the oldest. */
  undo(undo: Undo): void {
    for (const [table, id, before] of [...undo].reverse()) this.set(table, id, before);
  }

  *[Symbol.iterator](): Iterator<TableChanges> {
    for (const [table, rows] of this.tables) {
      const removed = [...rows.keys()].filter((id) => rows.get(id) === undefined);
      yield { table, removed, rows: [...rows.values()].filter((cells) => cells !== undefined) };
    }
  }
}

function cellsOf(table: TableName, record: Records[TableName] | undefined): Cell[] | undefined {
  return record && toCells(table, record);
}

/**
 * Adds a command's effects to `changes` and to `facts`, and returns how to take them back.
 * `allNew` spares looking up rows that cannot exist yet.
 */
export async function recordEffects(
  effects: readonly Effect[],
  facts: Facts,
  changes: RowChanges,
  { allNew }: { allNew: boolean },
): Promise<Undo> {
  const undo: Undo = [];
  for (const effect of effects) {
    const { table } = effect;
    if (!PHONE_TABLES.includes(table)) continue;
    const id = rowIdOf(effect);
    const before = allNew ? undefined : await facts.run(() => facts.get(table, id));
    if (effect.op !== 'put' && !before) continue;
    undo.push(before ? [table, id, toCells(table, before)] : [table, id]);
    facts.apply([effect]);
    changes.set(table, id, cellsOf(table, facts.get(table, id)));
  }
  return undo;
}
