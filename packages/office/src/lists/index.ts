export { LIST_NAMES, readList, streamList } from './read-list';
export { QueryError } from './reading';
