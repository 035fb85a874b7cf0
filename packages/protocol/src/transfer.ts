import type { Reason } from '@fob/domain';

export const IMPORT_LIMITS = {
  fileBytes: 32 * 1024 * 1024,
  /** Of the parts of a workbook that are read, once inflated. */
  inflatedBytes: 256 * 1024 * 1024,
  rows: 250_000,
  columns: 200,
  cells: 5_000_000,
  /** The headings must be within this many rows of the top, empty ones aside. */
  titleRows: 20,
  /** Problems and changes are all counted, and this many are listed. */
  listedProblems: 1000,
  listedChanges: 100,
} as const;

/** The fields of each kind of file. They are also the headings of its template and its export. */
export const IMPORT_FIELDS = {
  products: [
    'sku',
    'name',
    'price',
    'tax',
    'barcode',
    'category',
    'brand',
    'unit',
    'active',
    'retail price',
  ],
  customers: [
    'code',
    'name',
    'phone',
    'area',
    'route',
    'price group',
    'opening balance',
    'credit limit',
    'credit days',
    'tax registered',
    'tax number',
    'active',
  ],
  prices: ['price group', 'sku', 'price', 'pack'],
  packs: ['sku', 'pack', 'factor', 'price', 'barcode'],
  schemes: [
    'name',
    'sku',
    'quantity',
    'free sku',
    'free quantity',
    'order value',
    'discount',
    'first day',
    'last day',
    'price groups',
    'active',
  ],
  stock: ['sku', 'quantity'],
} as const;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField<K extends ImportKind = ImportKind> = (typeof IMPORT_FIELDS)[K][number];
export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS) as ImportKind[];

export const REQUIRED_FIELDS = {
  products: ['sku', 'name', 'price'],
  customers: ['name'],
  prices: ['price group', 'sku', 'price'],
  packs: ['sku', 'pack', 'factor', 'price'],
  schemes: ['name'],
  stock: ['sku', 'quantity'],
} as const satisfies { [K in ImportKind]: readonly ImportField<K>[] };

/** What can be wrong with a file, in English. `%{name}` stands for one of the problem's `params`. */
export const IMPORT_PROBLEMS = {
  file_too_large: 'The file is larger than %{limit} MB. Split it.',
  inflates_too_large: 'The workbook unpacks to more than %{limit} MB. Split it.',
  too_many_rows: 'The file has more than %{limit} rows. Split it.',
  too_many_columns: 'The file has more than %{limit} columns.',
  too_many_cells: 'The file has more than %{limit} cells. Remove unused columns, or split it.',
  unreadable_workbook: 'This is not a readable XLSX workbook. Save it again as XLSX or CSV.',
  old_workbook: 'This is an XLS or password-protected workbook. Save it as plain XLSX or CSV.',
  unknown_encoding: '"%{value}" is not a known text encoding. Try utf-8 or windows-1256.',
  wrong_encoding:
    'The text is not valid in the encoding %{encoding}. Name the encoding, such as windows-1256, or save the file as CSV UTF-8.',
  empty_file: 'The file is empty.',
  no_such_column: 'The file has no column "%{value}".',
  missing_column: 'No column was found for "%{field}". Map one of the columns to it.',
  repeated_field: 'This column and "%{other}" both hold "%{field}". Choose one.',
  broken_quotes: 'A quotation mark is not closed properly, so the cells cannot be told apart.',
  cell_count:
    'The row has %{cells} cells, but the headings have %{headings}. Put quotes around text that holds the separator.',
  totals_row: 'This looks like a row of totals. Delete it.',
  required: 'A value is required.',
  error_cell: 'The cell holds the spreadsheet error %{value}.',
  lost_letters: 'The letters were lost when the file was saved ("%{value}"). Save it as XLSX.',
  lost_digits:
    'The spreadsheet turned this code into the exponent %{value} and lost digits. Format the column as text and enter it again.',
  lost_zero:
    'The spreadsheet took this barcode for the number %{value} and dropped its leading zero. Format the column as text and enter it again.',
  too_long: 'The text is longer than %{limit} characters.',
  too_many: 'There can be at most %{limit} of these.',
  date_for_text: 'The spreadsheet turned this cell into the date %{value}. Format it as text.',
  not_number: '"%{value}" is not a number.',
  decimal_comma: '"%{value}" has a decimal comma. In a comma-separated file, use a dot.',
  ambiguous_number:
    '"%{value}" could hold thousands or decimals. Write it as %{whole} or %{exact}.',
  too_many_decimals: '"%{value}" has more than %{limit} decimals.',
  out_of_range: '"%{value}" must be between %{min} and %{max}.',
  not_yes_or_no: '"%{value}" is neither yes nor no.',
  not_day: '"%{value}" is not a clear date. Write it as year-month-day, such as 2027-01-31.',
  repeated_row: 'Row %{other} is already about "%{value}".',
  unknown_product: 'No product has the sku "%{value}". Import the products first.',
  unknown_pack: 'The product has no pack "%{value}". Import the packs first.',
  ambiguous_customer: 'More than one shop matches "%{value}". Give them codes.',
  opening_differs:
    'The shop already has the opening balance %{value}. Record an adjustment to correct it.',
  unclear_offer:
    'Give sku, quantity and free quantity; or sku, quantity and discount; or order value and discount.',
  offer_differs: 'Row %{other} has the same name, but is not a further slab of this offer.',
  ambiguous_scheme: 'More than one scheme is called "%{value}". Rename one of them.',
  incomplete_scheme: 'Row %{other} of this scheme has a problem.',
} as const;

export type ImportProblemCode = keyof typeof IMPORT_PROBLEMS;

export type ImportFault =
  | { code: ImportProblemCode; params?: Record<string, string | number> }
  /** The books refuse the row as they would the same edit in the console. */
  | { code: 'refused'; reason: Reason };

/** `row` counts as a spreadsheet does, from 1. `column` is the heading in the file. */
export type ImportProblem = ImportFault & { row?: number; column?: string };

export interface ImportColumn {
  heading: string;
  /** Null for a column that is left out. */
  field: ImportField | null;
  samples: string[];
}

export interface ImportChange {
  row: number;
  action: 'add' | 'change';
  label: string;
  /** As an export would show them. Only those that differ. */
  fields: { field: ImportField; before: string; after: string }[];
}

export const NAMED_TABLES = [
  'categories',
  'brands',
  'units',
  'taxRates',
  'priceGroups',
  'routes',
] as const;
export type NamedTable = (typeof NAMED_TABLES)[number];

export interface ImportReport {
  /**
   * - `imported`: the valid rows are in the books.
   * - `previewed`: a dry run that would have imported.
   * - `refused`: nothing was changed, because of the problems.
   */
  outcome: 'imported' | 'previewed' | 'refused';
  columns: ImportColumn[];
  rows: { added: number; changed: number; unchanged: number; invalid: number };
  /** The names of categories, routes and the like that the file brings in. */
  created: Partial<Record<NamedTable, string[]>>;
  changes: ImportChange[];
  problems: ImportProblem[];
  problemCount: number;
}

export interface ImportProgress {
  stage: 'reading' | 'checking' | 'saving';
  rowsDone: number;
  rowCount: number;
}

/** The query of `POST /api/imports/{kind}`, whose body is the file as `application/octet-stream`. */
export interface ImportQuery {
  /** Names the import in the audit trail. */
  fileName?: string;
  encoding?: string;
  /** Each column's field in order, separated by commas and empty to leave it out. Else guessed. */
  fields?: string;
  dryRun?: boolean;
  skipInvalid?: boolean;
}

/** The reply is one of these on each line, ending with the report or, on a fault, `failed`. */
export type ImportEvent =
  { progress: ImportProgress } | { report: ImportReport } | { failed: true };

/** `GET /api/exports/{name}?format=&filter=`, and `GET /api/imports/{kind}/template?format=`. */
export const EXPORT_FORMATS = ['csv', 'xlsx', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
