import type { Strings } from '../../i18n/catalog';

export default {
  title: 'وصولیاں',
  byUser: 'ہر صارف کی وصولی',
  empty: 'ابھی کوئی وصولی نہیں',
  emptyHint: 'ادائیگیاں فونز سے آتی ہیں۔ یہاں درج کرنے کے لیے دکان کا کھاتہ کھولیں۔',
} satisfies Strings<'collections'>;
