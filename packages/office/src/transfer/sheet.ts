import type { ImportFault } from '@fob/protocol';

/** Text, or a workbook's cell whose type says more than its text. */
export type SheetCell =
  | string
  /** `text` is in plain notation with a dot, whatever the workbook's language. */
  | { type: 'number'; text: string }
  /** `text` is `YYYY-MM-DD`. */
  | { type: 'date'; text: string }
  | { type: 'error'; text: string };

export interface SheetRow {
  /** As a spreadsheet counts, from 1. */
  number: number;
  cells: SheetCell[];
  brokenQuotes?: true;
}

/** The rows of a file that hold anything. */
export interface Sheet {
  rows: SheetRow[];
  /** Absent for a workbook, whose cells cannot slip out of their columns. */
  text?: { separator: string; encoding: string };
}

export function textOf(cell: SheetCell | undefined): string {
  return typeof cell === 'object' ? cell.text : (cell ?? '');
}

/** The file as a whole cannot be read. */
export class UnreadableFile extends Error {
  constructor(readonly fault: ImportFault) {
    super(`The file cannot be imported: ${fault.code}`);
    this.name = 'UnreadableFile';
  }
}
