export { openSqliteFile, sqliteDialect } from './sqlite-dialect';
export { settled, VirtualClock } from './virtual-clock';
