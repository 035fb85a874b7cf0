import type { Arabic } from '../catalog';
import type en from '../en/ledger';

export default {
  title: 'دفتر الحساب',
  share: 'مشاركة كشف الحساب',
  broughtForward: 'رصيد مرحّل',
  balance: 'الرصيد {{amount}}',
  types: {
    opening: 'رصيد افتتاحي',
    sale: 'فاتورة',
    payment: 'دفعة',
    adjustment: 'تسوية',
    return: 'مرتجع',
    reversal: 'قيد عكسي',
  },
  empty: {
    title: 'لا قيود في هذه الفترة',
    message: 'اختر فترة أخرى أو سجّل طلبًا.',
  },
} satisfies Arabic<typeof en>;
