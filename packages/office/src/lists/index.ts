export { LIST_NAMES, readList, streamList } from './read-list';
export { QueryError, Reading } from './reading';
export { balancesOf } from './catalog-lists';
