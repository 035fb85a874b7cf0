import type { ImportFault, ImportField, ImportProblemCode } from '@fob/protocol';

const QUOTED_CHARS = 60;

/** What is wrong with a cell. Returned in place of its value. */
export class CellFault {
  constructor(
    readonly code: ImportProblemCode,
    readonly params: Record<string, string | number> = {},
  ) {}

  /** A fault whose message quotes the cell. */
  static of(code: ImportProblemCode, text: string, params: CellFault['params'] = {}): CellFault {
    const value = text.length > QUOTED_CHARS ? `${text.slice(0, QUOTED_CHARS)}…` : text;
    return new CellFault(code, { value, ...params });
  }
}

/** Abandons the planning of one row. Not an `Error`: a file may hold thousands, and none needs a stack. */
export class RowRefusal {
  constructor(
    readonly field: ImportField | null,
    readonly fault: ImportFault,
  ) {}

  static of(field: ImportField | null, ...fault: Parameters<typeof CellFault.of>): RowRefusal {
    return new RowRefusal(field, { ...CellFault.of(...fault) });
  }
}
