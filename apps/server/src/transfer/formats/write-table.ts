import type { ExportColumn, ExportTable } from '@fob/office';
import type { ExportFormat } from '@fob/protocol';
import Papa from 'papaparse';
import { guardFormula } from './formula-guard';
import { writeXlsx } from './write-xlsx';

export const MEDIA_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  json: 'application/json; charset=utf-8',
};

/** Without it Excel reads UTF-8 as the computer's code page, and garbles Urdu and Arabic. */
const BYTE_ORDER_MARK = '\uFEFF';

function csvLines(rows: string[][]): string {
  // Where Excel splits on semicolons, unquoted text after one would start a cell of its own.
  const quotes = (value: string): boolean => /[;\t]/.test(value);
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { quotes })}\r\n`;
}

async function* writeCsv({ columns, batches }: ExportTable): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + csvLines([columns.map(({ heading }) => heading)]);
  const guard = (value: string, index: number): string =>
    columns[index]?.type === 'text' ? guardFormula(value) : value;
  for await (const rows of batches) yield csvLines(rows.map((values) => values.map(guard)));
}

function jsonValue({ type }: ExportColumn, value = ''): unknown {
  if (type === 'text') return value;
  if (value === '') return null;
  if (type === 'flag') return value === 'yes';
  return type === 'number' || type === 'amount' ? Number(value) : value;
}

async function* writeJson({ columns, batches }: ExportTable): AsyncGenerator<string> {
  const toJson = (values: string[]): string =>
    JSON.stringify(
      Object.fromEntries(
        columns.map((column, index) => [column.heading, jsonValue(column, values[index])]),
      ),
    );
  let separator = '\n';
  yield '[';
  for await (const rows of batches) {
    if (rows.length === 0) continue;
    yield separator + rows.map(toJson).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

function forPeople({ name, columns, batches }: ExportTable): ExportTable {
  const shown = (_: unknown, index: number): boolean => !columns[index]?.jsonOnly;
  async function* shownBatches(): AsyncGenerator<string[][]> {
    for await (const rows of batches) yield rows.map((values) => values.filter(shown));
  }
  return { name, columns: columns.filter(shown), batches: shownBatches() };
}

export function writeTable(
  table: ExportTable,
  format: ExportFormat,
): AsyncGenerator<string | Buffer> {
  if (format === 'json') return writeJson(table);
  return format === 'csv' ? writeCsv(forPeople(table)) : writeXlsx(forPeople(table));
}
