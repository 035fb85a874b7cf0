import { type Sheet, type SheetCell, type SheetRow, UnreadableFile } from '@fob/office';
import { IMPORT_LIMITS } from '@fob/protocol';
import { refuse, RowCollector } from './row-collector';
import { WorkbookParts, type XmlVisitor } from './workbook-parts';
import {
  columnIndexOf,
  type NumberStyle,
  numberStyleOf,
  numericCell,
  unescapeCellText,
} from './xlsx-values';

// The whole-workbook libraries read an error cell as empty and 17% as 0.17, and hold every sheet in
// memory. This reader streams one sheet and keeps what a cell's format says about its meaning.

/** Excel's own bound on a workbook's cell formats. */
const MAX_STYLES = 65_536;

const UNWORKED_FORMULA: SheetCell = { type: 'error', text: '#N/A' };

interface Lookups {
  sharedStrings: string[];
  styles: NumberStyle[];
  from1904: boolean;
}

/** Gathers the text of one cell or shared string, leaving out formulas and phonetic hints. */
class CellText {
  private value = '';
  private inText = false;
  private inPhonetic = false;

  mark(name: string, inside: boolean): void {
    if (name === 't' || name === 'v') this.inText = inside;
    else if (name === 'rPh') this.inPhonetic = inside;
  }

  add(text: string): void {
    if (this.inText && !this.inPhonetic) this.value += text;
  }

  take(): string {
    const text = unescapeCellText(this.value);
    this.value = '';
    return text;
  }
}

async function readSharedStrings(parts: WorkbookParts, path: string): Promise<string[]> {
  const strings: string[] = [];
  const cellText = new CellText();
  await parts.visit(path, {
    open: (name) => cellText.mark(name, true),
    text: (text) => cellText.add(text),
    close(name) {
      cellText.mark(name, false);
      if (name === 'si' && strings.push(cellText.take()) > IMPORT_LIMITS.cells) {
        refuse('too_many_cells', IMPORT_LIMITS.cells);
      }
    },
  });
  return strings;
}

async function readStyles(parts: WorkbookParts, path: string): Promise<NumberStyle[]> {
  const codes = new Map<string | undefined, string | undefined>();
  const styles: NumberStyle[] = [];
  let section = '';
  await parts.visit(path, {
    open(name, attributes) {
      if (['numFmts', 'cellXfs', 'cellStyleXfs', 'dxfs'].includes(name)) section = name;
      if (name !== 'numFmt' && name !== 'xf') return;
      if (codes.size + styles.length > 2 * MAX_STYLES) throw new Error('Too many formats');
      const { numFmtId, formatCode } = attributes();
      if (section === 'numFmts') codes.set(numFmtId, formatCode);
      if (section === 'cellXfs') styles.push(numberStyleOf(Number(numFmtId), codes.get(numFmtId)));
    },
  });
  return styles;
}

function toCell(
  text: string,
  { t: type = 'n', s: style }: Record<string, string>,
  lookups: Lookups,
): SheetCell {
  if (text === '') return '';
  if (type === 's') return lookups.sharedStrings[Number(text)] ?? { type: 'error', text: '#REF!' };
  if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
  if (type === 'e') return { type: 'error', text };
  if (type === 'd') return { type: 'date', text: text.slice(0, 10) };
  if (type !== 'n' || !Number.isFinite(Number(text))) return text;
  return numericCell(Number(text), lookups.styles[Number(style ?? 0)] ?? 'plain', lookups.from1904);
}

/** The column, first row and last row of a range such as `C2:C9`. */
function mergedRange(range: string): [number, number, number] {
  const [firstRow = 0, lastRow = 0] = (range.match(/\d+/g) ?? []).map(Number);
  return [columnIndexOf(range), firstRow, lastRow];
}

function worksheetVisitor(lookups: Lookups, collector: RowCollector): XmlVisitor {
  const cellText = new CellText();
  let row: SheetRow = { number: 0, cells: [] };
  let cellAttributes: Record<string, string> = {};
  let column = -1;
  let hasFormula = false;
  return {
    open(name, attributes) {
      if (name === 'c') {
        cellAttributes = attributes();
        column = cellAttributes.r ? columnIndexOf(cellAttributes.r) : column + 1;
      } else if (name === 'row') {
        row = { number: Number(attributes().r) || row.number + 1, cells: [] };
        column = -1;
      } else if (name === 'mergeCell') collector.fillDown(...mergedRange(attributes().ref ?? ''));
      else cellText.mark(name, true);
      if (name === 'c' || name === 'f') hasFormula = name === 'f';
    },
    text: (text) => cellText.add(text),
    close(name) {
      if (name === 'row') return collector.add(row);
      if (name !== 'c') return cellText.mark(name, false);
      const text = cellText.take();
      // A formula that was never worked out has no result, or an empty one that is not text.
      const unworked = hasFormula && text === '' && cellAttributes.t !== 'str';
      const cell = unworked ? UNWORKED_FORMULA : toCell(text, cellAttributes, lookups);
      if (cell === '') return;
      if (column >= IMPORT_LIMITS.columns) refuse('too_many_columns', IMPORT_LIMITS.columns);
      while (row.cells.length < column) row.cells.push('');
      row.cells[column] = cell;
    },
  };
}

/** The worksheets that a user sees, in the order of their tabs, and what their cells refer to. */
async function readWorkbook(
  parts: WorkbookParts,
): Promise<{ sheetPaths: string[]; lookups: Lookups }> {
  const roots = await parts.relationships('');
  const path = roots.find(({ type }) => type === 'officeDocument')?.path ?? 'xl/workbook.xml';
  const related = await parts.relationships(path);
  const sheetPaths = new Set<string>();
  const lookups: Lookups = { sharedStrings: [], styles: [], from1904: false };
  await parts.visit(path, {
    open(name, attributes) {
      if (name === 'workbookPr') lookups.from1904 = /^(1|true)$/.test(attributes().date1904 ?? '');
      if (name !== 'sheet' || /hidden/i.test(attributes().state ?? '')) return;
      const id = Object.entries(attributes()).find(([key]) => key.endsWith(':id'))?.[1];
      const sheet = related.find((part) => part.id === id && part.type === 'worksheet');
      if (sheet) sheetPaths.add(sheet.path);
    },
  });
  const strings = related.find(({ type }) => type === 'sharedStrings');
  const styles = related.find(({ type }) => type === 'styles');
  if (strings) lookups.sharedStrings = await readSharedStrings(parts, strings.path);
  if (styles) lookups.styles = await readStyles(parts, styles.path);
  return { sheetPaths: [...sheetPaths], lookups };
}

/** Reads the first sheet that `suits`, else the first that holds anything. */
export async function readXlsx(bytes: Buffer, suits: (sheet: Sheet) => boolean): Promise<Sheet> {
  try {
    const parts = await WorkbookParts.open(bytes);
    const { sheetPaths, lookups } = await readWorkbook(parts);
    let first: Sheet | undefined;
    for (const path of sheetPaths) {
      const collector = new RowCollector();
      await parts.visit(path, worksheetVisitor(lookups, collector));
      const sheet = { rows: collector.rows };
      if (suits(sheet)) return sheet;
      if (sheet.rows.length > 0) first ??= sheet;
    }
    return first ?? { rows: [] };
  } catch (error) {
    throw error instanceof UnreadableFile
      ? error
      : new UnreadableFile({ code: 'unreadable_workbook' });
  }
}
