import { QueryError } from '@fob/office';
import { LIST_LIMITS, type ListFilter, Wire } from '@fob/protocol';
import { Type } from '@sinclair/typebox';
import { TypeCompiler } from '@sinclair/typebox/compiler';
import { invalidField } from '../http/problem';

const FilterText = Wire.Text(LIST_LIMITS.searchChars);

const filterCheck = TypeCompiler.Compile(
  Type.Record(
    Type.String(),
    Type.Union([
      FilterText,
      Type.Boolean(),
      Type.Null(),
      Wire.List(FilterText, LIST_LIMITS.valuesPerFilter),
    ]),
  ),
);

export const FilterParameter = Type.Optional(
  Type.String({
    description: 'A JSON object. Every list takes `id`; dated ones take `from` and `to`.',
    examples: ['{"q":"karim","from":"2026-03-01"}'],
  }),
);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Checks the filter's shape. Which names and values a list takes is for the list to say. */
export function parseFilter(text = '{}'): ListFilter {
  const filter = parseJson(text);
  if (filterCheck.Check(filter)) return filter as ListFilter;
  const { searchChars, valuesPerFilter } = LIST_LIMITS;
  const values = `texts of up to ${searchChars} characters, lists of up to ${valuesPerFilter} texts, booleans or nulls`;
  throw invalidField('filter', `expected a JSON object of ${values}`, { status: 400 });
}

/** For `catch`: what a list or report does not offer is the sender's mistake. */
export function refuseBadQuery(error: unknown): never {
  throw error instanceof QueryError
    ? invalidField(error.field, error.message, { status: 400 })
    : error;
}
