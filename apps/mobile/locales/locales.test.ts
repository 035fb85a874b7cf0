import '../platform/polyfills';
import i18next from 'i18next';
import { changeLanguage, startI18n } from '.';
import * as ar from './ar';
import * as en from './en';
import * as ur from './ur';

function flatten(strings: object, path = ''): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  ) as [string, string][];
}

/** A plural form may spell its count out. */
const placeholdersOf = (text: string) =>
  [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();

beforeAll(() => startI18n('en'));

test.each([
  ['Urdu', ur],
  ['Arabic', ar],
])('every %s string has the placeholders of its English one', (_name, strings) => {
  const english = new Map(flatten(en));
  const differing = flatten(strings).filter(([key, text]) => {
    const original = english.get(key.replace(/_(zero|two|few|many)$/, '_other')) ?? '';
    return placeholdersOf(text).join() !== placeholdersOf(original).join();
  });
  expect(differing).toEqual([]);
});

test('Arabic counts take all six plural forms, in Arabic numerals', async () => {
  await changeLanguage('ar');
  expect([0, 1, 2, 3, 11, 100].map((count) => i18next.t('orders.items', { count }))).toEqual([
    'لا أصناف',
    'صنف واحد',
    'صنفان',
    '٣ أصناف',
    '١١ صنفًا',
    '١٠٠ صنف',
  ]);
});

test('a name stays text, and is isolated inside a right-to-left sentence', async () => {
  const name = '<b>$t(ui.save)</b> {{name}} $&';
  await changeLanguage('en');
  expect(i18next.t('routes.next', { name })).toBe(`Next: ${name}`);
  await changeLanguage('ur');
  expect(i18next.t('routes.next', { name })).toBe(`اگلی: \u2068${name}\u2069`);
});
