import { type Company, currencyDecimals } from '@fob/domain';
import {
  type ImportField,
  type ImportKind,
  type ImportProblem,
  REQUIRED_FIELDS,
} from '@fob/protocol';
import * as cells from './cells';
import { CellFault } from './fault';
import type { Layout } from './headings';
import { Numbers } from './numbers';
import { type Sheet, type SheetRow, textOf } from './sheet';
import { TOTAL_WORDS } from './usual-headings';
import { cleanText, wordKey, wordKeys } from './words';

const { asAmount, asBarcode, asCode, asDay, asFlag, asName, asPercent, asQuantity } = cells;

const READERS = {
  products: {
    sku: asCode,
    name: asName,
    price: asAmount,
    tax: asPercent,
    barcode: asBarcode,
    category: asName,
    brand: asName,
    unit: asName,
    active: asFlag,
    'retail price': asAmount,
  },
  customers: {
    code: asCode,
    name: asName,
    phone: asCode,
    area: asName,
    route: asName,
    'price group': asName,
    'opening balance': cells.asBalance,
    'credit limit': asAmount,
    'credit days': cells.asDayCount,
    'tax registered': asFlag,
    'tax number': asCode,
    active: asFlag,
  },
  prices: { 'price group': asName, sku: asCode, price: asAmount, pack: asName },
  packs: {
    sku: asCode,
    pack: cells.asShortText,
    factor: cells.asFactor,
    price: asAmount,
    barcode: asBarcode,
  },
  schemes: {
    name: asName,
    sku: asCode,
    quantity: asQuantity,
    'free sku': asCode,
    'free quantity': asQuantity,
    'order value': asAmount,
    discount: asPercent,
    'first day': asDay,
    'last day': asDay,
    'price groups': cells.asList,
    active: asFlag,
  },
  stock: { sku: asCode, quantity: cells.asStockLevel },
} satisfies { [K in ImportKind]: Record<ImportField<K>, cells.CellReader<unknown>> };

type Values<K extends ImportKind> = {
  [F in keyof (typeof READERS)[K]]: (typeof READERS)[K][F] extends cells.CellReader<infer T>
    ? T
    : never;
};

/** A row whose cells all make sense. A field whose cell is empty, or has no column, is absent. */
export type Entry<K extends ImportKind> = { row: number } & Partial<Values<K>> &
  Pick<Values<K>, (typeof REQUIRED_FIELDS)[K][number] & keyof Values<K>>;

interface MappedColumn {
  index: number;
  heading: string;
  field: ImportField;
  required: boolean;
  read: cells.CellReader<unknown>;
}

const TOTALS = new Set(wordKeys(TOTAL_WORDS));
const ERROR_TEXT = /^#(N\/A|(DIV\/0|VALUE|REF|NUM|NULL|SPILL)!|NAME\?|#{3,})$/;

/** The word for a total, and then figures alone. Read as a shop, it would double every balance. */
function isTotalsRow({ cells: row }: SheetRow): boolean {
  const first = row.findIndex((cell) => cell !== '');
  const label = textOf(row[first]);
  if (/\d/.test(label) || !TOTALS.has(wordKey(label))) return false;
  const rest = row
    .slice(first + 1)
    .map(textOf)
    .join('');
  return rest.trim() !== '' && !/\p{L}/u.test(rest);
}

/** Turns a file's rows into entries, or into problems that name their row and column. */
export class EntryReader<K extends ImportKind> {
  private readonly columns: MappedColumn[];
  private readonly notation: cells.Notation;
  /** Separators after the last heading say nothing of how long a row must be. */
  private readonly namedWidth: number;

  constructor(
    kind: K,
    private readonly file: Sheet['text'],
    private readonly layout: Layout,
    { currency }: Pick<Company, 'currency'>,
  ) {
    const readers: Partial<Record<ImportField, cells.CellReader<unknown>>> = READERS[kind];
    const required: readonly ImportField[] = REQUIRED_FIELDS[kind];
    this.columns = layout.columns.flatMap(({ heading, field }, index) => {
      const read = field && readers[field];
      return read ? { index, heading, field, read, required: required.includes(field) } : [];
    });
    this.namedWidth = layout.columns.findLastIndex(({ heading }) => heading !== '') + 1;
    const numbers = new Numbers(currency, file?.separator === ',', () => this.numericTexts());
    this.notation = { numbers, currencyDecimals: currencyDecimals(currency) };
  }

  /** Undefined for a row that has problems, and for the headings repeated at a page break. */
  read(row: SheetRow, problems: ImportProblem[]): Entry<K> | undefined {
    const damage = this.damageOf(row);
    if (damage) return void problems.push({ ...damage, row: row.number });
    if (this.columns.every(({ index, heading }) => row.cells[index] === heading)) return undefined;
    const entry: Record<string, unknown> = { row: row.number };
    const problemsBefore = problems.length;
    for (const column of this.columns) {
      const value = this.valueOf(row, column);
      if (value instanceof CellFault)
        problems.push({ ...value, row: row.number, column: column.heading });
      else if (value !== undefined) entry[column.field] = value;
    }
    return problems.length === problemsBefore ? (entry as Entry<K>) : undefined;
  }

  private damageOf(row: SheetRow): CellFault | undefined {
    if (row.brokenQuotes) return new CellFault('broken_quotes');
    const [count, headings] = [row.cells.length, this.layout.columns.length];
    if (this.file && (count > headings || count < this.namedWidth)) {
      return new CellFault('cell_count', { cells: count, headings });
    }
    return isTotalsRow(row) ? new CellFault('totals_row') : undefined;
  }

  private valueOf(row: SheetRow, { index, required, read }: MappedColumn): unknown {
    const cell = row.cells[index];
    const text = cleanText(textOf(cell));
    // Databases write NULL for an empty cell.
    if (text === '' || text === 'NULL') return required ? new CellFault('required') : undefined;
    const type = typeof cell === 'object' ? cell.type : 'text';
    if (type === 'error' || ERROR_TEXT.test(text)) return CellFault.of('error_cell', text);
    if (this.file && text.includes('\ufffd')) {
      return new CellFault('wrong_encoding', { encoding: this.file.encoding });
    }
    return read(text, type, this.notation);
  }

  private *numericTexts(): Iterable<string> {
    for (const { index } of this.columns.filter(({ read }) => read.numeric)) {
      for (const row of this.layout.dataRows) {
        const cell = row.cells[index];
        if (typeof cell === 'string') yield cell;
      }
    }
  }
}
