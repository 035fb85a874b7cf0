import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { ExportColumn, ExportTable } from '@fob/office';
import yazl from 'yazl';
import { columnLetters, escapeCellText, serialOf } from './xlsx-values';

/** Excel's last row. A longer export goes on in a further sheet. */
const ROWS_PER_SHEET = 1_048_576;

const PROLOG = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Positions in `STYLES`' cellXfs. Text columns are formatted as text, so typed codes keep zeros. */
const STYLE = { number: 0, heading: 1, text: 2, flag: 2, amount: 3, day: 4, time: 5 } as const;

const STYLES = `<styleSheet xmlns="${MAIN}">
<numFmts count="3"><numFmt numFmtId="164" formatCode="#,##0.00#"/><numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd"/><numFmt numFmtId="166" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="6">${[0, 49, 49, 164, 165, 166]
  .map(
    (formatId, style) =>
      `<xf numFmtId="${formatId}" fontId="${Number(style === STYLE.heading)}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`,
  )
  .join('')}</cellXfs>
</styleSheet>`;

/** An inline string is never evaluated, whatever it starts with. */
function textCell(address: string, style: number, text: string): string {
  return `<c r="${address}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${escapeCellText(text)}</t></is></c>`;
}

function rowXml(number: number, columns: ExportColumn[], values: string[]): string {
  const cells = columns.map(({ type }, index) => {
    const [address, value] = [columnLetters(index) + number, values[index]];
    if (!value) return '';
    if (type === 'text' || type === 'flag') return textCell(address, STYLE[type], value);
    const numeric = type === 'day' || type === 'time' ? serialOf(value) : value;
    return `<c r="${address}" s="${STYLE[type]}"><v>${numeric}</v></c>`;
  });
  return `<row r="${number}">${cells.join('')}</row>`;
}

function sheetStart(columns: ExportColumn[]): string {
  const layout = columns.map(
    ({ type }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${type === 'text' ? 24 : 17}" style="${STYLE[type]}" customWidth="1"/>`,
  );
  const headings = columns.map(({ heading }, index) =>
    textCell(`${columnLetters(index)}1`, STYLE.heading, heading),
  );
  return `${PROLOG}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>${layout.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`;
}

function relationshipsXml(targets: [type: string, path: string][]): string {
  const items = targets.map(
    ([type, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

/** Every part but the sheets, by its path. */
function packaging(name: string, sheetCount: number): Record<string, string> {
  const numbers = Array.from({ length: sheetCount }, (_, index) => index + 1);
  const override = (part: string, type: string): string =>
    `<Override PartName="/xl/${part}.xml" ContentType="${MEDIA_TYPE}.${type}+xml"/>`;
  const sheetTypes = numbers.map((n) => override(`worksheets/sheet${n}`, 'worksheet'));
  const tabs = numbers.map(
    (n) => `<sheet name="${n === 1 ? name : `${name} ${n}`}" sheetId="${n}" r:id="rId${n}"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${override('workbook', 'sheet.main')}${override('styles', 'styles')}${sheetTypes.join('')}</Types>`,
    '_rels/.rels': relationshipsXml([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONSHIPS}"><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationshipsXml([
      ...numbers.map((n): [string, string] => ['worksheet', `worksheets/sheet${n}.xml`]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': STYLES,
  };
}

/** Streams a workbook: the spreadsheet libraries build a whole one in memory before writing it. */
export async function* writeXlsx(
  table: ExportTable,
  rowsPerSheet = ROWS_PER_SHEET,
): AsyncGenerator<Buffer> {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  const batches = (async function* (): AsyncGenerator<string[][]> {
    yield* table.batches;
  })();
  let waiting: string[][] = [];

  async function* sheetXml(): AsyncGenerator<string> {
    yield sheetStart(table.columns);
    for (let number = 1; number < rowsPerSheet || waiting.length === 0;) {
      if (waiting.length === 0) {
        const next = await batches.next();
        if (next.done) break;
        waiting = [...next.value];
      }
      const rows = waiting.splice(0, rowsPerSheet - number);
      yield rows.map((values) => rowXml(++number, table.columns, values)).join('');
    }
    yield '</sheetData></worksheet>';
  }

  async function addParts(): Promise<void> {
    let sheetCount = 0;
    do {
      const sheet = Readable.from(sheetXml(), { objectMode: false });
      zip.addReadStream(sheet, `xl/worksheets/sheet${++sheetCount}.xml`);
      await finished(sheet);
    } while (waiting.length > 0);
    for (const [path, xml] of Object.entries(packaging(table.name, sheetCount))) {
      zip.addBuffer(Buffer.from(PROLOG + xml), path);
    }
    zip.end();
  }

  zip.on('error', (error: Error) => output.destroy(error));
  addParts().catch((error: Error) => output.destroy(error));
  try {
    yield* output as AsyncIterable<Buffer>;
  } finally {
    // A reader who leaves early must not keep the books' snapshot open.
    await batches.return(undefined);
  }
}
