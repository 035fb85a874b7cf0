import type { Urdu } from '../catalog';
import type en from '../en/expenses';

export default {
  title: 'اخراجات',
  add: 'خرچہ درج کریں',
  category: 'مد',
  usual: {
    fuel: 'پٹرول',
    food: 'کھانا',
    parking: 'پارکنگ',
    repair: 'مرمت',
  },
  saved: 'خرچہ محفوظ ہو گیا',
  empty: {
    title: 'ان دنوں میں کوئی خرچہ نہیں',
    message: 'پٹرول، کھانا یا پارکنگ ادا کرتے ہی درج کریں۔',
  },
} satisfies Urdu<typeof en>;
