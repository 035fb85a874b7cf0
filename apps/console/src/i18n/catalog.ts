/**
 * Every feature's strings, by the name of its folder. A feature's `strings.en.ts` adds its own
 * entry, so a key that is unknown, or missing in one language, fails the type check.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Catalog {}

/** What a translation of one feature must hold. */
export type Strings<Feature extends keyof Catalog> = Record<keyof Catalog[Feature], string>;

export type TextKey = {
  [Feature in keyof Catalog]: `${Feature}.${keyof Catalog[Feature] & string}`;
}[keyof Catalog];

/** Fills `%{name}` in a string. `smart_count` also picks among forms separated by `||||`. */
export type TextValues = Record<string, string | number>;

export type Text = (key: TextKey, values?: TextValues) => string;
