import type { Urdu } from '../catalog';
import type en from '../en/scanner';

export default {
  title: 'اسکین',
  aim: 'بارکوڈ فریم کے اندر رکھیں',
  unknown: 'یہ بارکوڈ فہرست میں نہیں',
  added: '{{name}} شامل',
  torchOn: 'ٹارچ جلائیں',
  torchOff: 'ٹارچ بجھائیں',
  which: 'یہ کون سی چیز ہے؟',
  denied: {
    title: 'کیمرے کی اجازت نہیں',
    message: 'چیز نام سے تلاش کریں یا سیٹنگز میں کیمرے کی اجازت دیں۔',
  },
  failed: {
    title: 'کیمرا نہیں چلا',
    message: 'شاید کوئی اور ایپ اسے استعمال کر رہی ہے۔ چیز نام سے تلاش کریں۔',
  },
  search: 'نام سے تلاش کریں',
  settings: 'سیٹنگز کھولیں',
  browserSettings: 'ایڈریس بار کے ساتھ والا نشان دبائیں، اجازتیں کھولیں اور کیمرے کی اجازت دیں۔',
} satisfies Urdu<typeof en>;
