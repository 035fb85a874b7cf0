import type { Urdu } from '../catalog';
import type en from '../en/settings';

export default {
  language: 'زبان',
  role: { booker: 'آرڈر بکر', delivery: 'ڈیلیوری', admin: 'ایڈمن' },
  sample: 'یہ نمونے کا ڈیٹا ہے اور صرف اسی فون میں ہے۔ اپنی کمپنی کے لیے سائن آؤٹ کریں۔',
  sync: 'سِنک',
  syncNow: 'ابھی سِنک کریں',
  synced: 'سب کچھ تازہ ہے۔',
  pricesAsOf: 'قیمتیں {{time}} تک کی ہیں',
  account: 'اکاؤنٹ',
  server: 'سرور',
  version: 'ورژن {{version}}',
  signOut: {
    action: 'سائن آؤٹ',
    question: 'سائن آؤٹ کریں؟',
    clears: 'کمپنی کا ڈیٹا اس فون سے ہٹ جائے گا۔ آپ کا سارا کام دفتر پہنچ چکا ہے۔',
    clearsSample: 'نمونے کا ڈیٹا اور اس میں آپ کی تبدیلیاں مٹ جائیں گی۔',
    loses_one: '{{count}} اندراج دفتر نہیں پہنچا اور ہمیشہ کے لیے ضائع ہو جائے گا۔',
    loses_other: '{{count}} اندراج دفتر نہیں پہنچے اور ہمیشہ کے لیے ضائع ہو جائیں گے۔',
    anyway: 'ضائع کر کے سائن آؤٹ کریں',
    stay: 'سائن اِن رہیں',
  },
} satisfies Urdu<typeof en>;
