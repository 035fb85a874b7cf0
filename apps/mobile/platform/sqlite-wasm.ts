// What op-sqlite's web worker gets for sqlite-wasm: see metro.config.js. Left to itself the worker
// first asks for the wasm at an address that does not exist, and starts all over when that fails.
import init, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';

type Init = (options: { locateFile(): string }) => Promise<Sqlite3Static>;

export default (): Promise<Sqlite3Static> => (init as Init)({ locateFile: () => wasmUrl });
