import type { Strings } from '../../i18n/catalog';

export default {
  title: 'وزٹ',
  empty: 'ابھی کوئی وزٹ نہیں',
  emptyHint: 'آرڈر، ادائیگی یا فون پر نشان لگانے سے دکان کا وزٹ درج ہو جاتا ہے۔',
  visited: 'وزٹ ہوا',
  skipped: 'وزٹ نہیں ہوا',
  place: 'مقام',
  within: '%{metres} میٹر کے اندر',
} satisfies Strings<'visits'>;
