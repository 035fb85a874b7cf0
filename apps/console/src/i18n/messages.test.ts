import { describe, expect, it } from 'vitest';
import ar from './messages.ar';
import en from './messages.en';
import ur from './messages.ur';

function flatten(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

const valuesIn = (text = '') => [...new Set(text.match(/%\{\w+\}/g))].sort();
const english = new Map(flatten(en));

describe.each([
  ['Urdu', ur, 2],
  ['Arabic', ar, 6],
])('the console in %s', (_name, messages, pluralForms) => {
  const strings = flatten(messages);

  it('has every string that English has, react-admin’s included', () => {
    expect(strings.map(([key]) => key).sort()).toEqual([...english.keys()].sort());
  });

  it('fills in the same values', () => {
    const differing = strings.filter(
      ([key, text]) =>
        !key.startsWith('ra.') && valuesIn(text).join() !== valuesIn(english.get(key)).join(),
    );
    expect(differing).toEqual([]);
  });

  it('gives a plural all of its forms', () => {
    const formsOf = (text: string) => text.split('||||').length;
    expect(strings.filter(([, text]) => ![1, pluralForms].includes(formsOf(text)))).toEqual([]);
  });
});
