import type { Urdu } from '../catalog';
import type en from '../en/documents';

export default {
  gone: {
    title: 'یہ اب اس فون میں نہیں',
    message: 'یہ دکان یا ریکارڈ آپ کے روٹ میں نہیں رہا۔ دفتر کے پاس موجود ہے۔',
  },
  print: 'پرنٹ',
  whatsapp: 'واٹس ایپ',
  whatsappText: 'خلاصہ میسج میں بھیجیں',
  share: 'PDF بھیجیں',
  email: 'ای میل',
  outcome: {
    saved: 'PDF آپ کی فائلوں میں محفوظ ہو گئی',
    noPrinter: 'کوئی پرنٹر نہیں ملا',
  },
  void: {
    invoice: 'انوائس منسوخ کریں',
    receipt: 'رسید منسوخ کریں',
    title: '{{number}} منسوخ کریں؟',
    message: 'کھاتے میں واپسی کا اندراج ہو گا اور دفتر کو اطلاع جائے گی۔',
    wrongShop: 'غلط دکان',
    wrongAmount: 'غلط رقم',
    twice: 'دو بار درج ہوا',
    done: 'منسوخ ہو گیا',
  },
  returnGoods: 'مال واپس لیں',
  openInvoice: 'اس کی انوائس کھولیں',
} satisfies Urdu<typeof en>;
