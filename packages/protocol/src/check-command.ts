import { COMMAND_VERSION, EDITABLE_TABLES, type Reason } from '@fob/domain';
import { type TSchema, Type } from '@sinclair/typebox';
import { Errors, ValueErrorType } from '@sinclair/typebox/errors';
import { Check } from '@sinclair/typebox/value';
import { PAYLOAD_SCHEMAS } from './schemas/payloads';
import { EDITABLE_FIELDS } from './schemas/records';
import { Closed, DayText, Instant, OwnId } from './schemas/values';

/** What is wrong with the shape of a command, or undefined for a well-formed `Command`. */
export type CommandCheck = (command: unknown) => Reason | undefined;

const TOO_LARGE = new Set([
  ValueErrorType.IntegerMaximum,
  ValueErrorType.StringMaxLength,
  ValueErrorType.ArrayMaxItems,
]);
const REQUIRED = new Set([ValueErrorType.ObjectRequiredProperty, ValueErrorType.ArrayMinItems]);

function commandSchema(kind: string, payload: TSchema): TSchema {
  const v = Type.Literal(COMMAND_VERSION);
  return Closed({ id: OwnId, kind: Type.Literal(kind), v, at: Instant, day: DayText, payload });
}

/** By kind, and for `record.save` by kind and table, so that an error names the field at fault. */
function commandSchemas(): [string, TSchema][] {
  const saves = EDITABLE_TABLES.map((table): [string, TSchema] => {
    const fields = Type.Partial(Closed(EDITABLE_FIELDS[table]));
    const payload = Closed({ table: Type.Literal(table), id: OwnId, fields });
    return [`record.save ${table}`, commandSchema('record.save', payload)];
  });
  const others = Object.entries(PAYLOAD_SCHEMAS).map(([kind, payload]): [string, TSchema] => [
    kind,
    commandSchema(kind, payload),
  ]);
  return [...saves, ...others];
}

function schemaKey(command: unknown): unknown {
  const { kind, payload } = Object(command) as { kind?: unknown; payload?: { table?: unknown } };
  return kind === 'record.save' && typeof payload?.table === 'string'
    ? `${kind} ${payload.table}`
    : kind;
}

function firstFault(schema: TSchema, command: unknown): Reason {
  const error = Errors(schema, command).First();
  if (!error) return { code: 'invalid' };
  // Fields are named as the rules name them: from the payload, or from the record being edited.
  const path = error.path.replace(/^\/(payload\/(fields\/)?)?/, '').replace(/\//g, '.');
  // An unknown field's name is the sender's own text, of any length.
  const field = path.replace(/[^\w.]/g, '?').slice(0, 100);
  if (TOO_LARGE.has(error.type)) return { code: 'too_large', field };
  return { code: REQUIRED.has(error.type) ? 'required' : 'invalid', field };
}

/** `compile` turns a schema into a test. The server passes TypeBox's compiler, which needs `eval`. */
export function createCommandCheck(
  compile: (schema: TSchema) => (value: unknown) => boolean,
): CommandCheck {
  let checks: Map<unknown, { schema: TSchema; passes: (value: unknown) => boolean }> | undefined;
  return (command) => {
    checks ??= new Map(
      commandSchemas().map(([key, schema]) => [key, { schema, passes: compile(schema) }]),
    );
    const check = checks.get(schemaKey(command));
    if (!check) return { code: 'invalid', field: 'kind' };
    return check.passes(command) ? undefined : firstFault(check.schema, command);
  };
}

export const checkCommand: CommandCheck = createCommandCheck(
  (schema) => (value) => Check(schema, value),
);
