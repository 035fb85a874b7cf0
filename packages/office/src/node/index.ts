import { createCommandCheck } from '@fob/protocol';
import { TypeCompiler } from '@sinclair/typebox/compiler';

export { openPostgres } from './postgres';
export { openSqlite } from './sqlite';

/** For `openOffice`, wherever code may be generated at run time. */
export const compiledCommandCheck = createCommandCheck((schema) => {
  const compiled = TypeCompiler.Compile(schema);
  return (value) => compiled.Check(value);
});
