import type { Urdu } from '../catalog';
import type en from '../en/deliveries';

export default {
  title: 'ڈیلیوری',
  waiting_one: '{{count}} آرڈر باقی',
  waiting_other: '{{count}} آرڈر باقی',
  empty: {
    title: 'کوئی ڈیلیوری باقی نہیں',
    message: 'آپ کے روٹس پر بک ہونے والے آرڈر سِنک کے بعد یہاں آئیں گے۔',
  },
  closed: {
    title: 'یہ آرڈر اب کھلا نہیں',
    message: 'یہ ڈیلیور، واپس یا منسوخ ہو چکا ہے۔',
  },
  hint: 'جو دکاندار نہ لے اس کی مقدار کم کریں۔',
  short: '{{ordered}} میں سے {{quantity}} کم',
  all: 'سب ڈیلیور کریں',
  part: 'جزوی ڈیلیوری',
  refuse: {
    action: 'دکاندار نے نہیں لیا',
    title: 'کیوں نہیں لیا؟',
    confirm: 'انکار درج کریں',
    done: 'انکار درج ہو گیا',
    reasons: {
      noCash: 'رقم نہیں',
      notOrdered: 'آرڈر کے مطابق نہیں',
      closed: 'دکان بند',
      late: 'دیر سے پہنچا',
    },
  },
} satisfies Urdu<typeof en>;
