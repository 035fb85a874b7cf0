import {
  type Actor,
  Headings,
  type ImportOptions,
  importSheet,
  type Office,
  refusedFile,
  type Sheet,
  UnreadableFile,
} from '@fob/office';
import { IMPORT_LIMITS, type ImportReport } from '@fob/protocol';
import { readCsv } from './formats/read-csv';
import { readXlsx } from './formats/read-xlsx';
import { tooLarge } from './formats/row-collector';

const ZIP_SIGNATURE = '504b0304';
/** The container of XLS files, and of XLSX files that have a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface FileImport extends ImportOptions {
  /** Of a text file without a byte-order mark. UTF-8 when left out. */
  encoding?: string;
}

/** By what the file is, not by its name: many programs call their CSV files ".xls". */
async function readSheet(bytes: Buffer, { kind, choices, encoding }: FileImport): Promise<Sheet> {
  if (bytes.length > IMPORT_LIMITS.fileBytes)
    throw tooLarge('file_too_large', IMPORT_LIMITS.fileBytes);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new UnreadableFile({ code: 'old_workbook' });
  if (signature !== ZIP_SIGNATURE) {
    const headings = new Headings(kind, choices);
    return readCsv(bytes, encoding ?? 'utf-8', (cells) => headings.score(cells));
  }
  // Choices by position were made on the sheet that the headings led to, and must not lead to another.
  const headings = new Headings(
    kind,
    choices?.filter(({ column }) => typeof column === 'string'),
  );
  return readXlsx(bytes, (sheet) => headings.layout(sheet).problems.length === 0);
}

/** The one import behind the command line and the console. What is wrong with a file is in its report. */
export async function importFile(
  office: Office,
  actor: Actor,
  bytes: Buffer,
  options: FileImport,
): Promise<ImportReport> {
  options.onProgress?.({ stage: 'reading', rowsDone: 0, rowCount: 0 });
  try {
    return await importSheet(office, actor, await readSheet(bytes, options), options);
  } catch (error) {
    if (error instanceof UnreadableFile) return refusedFile([error.fault]);
    throw error;
  }
}
