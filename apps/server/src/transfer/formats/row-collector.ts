import { type SheetRow, textOf, UnreadableFile } from '@fob/office';
import { IMPORT_LIMITS } from '@fob/protocol';

/** Gathers a file's rows, drops the empty ones, and stops the reader as soon as a limit is passed. */
export class RowCollector {
  readonly rows: SheetRow[] = [];
  private cellCount = 0;
  private byNumber?: Map<number, SheetRow>;

  add(row: SheetRow): void {
    if (row.cells.every((cell) => textOf(cell).trim() === '')) return;
    this.cellCount += row.cells.length;
    if (row.cells.length > IMPORT_LIMITS.columns) refuse('too_many_columns', IMPORT_LIMITS.columns);
    if (this.cellCount > IMPORT_LIMITS.cells) refuse('too_many_cells', IMPORT_LIMITS.cells);
    if (this.rows.push(row) > IMPORT_LIMITS.rows + IMPORT_LIMITS.titleRows) {
      refuse('too_many_rows', IMPORT_LIMITS.rows);
    }
  }

  /** Text merged down a column, such as a route beside its shops, is that of every row it spans. */
  fillDown(column: number, firstRow: number, lastRow: number): void {
    this.byNumber ??= new Map(this.rows.map((row) => [row.number, row]));
    const text = this.byNumber.get(firstRow)?.cells[column];
    if (typeof text !== 'string' || lastRow <= firstRow) return;
    this.cellCount += lastRow - firstRow;
    if (this.cellCount > IMPORT_LIMITS.cells) refuse('too_many_cells', IMPORT_LIMITS.cells);
    for (let number = firstRow + 1; number <= lastRow; number++) {
      const cells = this.byNumber.get(number)?.cells ?? [];
      while (cells.length < column) cells.push('');
      cells[column] = text;
    }
  }
}

export function refuse(
  code: 'too_many_columns' | 'too_many_cells' | 'too_many_rows',
  limit: number,
): never {
  throw new UnreadableFile({ code, params: { limit } });
}

export function tooLarge(
  code: 'file_too_large' | 'inflates_too_large',
  limitBytes: number,
): UnreadableFile {
  return new UnreadableFile({ code, params: { limit: limitBytes / 2 ** 20 } });
}
