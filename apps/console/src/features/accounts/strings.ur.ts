import type { Strings } from '../../i18n/catalog';

export default {
  title: 'کھاتہ',
  empty: 'کھاتہ خالی ہے',
  emptyHint:
    'ہر فروخت، ادائیگی اور ایڈجسٹمنٹ یہاں درج ہوتی ہے۔ دکان کا کھاتہ دیکھنے کے لیے اس کا نام کھولیں۔',
  details: 'دکان کی تفصیل',
  statement: 'اسٹیٹمنٹ',
  printStatement: 'پرنٹ کے لیے اسٹیٹمنٹ',
  limit: 'ادھار کی حد %{amount}',
  overdue: '%{amount} کی میعاد گزر چکی ہے',
  unpaid: 'غیر ادا شدہ',
  broughtForward: 'پچھلا بقایا',
  closing: 'اختتامی بقایا',
  charged: 'بنام',
  credited: 'جمع',
  recordPayment: 'ادائیگی درج کریں',
  cashHint: 'نقد رقم آپ کے اپنے کیش رجسٹر میں جائے گی۔',
  settles: 'پہلے اس کی ادائیگی',
  oldest: 'سب سے پرانی انوائس',
  aboveZero: 'صفر سے زیادہ رقم لکھیں',
  adjust: 'بقایا ایڈجسٹ کریں',
  direction: 'اثر',
  owesLess: 'دکان کے ذمے کم ہوگا',
  owesMore: 'دکان کے ذمے زیادہ ہوگا',
  noMoney: 'رقم کا لین دین نہیں',
} satisfies Strings<'accounts'>;
