import type { Urdu } from '../catalog';
import type en from '../en/payments';

export default {
  title: 'ادائیگی وصول کریں',
  amount: 'رقم',
  all: 'پورا {{amount}}',
  method: 'طریقہ',
  methods: {
    cash: 'نقد',
    bank: 'بینک',
    cheque: 'چیک',
  },
  date: 'تاریخ',
  settles: 'کس انوائس کی مد میں',
  oldest: 'سب سے پرانی انوائس پہلے',
  unpaid: '{{day}}، {{amount}} باقی',
  cheque: {
    number: 'چیک نمبر',
    bank: 'بینک کا نام',
    due: 'چیک پر درج تاریخ',
  },
  save: 'ادائیگی محفوظ کریں',
  adjustment: {
    title: 'ایڈجسٹمنٹ',
    direction: 'اب دکان کے ذمے',
    less: 'کم',
    more: 'زیادہ',
    moved: 'رقم کا لین دین',
    none: 'کوئی نہیں',
    cashIn: 'یہ نقد رقم آپ کے کیش میں شامل ہو گی۔',
    cashOut: 'یہ نقد رقم آپ کے کیش سے نکلے گی۔',
    reviewed: 'دفتر ہر ایڈجسٹمنٹ دیکھتا ہے۔ نوٹ میں وجہ لکھیں۔',
    save: 'ایڈجسٹمنٹ محفوظ کریں',
    saved: 'ایڈجسٹمنٹ محفوظ ہو گئی',
  },
} satisfies Urdu<typeof en>;
