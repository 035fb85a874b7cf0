import type { Strings } from '../i18n/catalog';

export default {
  menu: 'مینو',
  today: 'آج',
  sales: 'فروخت',
  money: 'رقوم',
  shops: 'فیلڈ',
  catalog: 'مال اور قیمتیں',
  setup: 'دفتر',
  signOut: 'سائن آؤٹ',
  signInAgain: 'دوبارہ سائن اِن کریں',
  cannotOpen: 'دفتر کا صفحہ نہیں کھل سکا',
  notFound: 'ایسا کوئی صفحہ نہیں',
  notFoundHint: 'مینو سے کوئی صفحہ چنیں۔',
  broken: 'یہ صفحہ دکھایا نہیں جا سکا',
  brokenHint: 'جو محفوظ ہو چکا وہ ضائع نہیں ہوا۔ رابطہ جانچ کر دوبارہ لوڈ کریں۔',
  reload: 'دوبارہ لوڈ کریں',
} satisfies Strings<'shell'>;
