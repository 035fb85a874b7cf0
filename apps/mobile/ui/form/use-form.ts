import { yupResolver } from '@hookform/resolvers/yup';
import {
  type DefaultValues,
  type Resolver,
  useForm as useHookForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** A form's values as its fields hold them: numbers are still the text that was typed. */
export type Typed<V> = { [K in keyof V]-?: NonNullable<V[K]> extends number ? string : V[K] };

export type Form<S extends AnyObjectSchema> = UseFormReturn<
  Typed<InferType<S>>,
  unknown,
  InferType<S>
>;

/** react-hook-form on a yup schema. `handleSubmit` gives the values as the schema has parsed them. */
export function useForm<S extends AnyObjectSchema>(
  schema: S,
  initial: Typed<InferType<S>>,
): Form<S> {
  type Values = Typed<InferType<S>>;
  return useHookForm<Values, unknown, InferType<S>>({
    // The resolver's types assume that a schema takes what it gives.
    resolver: yupResolver(schema) as unknown as Resolver<Values, unknown, InferType<S>>,
    defaultValues: initial as DefaultValues<Values>,
  });
}
