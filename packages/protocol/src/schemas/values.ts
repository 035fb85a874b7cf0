import { LIMITS } from '@fob/domain';
import { type TArray, type TLiteral, type TNull, type TObject } from '@sinclair/typebox';
import { type TProperties, type TSchema, type TString, type TUnion, Type } from '@sinclair/typebox';

/** An object with no fields but these. */
export function Closed<P extends TProperties>(properties: P): TObject<P> {
  return Type.Object(properties, { additionalProperties: false });
}

export function Nullable<T extends TSchema>(schema: T): TUnion<[T, TNull]> {
  return Type.Union([schema, Type.Null()]) as TUnion<[T, TNull]>;
}

export function OneOf<const V extends string>(values: readonly V[]): TUnion<TLiteral<V>[]> {
  return Type.Union(values.map((value) => Type.Literal(value))) as TUnion<TLiteral<V>[]>;
}

export function List<T extends TSchema>(item: T, maxItems: number, minItems = 0): TArray<T> {
  return Type.Array(item, { minItems, maxItems });
}

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
export function Text(maxLength: number): TString {
  const pattern = '^(?:[^\\u0000\\ud800-\\udfff]|[\\ud800-\\udbff][\\udc00-\\udfff])*$';
  return Type.String({ maxLength, pattern });
}

/** An id that a client makes. It has no colon, so it cannot be taken for a derived one. */
export const OwnId = Type.String({ pattern: `^[A-Za-z0-9][\\w.-]{0,${LIMITS.idChars - 1}}$` });

/** The id of any record, derived ones included. */
export const AnyId = Type.String({ pattern: `^[A-Za-z0-9][\\w.:-]{0,${2 * LIMITS.idChars}}$` });

export const Name = Text(LIMITS.nameChars);
export const Code = Text(LIMITS.codeChars);
export const Note = Text(LIMITS.noteChars);

const MONTH_AND_DAY = [
  '(0[1-9]|1[0-2])-(0[1-9]|1\\d|2[0-8])',
  '(0[13-9]|1[0-2])-(29|30)',
  '(0[13578]|1[02])-31',
].join('|');
const LEAP_DAY = '(19|20)([02468][048]|[13579][26])-02-29';

/** A real date from 1970 to 2099. */
export const DayText = Type.String({
  pattern: `^(?=19[7-9]|20)(\\d{4}-(${MONTH_AND_DAY})|${LEAP_DAY})$`,
});

export const Instant = Type.Integer({ minimum: 0, maximum: Date.UTC(2100, 0, 1) });

export const Amount = Type.Integer({ minimum: 0, maximum: LIMITS.amountMinor });
export const PositiveAmount = Type.Integer({ minimum: 1, maximum: LIMITS.amountMinor });
export const SignedAmount = Type.Integer({
  minimum: -LIMITS.amountMinor,
  maximum: LIMITS.amountMinor,
});
export const Quantity = Type.Integer({ minimum: 1, maximum: LIMITS.qtyMilli });
export const Percentage = Type.Number({ minimum: 0, maximum: 100 });
