import { Wire } from '@fob/protocol';
import { type TSchema, Type } from '@sinclair/typebox';
import { TypeCompiler } from '@sinclair/typebox/compiler';
import { type ValueError, ValueErrorType } from '@sinclair/typebox/errors';
import { Value } from '@sinclair/typebox/value';
import type { FastifySchemaCompiler, onRequestHookHandler } from 'fastify';
import { invalidField, Problem } from './problem';

export const IdParams = Type.Object({ id: Wire.AnyId });

export const refuseNulInUrl: onRequestHookHandler = ({ url }, _reply, done) => {
  if (!url.includes('%00')) done();
  else done(new Problem(400, 'bad_request', 'The address may not hold the NUL character.'));
};

/** `/lines/0/qty` as `lines.0.qty`, the way that the rules name fields. */
function fieldAt(pointer: string): string {
  return pointer.replace(/^\//, '').replaceAll('/', '.').slice(0, 200);
}

const ID_COMPLAINT = 'must be an id of up to 64 letters, digits, dots, dashes and underscores';

const PATTERN_COMPLAINTS = new Map<unknown, string>([
  [Wire.OwnId.pattern, ID_COMPLAINT],
  [Wire.AnyId.pattern, ID_COMPLAINT],
  [Wire.DayText.pattern, 'must be a date such as 2026-03-10'],
  [Wire.Name.pattern, 'holds a character that cannot be stored'],
]);

function complaintOf({ type, schema, message, errors, value }: ValueError): string {
  if (type === ValueErrorType.ObjectRequiredProperty) return 'is required';
  if (type === ValueErrorType.ObjectAdditionalProperties) return 'is not a known field';
  if (type === ValueErrorType.StringPattern)
    return PATTERN_COMPLAINTS.get(schema.pattern) ?? 'is not in the right form';
  if (type === ValueErrorType.Union) {
    const choices = schema.anyOf as TSchema[];
    const meant =
      errors[choices.findIndex((choice) => choice.type === typeof value && !choice.const)]?.First();
    if (meant) return complaintOf(meant);
    const names = choices.map((choice) => String(choice.const ?? choice.type));
    return `expected one of ${[...new Set(names)].join(', ')}`;
  }
  return message.replace(/^E/, 'e');
}

/**
 * Bodies are checked as they came, so that `"2"` or `null` never passes for a number. Only the
 * first fault is looked for, which bounds the work that a large bad body can cause.
 */
export const compileValidator: FastifySchemaCompiler<TSchema> = ({ schema, httpPart }) => {
  const checker = TypeCompiler.Compile(schema);
  const isBody = httpPart === 'body';
  return (input: unknown) => {
    const value = isBody
      ? input
      : Value.Convert(schema, Value.Default(schema, { ...(input ?? {}) }));
    const fault = checker.Check(value) ? undefined : checker.Errors(value).First();
    if (!fault) return { value };
    const field = fieldAt(fault.path) || (httpPart ?? 'request');
    return { error: invalidField(field, complaintOf(fault), { status: isBody ? 422 : 400 }) };
  };
};
