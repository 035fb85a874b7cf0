export type * from './export-table';
export * from './exports';
export { type ColumnChoice, fieldNamed, Headings } from './headings';
export { type ImportOptions, importSheet, refusedFile } from './import-sheet';
export * from './sheet';
