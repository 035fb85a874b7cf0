import { directionMark, joinParts, scriptOf, splitLatinRuns } from './script';

test('a name is set in its own script, whatever the language of the app', () => {
  expect(scriptOf('Madina Store', 'ur')).toBe('latin');
  expect(scriptOf('کریم اسٹور', 'en')).toBe('nastaliq');
  expect(scriptOf('شركة النور', 'en')).toBe('naskh');
  expect(scriptOf('کریم اسٹور', 'ar')).toBe('naskh');
});

test('figures are split from Urdu words, and nothing is lost', () => {
  expect(splitLatinRuns('چائے 45 g نئی')).toEqual(['چائے', ' 45 g ', 'نئی']);
});

test('a mixed sentence follows the app, not the name that it opens with', () => {
  expect(directionMark('Madina شامل ہو گیا', true)).toBe('\u200F');
  expect(directionMark('کریم added', false)).toBe('\u200E');
  expect(directionMark('کریم اسٹور', false)).toBe('');
  expect(directionMark('Rs 234.00', true)).toBe('');
});

test('joined parts are kept apart where they differ in direction', () => {
  expect(joinParts('Liberty', '', undefined, 'Retail')).toBe('Liberty · Retail');
  expect(joinParts('Block 6', '6 جنوری')).toBe('\u2068Block 6\u2069 | \u20686 جنوری\u2069');
});
