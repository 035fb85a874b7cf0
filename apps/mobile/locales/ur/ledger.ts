import type { Urdu } from '../catalog';
import type en from '../en/ledger';

export default {
  title: 'کھاتہ',
  share: 'گوشوارہ بھیجیں',
  broughtForward: 'پچھلا بقایا',
  balance: 'بقایا {{amount}}',
  types: {
    opening: 'ابتدائی بقایا',
    sale: 'انوائس',
    payment: 'ادائیگی',
    adjustment: 'ایڈجسٹمنٹ',
    return: 'واپسی',
    reversal: 'واپسی اندراج',
  },
  empty: {
    title: 'ان دنوں میں کوئی اندراج نہیں',
    message: 'دوسری تاریخیں چنیں یا آرڈر بک کریں۔',
  },
} satisfies Urdu<typeof en>;
