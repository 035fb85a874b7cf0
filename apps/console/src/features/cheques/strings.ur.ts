import type { Strings } from '../../i18n/catalog';

export default {
  title: 'چیک',
  empty: 'کوئی چیک نہیں',
  emptyHint: 'چیک سے ادائیگی یہاں رہتی ہے جب تک آپ اسے کلیئر یا باؤنس درج نہ کریں۔',
  number: 'چیک نمبر',
  bank: 'بینک',
  dueDay: 'چیک کی تاریخ',
  dueBy: 'اس تاریخ تک واجب',
  received: 'وصول ہوا',
  held: 'پاس رکھا ہے',
  cleared: 'کلیئر ہو گیا',
  bounced: 'باؤنس ہو گیا',
  void: 'کالعدم',
  clear: 'کلیئر کریں',
  bounce: 'باؤنس کریں',
  bounceTitle: 'کیا یہ چیک باؤنس ہو گیا؟',
  bounceHint: 'رسید ریکارڈ میں رہے گی، اور %{amount} دوبارہ دکان کے ذمے ہوں گے۔',
} satisfies Strings<'cheques'>;
