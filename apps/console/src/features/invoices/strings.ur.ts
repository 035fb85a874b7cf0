import type { Strings } from '../../i18n/catalog';

export default {
  title: 'انوائس',
  empty: 'ابھی کوئی انوائس نہیں',
  emptyHint: 'آرڈر بک یا ڈیلیور ہونے پر انوائس بنتی ہے۔',
  invoice: 'انوائس',
  creditNote: 'کریڈٹ نوٹ',
  void: 'کالعدم',
  voidAction: 'انوائس کالعدم کریں',
  voidTitle: 'یہ انوائس کالعدم کریں؟',
  voidHint:
    'انوائس ریکارڈ میں رہے گی۔ جو مال واپس نہیں ہوا اس کی رقم دکان کے کھاتے میں جمع ہو جائے گی۔',
  return: 'مال واپس لیں',
  returnHint: 'کھلے عدد میں گنیں۔ دکان کو انہی قیمتوں پر کریڈٹ ملے گا جو اس سے لی گئی تھیں۔',
  returnable: 'زیادہ سے زیادہ %{quantity}',
  damaged: 'خراب',
  credit: 'کریڈٹ: %{total}',
  makeCreditNote: 'کریڈٹ نوٹ بنائیں',
  nothingReturned: 'کم از کم ایک پروڈکٹ کی واپس آنے والی مقدار لکھیں',
} satisfies Strings<'invoices'>;
