import type { Urdu } from '../catalog';
import type en from '../en/routes';

export default {
  title: 'روٹس',
  today: 'آج کا روٹ',
  others: 'دوسرے دن',
  outstanding: 'کل بقایا',
  progress: '{{total}} میں سے {{visited}} وزٹ',
  start: 'آج کا روٹ شروع کریں',
  resume: 'روٹ جاری رکھیں',
  empty: {
    title: 'کوئی روٹ نہیں ملا',
    message: 'دفتر سے روٹ لگوائیں، پھر سِنک کریں۔',
  },
  search: 'دکان تلاش کریں',
  filter: {
    all: 'سب',
    pending: 'باقی',
    owing: 'بقایا والے',
  },
  noShops: {
    title: 'اس روٹ پر ابھی کوئی دکان نہیں',
    message: 'پہلی دکان شامل کریں یا اپنے رابطوں سے لائیں۔',
  },
  noneShown: {
    title: 'ایسی کوئی دکان نہیں',
    message: 'تلاش بدلیں یا ”سب“ منتخب کریں۔',
  },
  gone: {
    title: 'یہ روٹ اب آپ کا نہیں',
    message: 'دفتر نے اسے بدل دیا ہے۔ آپ کا محفوظ کام پھر بھی بھیجا جائے گا۔',
  },
  orderFor: 'نیا آرڈر: {{name}}',
  paymentFrom: 'رقم وصولی: {{name}}',
  next: 'اگلی: {{name}}',
  nextShop: 'اگلی دکان',
  nextDelivery: 'اگلی ڈیلیوری',
  allDone: 'اس روٹ کی سب دکانیں آج مکمل ہو گئیں۔',
} satisfies Urdu<typeof en>;
