import type { Urdu } from '../catalog';
import type en from '../en/ui';

export default {
  back: 'واپس',
  close: 'بند کریں',
  cancel: 'رہنے دیں',
  save: 'محفوظ کریں',
  done: 'ہو گیا',
  clear: 'صاف کریں',
  choose: 'منتخب کریں',
  search: 'تلاش',
  retry: 'دوبارہ کوشش کریں',
  loading: 'لوڈ ہو رہا ہے',
  today: 'آج',
  note: 'نوٹ',
  reason: 'وجہ',
  actionFailed: 'یہ کام نہیں ہو سکا۔ کچھ ضائع نہیں ہوا، دوبارہ کوشش کریں۔',
  error: {
    title: 'یہ دکھایا نہیں جا سکا',
    message: 'آپ کا کام محفوظ ہے۔ دوبارہ کوشش کریں یا ایپ دوبارہ کھولیں۔',
  },
  noMatch: { title: 'کچھ نہیں ملا', message: 'ہجے دیکھ لیں یا کم الفاظ لکھیں۔' },
  discard: {
    title: 'لکھا ہوا مٹا دیں؟',
    message: 'یہ ابھی محفوظ نہیں ہوا۔',
    confirm: 'مٹا دیں',
    keep: 'لکھنا جاری رکھیں',
  },
  work: { pending: 'بھیجنا باقی', held: 'دفتر کے پاس', failed: 'نہیں گیا', rejected: 'مسترد' },
  balance: { owes: 'بقایا', inCredit: 'پیشگی جمع', settled: 'کوئی بقایا نہیں' },
  stepper: {
    more: 'ایک اور: {{name}}',
    fewer: 'ایک کم: {{name}}',
    quantity: 'مقدار: {{name}}',
    unreadable: 'مقدار لکھیں، جیسے 12 یا 2.5۔',
    tooMany: 'زیادہ سے زیادہ {{max}} لکھ سکتے ہیں۔',
  },
  rules: {
    required: 'یہ لکھنا ضروری ہے۔',
    choose: 'ایک منتخب کریں۔',
    tooLong: 'زیادہ سے زیادہ {{max}} حروف لکھیں۔',
    amountRequired: 'رقم لکھیں۔',
    amountUnreadable: 'رقم اس طرح لکھیں: {{example}}',
    amountPositive: 'صفر سے زیادہ رقم لکھیں۔',
    amountNegative: 'رقم صفر سے کم نہیں ہو سکتی۔',
    amountTooLarge: 'یہ رقم بہت بڑی ہے۔',
  },
} satisfies Urdu<typeof en>;
