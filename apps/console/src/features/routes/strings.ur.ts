import type { Strings } from '../../i18n/catalog';

export default {
  title: 'روٹ',
  add: 'نیا روٹ',
  empty: 'ابھی کوئی روٹ نہیں',
  emptyHint:
    'روٹ وہ دکانیں ہیں جن پر سیلزمین ایک دن میں جاتا ہے۔ روٹ بنائیں، یا گاہکوں کی امپورٹ میں روٹ لکھ دیں۔',
  route: 'روٹ',
  routeHint: 'اپنے مقررہ دنوں میں روٹ فون پر سب سے اوپر آتا ہے۔',
  users: 'ذمہ دار',
  nobody: 'کوئی مقرر نہیں',
  beatDays: 'دورے کے دن',
  anyDay: 'کسی بھی دن',
  shops: 'دکانیں، ترتیب سے',
  shopsHint:
    'دکان کو اس کے ہینڈل سے گھسیٹیں۔ کی بورڈ سے: ہینڈل پر Space دبائیں، تیر کے بٹنوں سے ہلائیں، پھر دوبارہ Space دبائیں۔',
  noShops: 'اس روٹ پر ابھی کوئی دکان نہیں۔ اوپر سے شامل کریں۔',
  addShop: 'دکان شامل کریں',
  searchShops: 'دکان کا نام، کوڈ یا فون لکھیں',
  nowOn: 'ابھی %{route} پر',
  move: '%{name} کی جگہ بدلیں',
  movable: 'ہلائی جا سکنے والی دکان',
  takeOff: '%{name} کو روٹ سے ہٹائیں',
  atPlace: '%{name} نمبر %{place} پر ہے',
} satisfies Strings<'routes'>;
